import {DCS} from '../../../../../src/radio/protocols/dstar/dcs';
import {DEXTRA} from '../../../../../src/radio/protocols/dstar/dextra';
import {DPLUS} from '../../../../../src/radio/protocols/dstar/dplus';
import {createStreamWriter} from '../../../../../src/radio/protocols/dstar/streams';
import {MAX_STREAM_ID} from '../../../../../src/radio/protocols/dstar/voiceRecord';
import {
  describeWholeStream,
  isListener,
  isLogin,
  isRefused,
  isSender,
  isVoice,
  listHex,
  mockRandomId,
  readCapture,
  replayToClient,
  writeStream,
} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const RECORDED_STREAM_ID = 0x0518;

const replayRows = (rows, targetId, station) =>
  replayToClient(rows, {target: {network: 'DSTAR', targetId}, station});

const listReceivedRows = name =>
  readCapture(`dstar/${name}`, isListener).serverRows.filter(
    row => isLogin(row) || isVoice(row),
  );

describe.each([
  ['dplus', 'REF999', DPLUS],
  ['dextra', 'XRF999', DEXTRA],
  ['dcs', 'DCS999', DCS],
  ['dcs', 'XLX999', DCS],
])('%s to %s', (name, reflector, protocol) => {
  const targetId = `${reflector} B`;
  const {expected, clientRows, serverRows} = readCapture(
    `dstar/${name}Gateway`,
    isSender,
  );
  const connect = () =>
    replayRows(serverRows.filter(isLogin), targetId, {callsign: 'N0CALL/TEST'});

  test('writes the gateway’s transmission byte for byte', () => {
    mockRandomId(RECORDED_STREAM_ID, MAX_STREAM_ID);
    const route = {
      callsign: 'N0CALL',
      reflector: expected.reflector,
      module: 'B',
    };

    const packets = writeStream(
      send =>
        createStreamWriter({
          protocol,
          route,
          callsign: 'N0CALL/TEST',
          message: expected.slowDataText,
          send,
        }),
      expected.voiceFrames,
    );

    expect(packets).toEqual(listHex(clientRows.filter(isVoice)));
  });

  test('transmits as the gateway does, but for the 8 frames of its message', async () => {
    const {sent, transmit} = await connect();
    mockRandomId(RECORDED_STREAM_ID, MAX_STREAM_ID);

    transmit(expected.voiceFrames);

    const sentPackets = listHex(sent);
    expect(
      listHex(clientRows.filter(isVoice)).filter(
        hex => !sentPackets.includes(hex),
      ),
    ).toHaveLength(8);
  });

  test('keeps alive and unlinks as the gateway does', async () => {
    const {client, sent} = await connect();

    await advanceTime(protocol.keepAliveIntervalMs);
    await client.disconnect();

    const expectedRows = ['keep_alive', 'disconnect'].map(kind =>
      clientRows.find(row => row.kind === kind),
    );
    expect(listHex(sent.slice(-2))).toEqual(listHex(expectedRows));
  });

  test.each(['Gateway', 'Client'])(
    'reports the talker, text, frames and end of a %s',
    async sender => {
      const {voiceFrames, slowDataText} = readCapture(
        `dstar/${name}${sender}`,
      ).expected;

      const {heard} = await replayRows(
        listReceivedRows(name + sender),
        targetId,
      );

      expect(heard.streams).toMatchObject([
        describeWholeStream(voiceFrames, {
          codecId: 'ambe-dstar',
          talker: {callsign: 'N0CALL', message: slowDataText},
        }),
      ]);
    },
  );

  test('ignores another module', async () => {
    const {heard} = await replayRows(
      listReceivedRows(`${name}Gateway`),
      `${reflector} C`,
    );

    expect(heard.streams).toEqual([]);
  });

  test('reports a refusal as LINK_REFUSED', async () => {
    const {heard} = await replayRows(
      readCapture(`dstar/${name}Client`, isRefused).serverRows,
      targetId,
    );

    expect(heard.error.code).toBe('LINK_REFUSED');
  });

  test.each(['Timeout', 'SlowTimeout'])(
    'reports the notice that ends %s as CONNECTION_LOST',
    async suffix => {
      const rows = readCapture(`dstar/${name}${suffix}`).serverRows;
      const {heard, replay} = await replayRows(rows.slice(0, -1), targetId);
      expect(heard.error).toBeNull();

      await replay(rows.slice(-1));

      expect(heard.error.code).toBe('CONNECTION_LOST');
    },
  );
});

test.each([
  ['dplus', 'REF999 B', `\x1c\xc0\x04\0${'N0CALL'.padEnd(16, '\0')}Overlink`],
  ['dextra', 'XRF999 B', 'N0CALL  DB\0'],
  ['dcs', 'XLX999 B', 'N0CALL  DB\0DCS999  Overlink'.padEnd(519, '\0')],
])(
  'names no other program in the %s login to %s',
  async (name, targetId, expected) => {
    const {sent} = await replayRows(
      listReceivedRows(`${name}Gateway`).filter(isLogin),
      targetId,
    );

    expect(sent.at(-1).packet.toString('latin1')).toBe(expected);
  },
);

test('stays linked with a RECEIVE_ONLY notice after OKRO', async () => {
  const [linkRow] = listReceivedRows('dplusGateway');
  const readOnlyRow = {
    ...linkRow,
    packet: Buffer.from('\x08\xc0\x04\0OKRO', 'latin1'),
  };

  const {heard, isConnected} = await replayRows(
    [linkRow, readOnlyRow],
    'REF999 B',
  );

  expect(isConnected()).toBe(true);
  expect(heard.notices).toMatchObject([{code: 'RECEIVE_ONLY'}]);
});

test('hears a DPlus host whose name differs from the target’s', async () => {
  const {heard} = await replayRows(
    listReceivedRows('dplusGateway'),
    'REF001 B',
  );

  expect(heard.streams).toHaveLength(1);
});

describe('without the header', () => {
  const omitHeaders = rows => rows.filter(row => row.kind !== 'header');

  test('DExtra names the talker from the slow data', async () => {
    const {heard} = await replayRows(
      omitHeaders(listReceivedRows('dextraGateway')),
      'XRF999 B',
    );

    expect(heard.streams).toMatchObject([{talker: {callsign: 'N0CALL'}}]);
  });

  test('DPlus plays nothing, since the module is unknown', async () => {
    const {heard} = await replayRows(
      omitHeaders(listReceivedRows('dplusGateway')),
      'REF999 B',
    );

    expect(heard.streams).toEqual([]);
  });
});
