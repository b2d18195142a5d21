import {screen} from '@testing-library/react-native';
import {
  findByRole,
  openTab,
  pressButton,
  renderApp,
  renderConnectedApp,
} from '../helpers/app/renderApp';

const BrokenMap = () => {
  throw new Error('Render failure');
};

test('the open tab is announced as the selected tab', async () => {
  await renderApp();

  await openTab('Heard');

  expect(screen.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Heard',
  );
});

describe('after a render error', () => {
  let app;
  let reportedErrors;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    app = await renderConnectedApp({adapters: {MapComponent: BrokenMap}});
    await pressButton('Map');
    await findByRole('heading', 'Something went wrong');
    reportedErrors = app.platform.crashReporting.capturedErrors.splice(0);
  });

  test('the error is reported', () => {
    expect(reportedErrors).toMatchObject([{message: 'Render failure'}]);
  });

  test('Try again reopens the app, disconnected', async () => {
    await pressButton('Try again');

    expect(await findByRole('heading', 'Not connected')).toBeOnTheScreen();
  });
});
