import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {generateLogin} from '../../../dev/preview/createLogin';
import {findLocalServer} from '../../../dev/reflectors/localServers';
import {SAMPLE_RATE} from '../../../src/radio/constants';
import {installPreviewRig} from '../../helpers/e2e/installPreviewRig';
import {recordPageOutput, scoreSpeech} from '../../helpers/e2e/pageAudio';

const M17_TARGET = {network: 'M17', targetId: 'M17-M17 Q'};
const MIN_SPEECH_SCORE = 0.6;

const rig = installPreviewRig();

async function createAccount() {
  const {email, password} = generateLogin();
  const app = await rig.openDevice();
  await app.pressButton('Create an account');
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressButton('Create account');
  return app;
}

test('acceptance check 1: a listener’s PTT is disabled and says why', async () => {
  const app = await createAccount();
  await app.pressButton('Listen only');

  await app.connectTo(M17_TARGET);
  await app.waitForText('Connected · quiet');

  expect(
    await app.getByRole('button', 'Transmit requires licence').isDisabled(),
  ).toBe(true);
});

test('acceptance check 2: the callsign ABC is refused', async () => {
  const app = await createAccount();

  await app.fillField('Callsign', 'ABC');
  await app.getByRole('checkbox').click();
  await app.pressButton('Continue');

  await expect(app.getByText(/^Enter a valid callsign/)).toAppear();
  expect(await app.getAllByRole('tab').count()).toBe(0);
});

test('acceptance check 5: PTT held for 40 s stops at a 30 s time-out, which is spoken', async () => {
  const app = await rig.openSignedInDevice();
  await app.pressButton('Settings');
  await app.pressButton(/^Transmit time-out/);
  await app.chooseOption('30 s');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.connectTo(M17_TARGET);
  const station = await rig.addRemoteStation({target: M17_TARGET});

  await app.holdPtt();
  await app.page.waitForTimeout(40_000);

  const {samples} = await station.waitForReception();
  expect(samples.length / SAMPLE_RATE).toBeGreaterThan(27);
  expect(samples.length / SAMPLE_RATE).toBeLessThan(31);
  await expect(app.getByText('Hold to talk')).toAppear();
  expect(await app.getByRole('log').textContent()).toBe('Transmit time-out');
});

test('acceptance check 11: an unreachable AMBE server gives way to the built-in codec', async () => {
  const target = {
    network: 'DSTAR',
    targetId: findLocalServer({network: 'DSTAR', targetId: 'REF001 C'})
      .quietTargetId,
  };
  const silentServer = createSocket('udp4').bind(0, '127.0.0.1').unref();
  await once(silentServer, 'listening');
  const app = await rig.openSignedInDevice();
  await app.pressButton('Settings');
  await app.pressButton(/^Voice codec/);
  await app.chooseOption(/^AMBE server/);
  await app.fillField('Host', '127.0.0.1');
  await app.fillField('Port', String(silentServer.address().port));
  await app.pressButton('Save and test');
  await app.waitForText(/^Saved, but the server didn’t answer/);
  await app.pressButton('Back');
  await app.pressButton('Back');
  const waitForSamples = await recordPageOutput(app.page);

  await app.connectTo(target);
  await expect(app.getByText(/Using the built-in codec/)).toAppear();
  await (await rig.addRemoteStation({target})).startTalking();

  expect(scoreSpeech(await waitForSamples(2 * SAMPLE_RATE))).toBeGreaterThan(
    MIN_SPEECH_SCORE,
  );
  silentServer.close();
});

test('acceptance check 12: a recording is listed after disconnect, plays and can be deleted', async () => {
  const app = await rig.openSignedInDevice();
  await app.connectTo(M17_TARGET);
  await app.waitForText('Connected · quiet');
  await app.pressButton('Record');
  await (await rig.addRemoteStation({target: M17_TARGET})).startTalking();
  await app.waitForText('0:04');
  await app.pressButton('Disconnect');
  await app.openTab('Heard');
  await app.pressButton('Recordings');
  const waitForSamples = await recordPageOutput(app.page);

  await app.pressButton(/^Play M17-M17 Q/);
  expect(scoreSpeech(await waitForSamples(2 * SAMPLE_RATE))).toBeGreaterThan(
    MIN_SPEECH_SCORE,
  );

  await app.pressButton('Delete recording');
  await app.waitForText('Delete recording?');
  await app.pressButton('Delete recording');
  await expect(app.getByText('No recordings yet')).toAppear();
});
