import {act, screen, userEvent} from '@testing-library/react-native';
import {SecretName} from '../../../src/services/constants';
import {
  advanceAppTime,
  fillField,
  findByRole,
  pressButton,
  pressControl,
  renderApp,
} from '../../helpers/app/renderApp';

const IOS_ADAPTERS = {
  hardwareKeys: null,
  pttBroadcasts: null,
  backgroundPtt: null,
  serialPort: null,
};

async function openSetting(rowName, options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton(rowName);
  return app;
}

test('changing the callsign asks for the licence again', async () => {
  await openSetting(/^Callsign and licence/);

  await fillField('Callsign', 'W1AW');

  expect(
    screen.getByRole('checkbox', {name: /valid amateur licence/}),
  ).not.toBeChecked();
});

test('a saved grid square shows on the station row', async () => {
  await openSetting(/^Callsign and licence/);

  await fillField('Grid square', 'fn31pr');
  await pressButton('Save');

  expect(await findByRole('button', /Licensed · FN31pr/)).toBeOnTheScreen();
});

test('a saved server makes IAX Direct ready', async () => {
  await openSetting('IAX Direct, No server');
  await pressButton('Add a server');

  const values = {
    Name: 'Home',
    Host: 'node.example.org',
    'Node number': '1999',
    'User name': 'iaxrpt',
    Secret: 'secret',
  };
  for (const [label, text] of Object.entries(values)) {
    await fillField(label, text);
  }
  await pressButton('Save');
  await findByRole('heading', 'IAX Direct');
  await pressButton('Back');

  expect(await findByRole('button', 'IAX Direct, Ready')).toBeOnTheScreen();
});

test('an own EchoLink proxy is saved with its address', async () => {
  const app = await openSetting(/^EchoLink/);
  await pressButton('Proxy, No proxy');
  await pressControl('radio', /^My own proxy/);

  await fillField('Host', 'Proxy.example.org');
  await fillField('Proxy password', 'secret');
  await pressButton('Save');
  await findByRole('button', 'Proxy, My own proxy');

  expect(app.settings.values.getValue()).toMatchObject({
    echoLinkProxyHost: 'proxy.example.org',
    echoLinkProxyPort: 8100,
  });
});

test('a saved password can be read again', async () => {
  await openSetting(/^EchoLink/, {
    prepare: app => app.credentials.setSecret('ECHOLINK', 'secret'),
  });

  expect(screen.getByLabelText('EchoLink password')).toHaveDisplayValue(
    'secret',
  );
});

test('a device without a keyring says so', async () => {
  const secureStorage = {
    getSecret: () => Promise.reject(new Error('No keyring')),
  };

  await openSetting(/^EchoLink/, {adapters: {secureStorage}});

  expect(screen.getByText(/^No system keyring was found/)).toBeOnTheScreen();
});

test('the time-out cannot go below 30 seconds', async () => {
  await openSetting(/^Transmit time-out/);

  await pressControl('radio', '30 s');

  expect(
    screen.getByRole('button', {name: 'Decrease time-out'}),
  ).toBeDisabled();
});

test('the next key pressed becomes the PTT key', async () => {
  const {platform} = await openSetting('Push-to-talk');
  await pressButton(/^Learn a key/);

  await act(async () => platform.hardwareKeys.setKeyPressed(230, true));

  expect(await findByRole('button', /^Learn a key.*Key 230/)).toBeOnTheScreen();
});

test('a paired Bluetooth button lights the indicator', async () => {
  const {platform} = await openSetting('Push-to-talk');
  await pressButton('Pair a button');
  await pressButton('PTT-Z');

  act(() => platform.bluetooth.sendValue([1]));

  expect(screen.getByText('Pressed')).toBeOnTheScreen();
});

test('background PTT shows as on after the user enables it in system settings', async () => {
  const {platform} = await openSetting('Push-to-talk');

  await pressButton(/^Background PTT.*Off$/);
  await act(async () =>
    ['background', 'active'].forEach(platform.appState.setValue),
  );

  expect(await findByRole('button', /^Background PTT.*On$/)).toBeOnTheScreen();
});

test('PTT sources that the device lacks are absent', async () => {
  await openSetting('Push-to-talk', {adapters: IOS_ADAPTERS});

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children),
  ).toEqual(['Push-to-talk', 'On screen', 'Bluetooth button']);
});

test('the USB codec is absent on a device without a serial port', async () => {
  await openSetting(/^Voice codec/, {adapters: IOS_ADAPTERS});

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('Test names the AMBE stick that answers', async () => {
  await openSetting(/^Voice codec/);
  await pressControl('radio', /^AMBE USB stick/);

  await pressButton('Test');
  await advanceAppTime(3000);

  expect(screen.getByText('It works. Found AMBE3000R.')).toBeOnTheScreen();
});

test('signing out returns to the sign-in screen', async () => {
  await openSetting(/^Sign out, /);

  await userEvent.press(screen.getByLabelText('Sign out'));

  expect(await findByRole('button', 'Sign in')).toBeOnTheScreen();
});

describe('the DMR ID suffix', () => {
  async function enterSuffix(text) {
    const app = await openSetting(/^TGIF/, {
      prepare: ({deviceSettings}) => deviceSettings.update({dmrIdSuffix: 5}),
    });
    await pressButton('DMR ID suffix, 05');
    await fillField('Number, 0 to 99', text);
    await pressButton('Done');
    return app.deviceSettings.values.getValue().dmrIdSuffix;
  }

  test.each([
    [' 07 ', 7],
    ['', null],
  ])('typed as "%s" is saved as %s', async (text, expectedSuffix) => {
    expect(await enterSuffix(text)).toBe(expectedSuffix);
  });

  test('is refused above 99', async () => {
    await enterSuffix('100');

    expect(
      await findByRole('alert', 'Enter a number from 0 to 99.'),
    ).toBeOnTheScreen();
  });
});

test('the Push-to-talk row names the learned key', async () => {
  await renderApp({prepare: app => app.settings.update({pttKeyCode: 230})});

  await pressButton('Settings');

  expect(await findByRole('button', 'Push-to-talk, Key 230')).toBeOnTheScreen();
});

test('a key is not learned once another screen covers the settings', async () => {
  const {platform, settings} = await openSetting('Push-to-talk');
  await pressButton(/^Learn a key/);
  act(() => platform.notifications.open({netId: 'net-1'}));
  await findByRole('heading', 'Net');

  await act(async () => platform.hardwareKeys.setKeyPressed(24, true));

  expect(settings.values.getValue().pttKeyCode).toBeNull();
});

test('a proxy password that arrives after its screen opened fills the field', async () => {
  const {credentials} = await openSetting(/^EchoLink/);
  await pressButton('Proxy, No proxy');
  await pressControl('radio', /^My own proxy/);

  await act(() => credentials.setSecret(SecretName.ECHOLINK_PROXY, 'secret'));

  expect(screen.getByLabelText('Proxy password')).toHaveDisplayValue('secret');
});
