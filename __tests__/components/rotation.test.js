import {act, fireEvent} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {
  advanceAppTime,
  findByRole,
  openTab,
  pressButton,
  renderConnectedApp,
} from '../helpers/app/renderApp';

function setWindowSize(width, height) {
  Dimensions.set({window: {width, height, scale: 2, fontScale: 1}});
}

const rotateToLandscape = () => act(() => setWindowSize(800, 360));

beforeEach(() => setWindowSize(360, 800));

test('a held PTT keeps transmitting through a rotation', async () => {
  const app = await renderConnectedApp({hasScreenReader: false});
  fireEvent(await findByRole('button', 'Push to talk'), 'pressIn');

  rotateToLandscape();
  await advanceAppTime(500);

  expect(app.getState()).toBe('TX');
});

test('the check-in sheet stays open through a rotation', async () => {
  const app = await renderConnectedApp();
  for (const callsign of ['G0XYZ', 'VK2XYZ']) {
    await app.startReception({callsign, durationSec: 1});
    await app.waitForState('CONNECTED');
  }
  await openTab('Heard');
  await pressButton('Log check-ins');

  rotateToLandscape();

  expect(await findByRole('button', 'Log 2 stations')).toBeOnTheScreen();
});
