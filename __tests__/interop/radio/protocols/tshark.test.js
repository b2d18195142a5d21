import {execFileSync} from 'node:child_process';
import {
  FrameType,
  IaxSubclass,
} from '../../../../src/radio/protocols/iax2/constants';
import {parseFrame} from '../../../../src/radio/protocols/iax2/frames';
import {
  advanceTime,
  advanceUntilSettled,
} from '../../../helpers/radio/fakeTime';
import {createTemporaryDirectory} from '../../../helpers/radio/peerPrograms';
import {createTone} from '../../../helpers/radio/signals';
import {
  isFromServer,
  startSimulation,
} from '../../../helpers/radio/startSimulation';

const files = createTemporaryDirectory();
const capturePath = files.getPath('client.pcap');
const packets = [];

/** Each control frame is lost once, so the client retransmits and sends VNAK. */
async function recordCall(network) {
  const simulation = await startSimulation();
  simulation.network.setRouter(datagram => {
    if (!isFromServer(datagram)) {
      packets.push(datagram.packet);
    }
    const {type, isRetransmission} = parseFrame(datagram.packet);
    return type === FrameType.CONTROL && !isRetransmission ? [] : [10];
  });
  const {connection, speak} = await simulation.connectRadio({
    network,
    targetId: '1998',
  });
  [...'*70'].forEach(connection.sendDtmf);
  speak(createTone(1000, 70000));
  await advanceTime(80000);
  await advanceUntilSettled(connection.disconnect());
}

/** Returns `field` of each packet that matches the display `filter`. */
function readFields(filter, field = 'frame.number') {
  const output = execFileSync(
    'tshark',
    ['-n', '-r', capturePath, '-Y', filter, '-T', 'fields', '-e', field],
    {
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return output.split('\n').filter(Boolean);
}

beforeAll(async () => {
  jest.useFakeTimers();
  await recordCall('ASL');
  await recordCall('IAX');
  jest.useRealTimers();

  const hexDump = packets.map(
    packet => `000000 ${packet.toString('hex').replace(/../g, '$& ')}\n`,
  );
  execFileSync('text2pcap', ['-u', '40000,4569', '-', capturePath], {
    input: hexDump.join(''),
    stdio: 'pipe',
  });
});

afterAll(files.remove);

test('dissects every packet as IAX2', () => {
  expect(readFields('iax2')).toHaveLength(packets.length);
});

test('finds no malformed frame', () => {
  expect(readFields('_ws.malformed || _ws.expert.severity >= warning')).toEqual(
    [],
  );
});

test('has seen the signalling of whole calls', () => {
  const subclasses = readFields('iax2.iax.subclass', 'iax2.iax.subclass');

  const {NEW, AUTHREP, ACK, VNAK, PING, LAGRP, HANGUP} = IaxSubclass;
  expect(new Set(subclasses.map(Number))).toEqual(
    new Set([NEW, AUTHREP, ACK, VNAK, PING, LAGRP, HANGUP]),
  );
});
