import {createSequenceUnwrapper} from '../../../../src/radio/protocols/createSequenceUnwrapper';
import {createStreamTracker} from '../../../../src/radio/protocols/createStreamTracker';
import {createRecordingListener} from '../../../helpers/radio/captures';
import {installFakeTimers} from '../../../helpers/radio/fakeTime';

installFakeTimers();

function startFirstStream() {
  const {listener, heard} = createRecordingListener();
  const tracker = createStreamTracker({listener, sequenceModulus: 21});
  const acceptPacket = key =>
    tracker.acceptPacket(key, () => ({codecId: 'ulaw', talker: {}}));
  acceptPacket('first');
  return {tracker, acceptPacket, stream: heard.streams[0]};
}

test('ignores a second simultaneous talker', () => {
  expect(startFirstStream().acceptPacket('second')).toBe(false);
});

test('ignores another stream’s terminator', () => {
  const {tracker, stream} = startFirstStream();

  tracker.handleTerminator('second');

  expect(stream.hasEnded).toBe(false);
});

test('ends a stream 1.5 s after its last packet', () => {
  const {stream} = startFirstStream();

  jest.advanceTimersByTime(1499);
  expect(stream.hasEnded).toBe(false);

  jest.advanceTimersByTime(1);
  expect(stream.hasEnded).toBe(true);
});

test('lets the next talker replace a stream that lost its terminator', () => {
  const {acceptPacket} = startFirstStream();

  jest.advanceTimersByTime(600);

  expect(acceptPacket('second')).toBe(true);
});

test('does not restart a stream for a packet that trails its terminator', () => {
  const {tracker, acceptPacket} = startFirstStream();

  tracker.handleTerminator('first');

  expect(acceptPacket('first')).toBe(false);
});

test('does not take the packet after a 360 ms outage for a late one', () => {
  const {tracker, stream} = startFirstStream();
  tracker.addFrames(5, [[0]]);

  jest.advanceTimersByTime(360);
  tracker.addFrames(2, [[0]]);

  expect(stream.frameIndices).toEqual([0, 18]);
});

test('unwraps sequence numbers across wrap-around, loss and reordering', () => {
  const unwrapSequence = createSequenceUnwrapper(21);

  expect([19, 18, 20, 1, 0, 12].map(unwrapSequence)).toEqual([
    0, -1, 1, 3, 2, 14,
  ]);
});
