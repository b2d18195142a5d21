import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {LOOPBACK_HOST} from '../emulators/constants';
import {addSampleData} from '../seed/sampleData';

const QUIET_TARGET = {
  network: 'M17',
  targetId: 'M17-M17 Q',
  name: 'M17 Project',
};

async function addQuietFavorite(services, options) {
  await addSampleData(services, options);
  await services.favorites.remove({network: 'M17', targetId: 'M17-M17 C'});
  await services.favorites.add(QUIET_TARGET);
}

export async function tourConnect({openSignedInDevice, addRemoteStation}) {
  const app = await openSignedInDevice({populate: addQuietFavorite});
  await app.waitForText('Next net');
  await app.waitForText('Valley Hub');
  await app.showScene('idle');

  await app.pressButton('Test my audio');
  await app.pressButton('Start test');
  await app.showScene('audio-test');
  await app.pressButton('Back');

  await app.pressButton(/M17 Project/);
  await app.waitForText('Hold to talk');
  await app.pressButton('Record');
  const station = await addRemoteStation({target: QUIET_TARGET});
  await station.startTalking();
  await app.waitForText(/ km$/);
  await app.showScene('receiving');
  await station.stopTalking();
  await app.waitForText('Hold to talk');
  await app.showScene('quiet');
  await app.holdPtt();
  await app.showScene('on-air');
  await app.releasePtt();

  await app.pressButton(/^Audio route/);
  await app.showScene('audio-route');
  await app.pressButton('Close');
  await app.pressButton(/^Switch from/);
  await app.showScene('switch');
  await app.pressButton(/Valley Hub/);
  await app.pressButton('Keypad');
  await app.showScene('keypad');
  await app.pressButton('Close');

  await app.openTab('Heard');
  await app.pressButton('Recordings');
  await app.pressButton(/^Play /);
  await app.pressButton('Pause');
  await app.showScene('recordings');
}

export async function tourConnectFailures({openSignedInDevice}) {
  const app = await openSignedInDevice({
    contextOptions: {permissions: []},
    populate: ({credentials}) => credentials.setSecret('ASL', 'wrong-password'),
  });
  const silentServer = createSocket('udp4').bind(0, LOOPBACK_HOST).unref();
  await once(silentServer, 'listening');
  await app.connectTo({
    ...QUIET_TARGET,
    server: `${LOOPBACK_HOST}:${silentServer.address().port}`,
  });
  await app.showScene('connecting');
  await app.pressButton('Disconnect');
  silentServer.close();

  await app.connectTo(QUIET_TARGET);
  await app.waitForText('Connected · quiet');
  await app.showScene('microphone-denied');
  await app.setOffline(true);
  await app.waitForText('Reconnecting');
  await app.showScene('reconnecting');
  await app.setOffline(false);

  await app.connectTo({network: 'ASL', targetId: '1999'});
  await app.waitForText('Login refused');
  await app.showScene('login-refused');
}
