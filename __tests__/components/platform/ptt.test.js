import {startPhone} from './native/startPhone';

let phone;
let listener;

beforeEach(() => {
  phone = startPhone();
  listener = jest.fn();
});

describe('hardware keys', () => {
  let hardwareKeys;

  beforeEach(() => {
    hardwareKeys =
      require('../../../src/platform/ptt/hardwareKeys').createHardwareKeys();
  });

  test('report a press and a release', () => {
    hardwareKeys.onKey(listener);

    phone.emitEvent('onKeyDown', {keyCode: 230, action: 0, pressedKey: ''});
    phone.emitEvent('onKeyUp', {keyCode: 230, action: 1, pressedKey: ''});

    expect(listener.mock.calls).toEqual([
      [{keyCode: 230, isPressed: true}],
      [{keyCode: 230, isPressed: false}],
    ]);
  });

  test('tell the native side which keys to take', () => {
    hardwareKeys.captureKeys([230]);
    hardwareKeys.setLearning(true);

    expect(phone.native.OverlinkPttKeys.captureKeys).toHaveBeenCalledWith([
      230,
    ]);
    expect(phone.native.OverlinkPttKeys.setLearning).toHaveBeenCalledWith(true);
  });

  test.each([
    [25, 'Volume down'],
    [1015, 'Key 1015'],
    [0x10000 + 250, 'Key 250'],
    [0x20020, null],
  ])('name code %i as %s', (keyCode, expectedName) => {
    phone.native.OverlinkPttKeys.getKeySymbol.mockImplementation(code =>
      code === 25 ? 'KEYCODE_VOLUME_DOWN' : String(code),
    );

    expect(hardwareKeys.getKeyName(keyCode)).toBe(expectedName);
  });
});

describe('PTT broadcasts', () => {
  const KNOX_ACTION = 'com.samsung.android.knox.intent.action.HARD_KEY_REPORT';
  const HEADSET_ACTION =
    'android.bluetooth.headset.action.VENDOR_SPECIFIC_HEADSET_EVENT';
  const HEADSET_ARGUMENTS =
    'android.bluetooth.headset.extra.VENDOR_SPECIFIC_HEADSET_EVENT_ARGS';
  const createKnoxExtras = (keyCode, reportType) => ({
    'com.samsung.android.knox.intent.extra.KEY_CODE': keyCode,
    'com.samsung.android.knox.intent.extra.KEY_REPORT_TYPE': reportType,
  });
  let stopListening;

  beforeEach(() => {
    stopListening =
      require('../../../src/platform/ptt/pttBroadcasts').pttBroadcasts.listen(
        listener,
      );
  });

  test.each([
    ['android.intent.action.PTT.down', {}, [true]],
    ['com.sonim.intent.action.PTT_KEY_UP', {}, [false]],
    [
      'com.mcx.intent.action.CRITICAL_COMMUNICATION_CONTROL_KEY',
      {state: 1},
      [true],
    ],
    [
      'com.kodiak.intent.action.PTT_BUTTON',
      {'android.intent.extra.KEY_EVENT': 0},
      [true],
    ],
    ['com.kodiak.intent.action.PTT_BUTTON', {}, []],
    [KNOX_ACTION, createKnoxExtras(1015, 2), [false]],
    [KNOX_ACTION, createKnoxExtras(1079, 1), []],
    [HEADSET_ACTION, {[HEADSET_ARGUMENTS]: 'TALK,1'}, [true]],
    [HEADSET_ACTION, {[HEADSET_ARGUMENTS]: 'BATTERY,1'}, []],
    [
      'android.bluetooth.headset.profile.action.CONNECTION_STATE_CHANGED',
      {'android.bluetooth.profile.extra.STATE': 0},
      [false],
    ],
  ])('%s with %j reports %j', (action, extras, expectedStates) => {
    phone.emitEvent('OverlinkBroadcast', {action, extras});

    expect(phone.native.OverlinkBroadcasts.register.mock.lastCall[0]).toContain(
      action,
    );
    expect(listener.mock.calls.flat()).toEqual(expectedStates);
  });

  test('stop when listening ends', () => {
    stopListening();

    phone.emitEvent('OverlinkBroadcast', {
      action: 'com.zello.ptt.down',
      extras: {},
    });

    expect(phone.native.OverlinkBroadcasts.unregister).toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('background PTT', () => {
  test('reports whether the accessibility service is on', async () => {
    phone.native.OverlinkAccessibility.isPttServiceEnabled.mockReturnValue(
      true,
    );

    expect(
      await require('../../../src/platform/ptt/backgroundPtt').backgroundPtt.isEnabled(),
    ).toBe(true);
  });

  test('opens the accessibility settings', () => {
    require('../../../src/platform/ptt/backgroundPtt').backgroundPtt.openSettings();

    expect(phone.reactNative.Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.ACCESSIBILITY_SETTINGS',
    );
  });
});

test('the iOS magic tap reaches its listener', () => {
  phone = startPhone('ios');
  require('../../../src/platform/ptt/magicTap').magicTap.onTap(listener);

  phone.emitEvent('OverlinkMagicTapped');

  expect(listener).toHaveBeenCalledTimes(1);
});
