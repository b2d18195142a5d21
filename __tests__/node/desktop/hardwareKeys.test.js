import {createHardwareKeys} from '../../../desktop/browser/keyboard/hardwareKeys';

let pressedStates;

function dispatchEvent(type, fields) {
  global.window.dispatchEvent(Object.assign(new Event(type), fields));
}

beforeEach(() => {
  // The window is also each event's target: neither a control nor in a dialog.
  global.window = Object.assign(new EventTarget(), {
    matches: () => false,
    closest: () => null,
    getSelection: () => ({isCollapsed: false}),
  });
  pressedStates = [];
  const hardwareKeys = createHardwareKeys();
  hardwareKeys.captureKeys([hardwareKeys.defaultKeyCode]);
  hardwareKeys.onKey(({isPressed}) => pressedStates.push(isPressed));
  dispatchEvent('keydown', {key: ' ', keyCode: 32});
});

afterEach(() => {
  delete global.window;
});

test('a held Space is released when a context menu opens', () => {
  dispatchEvent('contextmenu');

  expect(pressedStates).toEqual([true, false]);
});

test('a held Space is released when Command goes down', () => {
  dispatchEvent('keydown', {key: 'Meta', keyCode: 91, metaKey: true});

  expect(pressedStates).toEqual([true, false]);
});

test('a repeating Space does not press again after the window lost focus', () => {
  dispatchEvent('blur');

  dispatchEvent('keydown', {key: ' ', keyCode: 32, repeat: true});

  expect(pressedStates).toEqual([true, false]);
});
