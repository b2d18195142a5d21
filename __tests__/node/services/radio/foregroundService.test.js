import {startTestApp} from '../../../helpers/app/startTestApp';
import {advanceTime} from '../../../helpers/radio/fakeTime';

async function startConnectedApp(options) {
  const app = await startTestApp(options);
  await app.connectTo();
  return {...app, ...app.platform.foregroundService};
}

test('the notification names the target and the talker', async () => {
  const app = await startConnectedApp();

  await app.startReception({callsign: 'G0XYZ'});

  expect(app.getNotification()).toEqual({
    title: 'Test room',
    text: 'Receiving · G0XYZ',
    usesMicrophone: true,
  });
});

test('the service does not claim the microphone without its permission', async () => {
  const app = await startConnectedApp({
    permissionStatuses: {microphone: 'blocked'},
  });

  expect(app.getNotification().usesMicrophone).toBe(false);
});

test('the service keeps running while reconnecting', async () => {
  const app = await startConnectedApp();

  app.platform.connectivity.setOnline(false);
  await advanceTime(1000);

  expect(app.getNotification().text).toBe('Connecting');
});

test('Disconnect in the notification ends the connection and the service', async () => {
  const app = await startConnectedApp();

  app.pressDisconnect();
  await app.waitForState('IDLE');

  expect(app.getNotification()).toBeNull();
});

test('signing out in mid-transmission closes the microphone', async () => {
  const app = await startConnectedApp();
  app.radio.pressPtt('screen');

  await app.services.account.signOut();
  await advanceTime(2000);

  expect(app.platform.audioInput.isRunning()).toBe(false);
});
