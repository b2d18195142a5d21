import {flushPromises, startPhone} from './native/startPhone';

let phone;

beforeEach(() => {
  phone = startPhone();
});

describe('permissions', () => {
  const loadPermissions = () =>
    require('../../../src/platform/permissions').permissions;

  test.each([
    ['microphone', 'ios', null, ['ios.permission.MICROPHONE']],
    ['microphone', 'android', 34, ['android.permission.RECORD_AUDIO']],
    ['location', 'android', 34, ['android.permission.ACCESS_COARSE_LOCATION']],
    ['bluetooth', 'android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
    [
      'bluetooth',
      'android',
      31,
      [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ],
    ],
  ])(
    '%s on %s %s requests %j',
    async (name, os, apiLevel, expectedPermissions) => {
      phone = startPhone(os, {apiLevel});

      expect(await loadPermissions().request(name)).toBe('granted');
      expect(phone.native.RNPermissions.request.mock.calls.flat()).toEqual(
        expectedPermissions,
      );
    },
  );

  test('one blocked part blocks the whole permission', async () => {
    phone.native.RNPermissions.request.mockResolvedValueOnce('blocked');

    expect(await loadPermissions().request('bluetooth')).toBe('blocked');
  });

  test('a request waits for the prompt that is showing', async () => {
    phone.native.RNPermissions.request.mockReturnValue(new Promise(() => {}));

    loadPermissions().request('microphone');
    loadPermissions().request('location');
    await flushPromises();

    expect(phone.native.RNPermissions.request).toHaveBeenCalledTimes(1);
  });
});

describe('the foreground service', () => {
  const NOTIFICATION = {
    title: 'M17-M17 C',
    text: 'Connected',
    usesMicrophone: true,
  };
  let foregroundService;

  beforeEach(() => {
    foregroundService =
      require('../../../src/platform/foregroundService').createForegroundService(
        jest.fn(),
      );
  });

  test('shows and hides its notification', () => {
    foregroundService.show(NOTIFICATION);
    foregroundService.hide();

    expect(phone.native.OverlinkConnectionService.show).toHaveBeenCalledWith(
      'M17-M17 C',
      'Connected',
      true,
    );
    expect(phone.native.OverlinkConnectionService.hide).toHaveBeenCalled();
  });

  test('asks for the notification permission once', async () => {
    foregroundService.show(NOTIFICATION);
    foregroundService.show(NOTIFICATION);
    await flushPromises();

    expect(
      phone.native.RNPermissions.requestNotifications,
    ).toHaveBeenCalledTimes(1);
  });

  test('posts its notification again after the permission prompt', async () => {
    foregroundService.show(NOTIFICATION);
    await flushPromises();

    expect(phone.native.OverlinkConnectionService.show).toHaveBeenCalledTimes(
      2,
    );
  });

  test('stays stopped if it is hidden during the permission prompt', async () => {
    foregroundService.show(NOTIFICATION);
    foregroundService.hide();
    await flushPromises();

    expect(phone.native.OverlinkConnectionService.show).toHaveBeenCalledTimes(
      1,
    );
  });

  test('reports a tap on Disconnect', () => {
    const listener = jest.fn();
    foregroundService.onDisconnectRequest(listener);

    phone.emitEvent('OverlinkDisconnectRequested');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the serial port', () => {
  let serialPort;
  let options;

  beforeEach(() => {
    serialPort = require('../../../src/platform/serialPort').createSerialPort();
    options = {baudRate: 460800, onData: jest.fn(), onError: jest.fn()};
  });

  test('carries bytes in both directions', async () => {
    const port = await serialPort.open(options);

    port.write(Uint8Array.of(1, 2, 3));
    phone.emitEvent('OverlinkSerialData', 'YQ==');

    expect(phone.native.OverlinkUsbSerial.open).toHaveBeenCalledWith(460800);
    expect(phone.native.OverlinkUsbSerial.write).toHaveBeenCalledWith('AQID');
    expect(options.onData).toHaveBeenCalledWith(Buffer.of(0x61));
  });

  test('reports an unplugged stick', async () => {
    await serialPort.open(options);

    phone.emitEvent('OverlinkSerialError', 'USB get_status request failed');

    expect(options.onError).toHaveBeenCalledWith(
      new Error('USB get_status request failed'),
    );
  });

  test('can be opened after a failed attempt', async () => {
    phone.native.OverlinkUsbSerial.open.mockRejectedValueOnce(
      new Error('No USB serial device'),
    );
    await expect(serialPort.open(options)).rejects.toThrow(
      'No USB serial device',
    );

    await serialPort.open(options);
    phone.emitEvent('OverlinkSerialData', 'YQ==');

    expect(options.onData).toHaveBeenCalledTimes(1);
  });

  test('is not closed by an earlier user', async () => {
    const earlierPort = await serialPort.open(options);
    await earlierPort.close();
    await serialPort.open(options);

    await earlierPort.close();

    expect(phone.native.OverlinkUsbSerial.close).toHaveBeenCalledTimes(1);
  });
});

describe('location', () => {
  const getPosition = () =>
    require('../../../src/platform/location').location.getPosition();

  test('resolves to the coordinates without a prompt of its own', async () => {
    const {getCurrentPosition, setConfiguration} = phone.native.RNCGeolocation;
    getCurrentPosition.mockImplementation((options, onPosition) =>
      onPosition({coords: {latitude: 47, longitude: 8, accuracy: 2000}}),
    );

    expect(await getPosition()).toEqual({latitude: 47, longitude: 8});
    expect(setConfiguration.mock.lastCall).toMatchObject([
      {skipPermissionRequests: true},
    ]);
  });

  test('rejects without a provider', async () => {
    phone.native.RNCGeolocation.getCurrentPosition.mockImplementation(
      (options, onPosition, onError) =>
        onError({code: 2, message: 'No location provider'}),
    );

    await expect(getPosition()).rejects.toThrow('No location provider');
  });
});

test('the app counts as active under a system prompt', () => {
  const appState = require('../../../src/platform/appState').createAppState();

  const values = ['inactive', 'background', 'active'].map(state => {
    phone.setAppState(state);
    return appState.getValue();
  });

  expect(values).toEqual(['active', 'background', 'active']);
});

test('a haptic falls back to the vibration motor', () => {
  require('../../../src/platform/haptics').haptics.trigger('warning');

  expect(phone.native.RNHapticFeedback.trigger.mock.calls).toMatchObject([
    ['notificationWarning', {enableVibrateFallback: true}],
  ]);
});

test('device details hold no identifier', async () => {
  const {deviceInfo} = require('../../../src/platform/deviceInfo');

  expect(await deviceInfo.getDetails()).toEqual({
    appVersion: '1.0.0',
    systemName: 'Android',
    systemVersion: '14',
    model: 'T320',
  });
});
