import {
  act,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import App from '../../../src/App';
import {advanceTime} from '../radio/fakeTime';
import {startTestApp} from './startTestApp';

// Fake milliseconds.
configure({asyncUtilTimeout: 10_000});

export const findByRole = (role, name) => screen.findByRole(role, {name});

export async function pressControl(role, name) {
  await userEvent.press(await findByRole(role, name));
}

export const pressButton = name => pressControl('button', name);
export const openTab = name => pressControl('tab', name);
export const advanceAppTime = durationMs => act(() => advanceTime(durationMs));

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Renders the whole app. `prepare(app)` runs first; the other options are those of startTestApp. */
export async function renderApp({
  prepare,
  hasScreenReader = true,
  ...options
} = {}) {
  const app = await startTestApp(options);
  app.platform.announcements.isScreenReaderEnabled.setValue(hasScreenReader);
  await prepare?.(app);
  render(<App services={app.services} />);
  await advanceAppTime(0);

  return {
    ...app,
    startReception: receptionOptions =>
      act(() => app.startReception(receptionOptions)),
    waitForState: state => act(() => app.waitForState(state)),
  };
}

export const renderConnectedApp = options =>
  renderApp({prepare: app => app.connectTo(), ...options});
