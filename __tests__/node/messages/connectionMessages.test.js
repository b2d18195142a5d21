import {describeConnectionError} from '../../../src/messages/connectionMessages';
import {describeGateReason} from '../../../src/messages/gateMessages';
import {ErrorCode, GateReason} from '../../../src/radio/constants';

const TARGET = {network: 'ECHOLINK', targetId: '*ECHOTEST*'};

test('every connection error has its own message', () => {
  const messages = Object.values(ErrorCode).map(
    code => describeConnectionError({code}, TARGET).message,
  );

  expect([...new Set(messages)]).toEqual(messages);
});

test('every gate reason has its own PTT label', () => {
  const labels = Object.values(GateReason).map(
    reason => describeGateReason(reason, TARGET).pttLabel,
  );

  expect([...new Set(labels)]).toEqual(labels);
});
