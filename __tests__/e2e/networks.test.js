import {
  findLocalServer,
  LOCAL_SERVERS,
} from '../../dev/reflectors/localServers';
import {addCredentials} from '../../dev/seed/sampleData';

import {SAMPLE_RATE} from '../../src/radio/constants';
import {getNetwork, NETWORKS} from '../../src/radio/networks';
import {installPreviewRig} from '../helpers/e2e/installPreviewRig';
import {recordPageOutput, scoreSpeech} from '../helpers/e2e/pageAudio';

// Noise and other speech score below 0.5.
const MIN_SPEECH_SCORE = 0.6;

const rig = installPreviewRig({sharesDevices: true});
let app;

async function addQuietServers(services, options) {
  await addCredentials(services, options);
  const nodeServer = services.servers.list.getValue().find(({node}) => node);
  await services.servers.save({
    ...nodeServer,
    node: findLocalServer(nodeServer).quietTargetId,
  });
}

beforeAll(async () => {
  app = await rig.openSignedInDevice({populate: addQuietServers});
});

async function connectFromDirectory({network, targetId}) {
  const [listedId, module] = targetId.split(' ');
  await app.openDirectory(network);
  await app.searchFor(listedId);
  await app.getByText(listedId).click();
  if (module) {
    await app.chooseOption(module);
  }
  await app.pressButton('Connect');
  await app.waitForText(/^(No one heard yet|Listening)$/);
  await app.waitForText('Hold to talk');
}

/** What each end should know of the other: some networks send a DMR ID, and some nothing. */
function getExpectedIdentities({network, targetId}) {
  const {namesTalker, requiresDmrId} = getNetwork(network);
  if (!namesTalker) {
    return {shownTalker: `Node ${targetId}`, heardTalker: {callsign: null}};
  }
  return {
    shownTalker: 'G0XYZ',
    heardTalker: requiresDmrId ? {dmrId: 3100000} : {callsign: 'N0CALL'},
  };
}

test('every network has a local server', () => {
  expect(new Set(LOCAL_SERVERS.map(({network}) => network))).toEqual(
    new Set(NETWORKS.map(({id}) => id)),
  );
});

test.each(LOCAL_SERVERS)(
  'from Directory to two-way speech on $network $quietTargetId',
  async ({network, quietTargetId}) => {
    const target = {network, targetId: quietTargetId};
    const {shownTalker, heardTalker} = getExpectedIdentities(target);
    const [station] = await Promise.all([
      rig.addRemoteStation({target}),
      connectFromDirectory(target),
    ]);
    const waitForSamples = await recordPageOutput(app.page);

    await station.startTalking();
    expect(scoreSpeech(await waitForSamples(2 * SAMPLE_RATE))).toBeGreaterThan(
      MIN_SPEECH_SCORE,
    );
    await expect(app.getByText(shownTalker)).toAppear();
    await station.stopTalking();

    await app.holdPtt();
    await app.waitForText('0:02');
    await app.releasePtt();
    const {talker, samples} = await station.waitForReception();
    expect(scoreSpeech(samples)).toBeGreaterThan(MIN_SPEECH_SCORE);
    expect(talker).toMatchObject(heardTalker);
  },
);
