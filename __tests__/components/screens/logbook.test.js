import {screen} from '@testing-library/react-native';
import {
  fillField,
  findByRole,
  openTab,
  pressButton,
  renderApp,
} from '../../helpers/app/renderApp';

const functions = {
  lookUpCallsign: () => ({name: 'Alice', grid: 'IO81', source: 'HamDB'}),
};

let app;

beforeEach(async () => {
  app = await renderApp({functions});
  await openTab('Logbook');
  await pressButton('Add contact');
});

async function saveContact(callsign) {
  await fillField('Callsign', callsign);
  await screen.findByText('Found in HamDB.');
  await pressButton('Save contact');
}

test('a saved contact is listed with its looked-up details and distance', async () => {
  await saveContact('g0xyz');

  expect(
    await findByRole(
      'button',
      /^G 0 X Y Z, FM, Alice · England · 6,\d{3} km, 18:40 UTC/,
    ),
  ).toBeOnTheScreen();
});

test('the lookup keeps a name that the user typed', async () => {
  await fillField('Name', 'Ali');

  await saveContact('G0XYZ');

  expect(
    await findByRole('button', /^G 0 X Y Z, FM, Ali · /),
  ).toBeOnTheScreen();
});

test('an impossible date is refused beside its field', async () => {
  await fillField('Date (UTC)', '2027-02-30');

  await saveContact('G0XYZ');

  expect(await findByRole('alert', /date/i)).toBeOnTheScreen();
});

test('leaving the form asks before it discards typed text', async () => {
  await fillField('Notes', 'Portable on a hill');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
    'Portable on a hill',
  );
});

test('Undo restores a deleted contact', async () => {
  await saveContact('G0XYZ');
  await pressButton(/^G 0 X Y Z/);
  await pressButton('Delete contact');
  await findByRole('heading', 'No contacts yet');

  await pressButton('Undo');

  expect(await findByRole('button', /^G 0 X Y Z/)).toBeOnTheScreen();
});

test('the list is not drawn during an import', async () => {
  app.platform.files.pickFile = () => new Promise(() => {});
  await saveContact('G0XYZ');
  await pressButton('Logbook actions');
  await pressButton('Import ADIF file');

  await pressButton('Choose file');

  expect(
    await findByRole('progressbar', 'Loading your logbook'),
  ).toBeOnTheScreen();
});
