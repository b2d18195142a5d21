import {render, screen} from '@testing-library/react-native';
import App from '../../../src/App';
import {createServices} from '../../../src/services/createServices';
import {
  fillField,
  findByRole,
  pressButton,
  pressControl,
  renderApp,
} from '../../helpers/app/renderApp';

async function createAccount() {
  await renderApp({profile: null});
  await pressButton('Create an account');
  await fillField('Email', 'op@example.org');
  await fillField('Password', 'a long password');
  await pressButton('Create account');
}

test('an operator onboards and arrives on Connect with an uppercase callsign', async () => {
  await createAccount();

  await fillField('Callsign', ' w1aw ');
  await pressControl('checkbox', /valid amateur licence/);
  await pressButton('Continue');

  expect(await findByRole('group', 'W 1 A W, Not connected')).toBeOnTheScreen();
});

test('a listener onboards without a callsign', async () => {
  await createAccount();

  await pressButton('Listen only');

  expect(
    await findByRole('group', 'Listener, Not connected'),
  ).toBeOnTheScreen();
});

test('a callsign without the licence confirmation is refused', async () => {
  await createAccount();

  await fillField('Callsign', 'W1AW');
  await pressButton('Continue');

  expect(
    await findByRole(
      'alert',
      'Confirm your licence, or choose to listen only.',
    ),
  ).toBeOnTheScreen();
});

test('a build without Firebase settings says so', () => {
  render(<App services={createServices({firebase: null})} />);

  expect(
    screen.getByRole('heading', {name: 'Firebase isn’t set up'}),
  ).toBeOnTheScreen();
});
