import {STATIONS} from '../reflectors/stations';

const QUIET_TARGET = {network: 'M17', targetId: 'M17-M17 Q'};
const LOCATED_DEVICE = {
  permissions: ['microphone', 'geolocation'],
  geolocation: {latitude: 44.9, longitude: -93.2},
};

export async function tourHeard({openSignedInDevice, addRemoteStation}) {
  const app = await openSignedInDevice({contextOptions: LOCATED_DEVICE});
  await app.connectTo(QUIET_TARGET);
  await app.waitForText('Hold to talk');
  await app.openTab('Heard');
  for (const station of STATIONS.slice(0, 5)) {
    const remoteStation = await addRemoteStation({
      target: QUIET_TARGET,
      station,
    });
    await remoteStation.startTalking();
    await app.waitForText(new RegExp(`^${station.name}.* · `));
    await remoteStation.stopTalking();
  }
  await app.showScene('list');
  await app.pressButton(/^G0XYZ/);
  await app.waitForText('Grid square');
  await app.showScene('lookup');
  await app.pressButton('Back');
  await app.pressButton('Log check-ins');
  await app.showScene('check-ins');
  await app.pressButton('Log 5 stations');
  await app.showScene('logged');

  await app.connectTo({network: 'M17', targetId: 'M17-M17 C'});
  await app.pressButton('Map');
  await app.waitForText(/^Heard /);
  await app.showScene('map');
}
