import {LISTENER_PROFILE} from '../preview/createLogin';

export async function tourEmptyAccount({openSignedInDevice}) {
  const app = await openSignedInDevice({
    profile: LISTENER_PROFILE,
    prepareDevice: device => device.failFunction('listNets'),
  });
  await app.showScene('connect');
  await app.openTab('Nets');
  await app.waitForText('Couldn’t load nets');
  await app.showScene('nets-error');

  await app.setOffline(true);
  await app.openTab('Logbook');
  await app.showScene('logbook-offline');
  await app.openTab('Heard');
  await app.showScene('heard');
  await app.pressButton('Map');
  await app.waitForText('No positions yet');
  await app.showScene('map-offline');
  await app.pressButton('Back');
  await app.pressButton('Recordings');
  await app.showScene('recordings');
  await app.pressButton('Back');
  await app.openTab('Directory');
  await app.waitForText('Couldn’t load M17');
  await app.showScene('directory-error');
  await app.pressButton('Favorites');
  await app.showScene('favorites');
  await app.pressButton('Back');
  await app.setOffline(false);

  await app.openDirectory('IAX');
  await app.showScene('servers');
  await app.openDirectory('DSTAR');
  await app.searchFor('REF001');
  await app.pressButton(/^REF001/);
  await app.showScene('target-needs-callsign');
  await app.pressButton('Back');
  await app.connectTo({network: 'M17', targetId: 'M17-M17 Q'});
  await app.waitForText('Connected · quiet');
  await app.showScene('listener');
}
