import {BUTTON_PROFILES} from '../../../../src/services/ptt/buttonProfiles';
import {startTestApp} from '../../../helpers/app/startTestApp';
import {advanceTime} from '../../../helpers/radio/fakeTime';

async function connectWithButton(buttonFields) {
  const app = await startTestApp();
  const {bluetooth} = app.platform;
  await app.pttSources.bluetoothButton.pairButton(
    Object.assign(bluetooth.button, buttonFields),
  );
  await app.connectTo();
  return {...app, bluetooth};
}

test('a paired button transmits', async () => {
  const app = await connectWithButton();

  app.bluetooth.sendValue([1]);

  expect(app.getState()).toBe('TX');
});

test('a button lost in mid-press unkeys', async () => {
  const app = await connectWithButton();
  app.bluetooth.sendValue([1]);

  app.bluetooth.dropLink();
  await advanceTime(500);

  expect(app.getState()).toBe('CONNECTED');
});

test('a lost button reconnects by itself', async () => {
  const app = await connectWithButton();

  app.bluetooth.dropLink();
  await advanceTime(2000);

  expect(app.bluetooth.isConnected()).toBe(true);
});

test('switching Bluetooth PTT off closes the link', async () => {
  const app = await connectWithButton();

  await app.settings.update({btPttEnabled: false});

  expect(app.bluetooth.isConnected()).toBe(false);
});

test('a device with no known service is reported as unsupported', async () => {
  const app = await connectWithButton({
    serviceUuid: '0000180d-0000-1000-8000-00805f9b34fb',
  });

  expect(app.pttSources.bluetoothButton.status.getValue()).toBe('UNSUPPORTED');
});

test.each([
  ['PTT-Z press', '0000ffe0', [0x01], true],
  ['PTT-Z release', '0000ffe0', [0x00], false],
  ['HM-10 status text', '0000ffe0', Buffer.from('OK+CONN'), null],
  ['Pryme press', '28393551', [0x01], true],
  ['Aina press', '127face1', [0x81], true],
  ['Aina heartbeat', '127face1', [0x80], false],
  ['Anytone press', '0000ff01', Buffer.from('ELET1\0'), true],
  ['Anytone release', '0000ff01', Buffer.from('ELET2'), false],
  ['Anytone battery report', '0000ff01', Buffer.from('BATT3'), null],
])('parses a %s', (_name, uuidPrefix, bytes, expected) => {
  const profile = BUTTON_PROFILES.find(({serviceUuid}) =>
    serviceUuid.startsWith(uuidPrefix),
  );

  expect(profile.parseValue(Uint8Array.from(bytes))).toBe(expected);
});
