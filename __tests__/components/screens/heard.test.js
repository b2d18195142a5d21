import {screen} from '@testing-library/react-native';
import {
  findByRole,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderConnectedApp,
} from '../../helpers/app/renderApp';

async function renderAfterHearing(callsigns) {
  const app = await renderConnectedApp();
  for (const callsign of callsigns) {
    await app.startReception({callsign, durationSec: 1});
    await app.waitForState('CONNECTED');
  }
  return {
    getContacts: () =>
      app.logbook.search('').items.filter(item => !item.isDayHeader),
  };
}

async function openMap(options) {
  await renderApp(options);
  await openTab('Heard');
  await pressButton('Map');
}

test('Log on Connect makes a complete contact in one press', async () => {
  const {getContacts} = await renderAfterHearing(['G0XYZ']);

  await pressButton('Log G 0 X Y Z');
  await findByRole('button', 'Logged G 0 X Y Z');

  expect(getContacts()).toMatchObject([
    {callsign: 'G0XYZ', mode: 'M17', network: 'M17', targetId: 'M17-M17 Q'},
  ]);
});

test('net control logs the checked stations in one action', async () => {
  const {getContacts} = await renderAfterHearing(['G0XYZ', 'VK2XYZ', 'DL0XYZ']);
  await openTab('Heard');
  await pressButton('Log check-ins');
  await pressControl('checkbox', /^VK2XYZ/);

  await pressButton('Log 2 stations');
  await screen.findByText('Logged 2 stations');

  expect(getContacts().map(({callsign}) => callsign)).toEqual([
    'DL0XYZ',
    'G0XYZ',
  ]);
});

test('a failed lookup still gives the country', async () => {
  await renderAfterHearing(['VK2XYZ']);
  await openTab('Heard');

  await pressButton(/^V K 2 X Y Z, /);
  await screen.findByText(/^The lookup failed/);

  expect(screen.getByText('Australia')).toBeOnTheScreen();
});

test('the map says when there are no positions', async () => {
  await openMap();

  expect(await findByRole('heading', 'No positions yet')).toBeOnTheScreen();
});

test.each([
  ['granted', 'Map of 0 stations and your position'],
  ['blocked', 'Map of 0 stations'],
])(
  'with the location permission %s, the map is "%s"',
  async (location, expectedName) => {
    await openMap({permissionStatuses: {location}});
    await findByRole('heading', 'No positions yet');

    expect(await findByRole('img', expectedName)).toBeOnTheScreen();
  },
);

test('logging a station again says that it is already logged', async () => {
  await renderAfterHearing(['G0XYZ']);
  await pressButton('Log G 0 X Y Z');

  await pressButton('Logged G 0 X Y Z');

  expect(await screen.findByText('Already in your logbook')).toBeOnTheScreen();
});
