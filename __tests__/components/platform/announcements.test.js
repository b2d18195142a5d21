import {flushPromises, startPhone} from './native/startPhone';

let phone;
let accessibilityInfo;
let announcements;

async function createAnnouncements(os) {
  phone = startPhone(os);
  accessibilityInfo = phone.reactNative.AccessibilityInfo;
  announcements =
    require('../../../src/platform/announcements').createAnnouncements();
  await flushPromises();
}

beforeEach(() => createAnnouncements('android'));

test('only text-to-speech speaks without a screen reader', async () => {
  announcements.announce('Connected');
  await flushPromises();

  expect(phone.native.TextToSpeech.speak).toHaveBeenCalledWith('Connected', {});
  expect(
    accessibilityInfo.announceForAccessibilityWithOptions,
  ).not.toHaveBeenCalled();
});

test('only the screen reader speaks while it is on', async () => {
  phone.setScreenReaderEnabled(true);

  announcements.announce('Connected');
  await flushPromises();

  expect(
    accessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Connected', {queue: true});
  expect(phone.native.TextToSpeech.speak).not.toHaveBeenCalled();
});

test('stop() drops text that is waiting for the speech engine', async () => {
  announcements.announce('Connected');

  announcements.stop();
  await flushPromises();

  expect(phone.native.TextToSpeech.speak).not.toHaveBeenCalled();
});

test('stop() interrupts TalkBack', () => {
  phone.setScreenReaderEnabled(true);

  announcements.stop();

  expect(
    phone.native.OverlinkAccessibility.interruptScreenReader,
  ).toHaveBeenCalled();
});

test('stop() does not wait for the end of a word on iOS', async () => {
  await createAnnouncements('ios');

  announcements.stop();

  expect(phone.native.TextToSpeech.stop).toHaveBeenCalledWith(false);
});
