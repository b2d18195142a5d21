import {
  FrameType,
  IaxSubclass,
} from '../../../../../src/radio/protocols/iax2/constants';
import {createCallLeg} from '../../../../../src/radio/protocols/iax2/createCallLeg';
import {installFakeTimers} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

/** Two joined legs. The caller's next `link.dropCount` packets are lost. */
function createCall() {
  const link = {dropCount: 0};
  const receivedFrames = [];
  const callee = createCallLeg({
    send: packet => setTimeout(caller.handlePacket, 1, packet),
    onFrame: frame => receivedFrames.push(frame),
  });
  const caller = createCallLeg({
    send(packet) {
      if (link.dropCount > 0) {
        link.dropCount--;
      } else {
        setTimeout(callee.handlePacket, 1, packet);
      }
    },
  });
  caller.sendIax(IaxSubclass.NEW);
  jest.advanceTimersByTime(10);

  const selectReceived = type =>
    receivedFrames.filter(frame => frame.type === type);
  const getDigits = () =>
    String.fromCharCode(
      ...selectReceived(FrameType.DTMF_END).map(({subclass}) => subclass),
    );
  return {caller, link, selectReceived, getDigits};
}

test('retransmits a lost frame', () => {
  const {caller, link, getDigits} = createCall();
  link.dropCount = 2;

  caller.sendDtmf('1');
  jest.advanceTimersByTime(1000);

  expect(getDigits()).toBe('1');
});

test('repairs a gap through VNAK, in order and before any retry is due', () => {
  const {caller, link, getDigits} = createCall();
  link.dropCount = 1;

  [...'123'].forEach(caller.sendDtmf);
  jest.advanceTimersByTime(10);

  expect(getDigits()).toBe('123');
});

test('sends a full voice frame when the 16-bit timestamp wraps', () => {
  const {caller, selectReceived} = createCall();
  jest.advanceTimersByTime(65490);

  Array.from({length: 4}, () => Buffer.alloc(160)).forEach(caller.sendVoice);
  jest.advanceTimersByTime(10);

  expect(selectReceived(FrameType.VOICE)).toMatchObject([
    {isFullFrame: true, timestamp: 65500},
    {isFullFrame: false, timestamp: 65520},
    {isFullFrame: true, timestamp: 65540},
    {isFullFrame: false, timestamp: 24},
  ]);
});
