import {act, screen} from '@testing-library/react-native';
import {findByRole, pressButton, renderApp} from '../helpers/app/renderApp';

let app;

const saveContact = fields =>
  act(() => app.logbook.save({qsoStart: Date.now(), mode: 'FM', ...fields}));

beforeEach(async () => {
  app = await renderApp();
  await saveContact({callsign: 'W0XYZ'});
});

test('pressing a toast dismisses it', async () => {
  await pressButton('Badge earned: First contact');

  expect(screen.queryByText('Badge earned: First contact')).toBeNull();
});

test('badges earned moments apart share one toast', async () => {
  await saveContact({callsign: 'W9XYZ', grid: 'EN61'});

  expect(
    await findByRole('button', '2 badges earned: First contact, 500 km'),
  ).toBeOnTheScreen();
});
