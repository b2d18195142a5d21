import {startTestApp} from '../../../helpers/app/startTestApp';
import {advanceTime} from '../../../helpers/radio/fakeTime';

async function sendPress({isPttBroadcastEnabled}) {
  const app = await startTestApp();
  await app.deviceSettings.update({isPttBroadcastEnabled});
  await app.connectTo();
  app.platform.pttBroadcasts.sendBroadcast(true);
  return app;
}

test('a broadcast is ignored until the user opts in', async () => {
  const app = await sendPress({});

  expect(app.getState()).toBe('CONNECTED');
});

test('a broadcast transmits once the user has opted in', async () => {
  const app = await sendPress({isPttBroadcastEnabled: true});

  expect(app.getState()).toBe('TX');
});

test('opting out in mid-press unkeys', async () => {
  const app = await sendPress({isPttBroadcastEnabled: true});

  await app.deviceSettings.update({isPttBroadcastEnabled: false});
  await advanceTime(500);

  expect(app.getState()).toBe('CONNECTED');
});
