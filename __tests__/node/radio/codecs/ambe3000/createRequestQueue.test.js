import {createRequestQueue} from '../../../../../src/radio/codecs/ambe3000/createRequestQueue';
import {PacketType} from '../../../../../src/radio/codecs/ambe3000/packets';
import {
  alignTimersToFrames,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

test('sends a backlog faster than real time under frame-aligned timers', () => {
  alignTimersToFrames(16);
  const sendPacket = jest.fn();
  const queue = createRequestQueue(sendPacket);
  const request = {replyType: PacketType.SPEECH, timeoutMs: 2000};

  Array.from({length: 100}, () => queue.submit(request));
  jest.advanceTimersByTime(1000);

  expect(sendPacket.mock.calls.length).toBeGreaterThan(50);
});
