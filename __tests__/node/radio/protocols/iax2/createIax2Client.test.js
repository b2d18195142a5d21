import {createFakeNetwork} from '../../../../../dev/fakes/createFakeNetwork';
import {
  ControlSubclass,
  FrameType,
  IaxSubclass,
} from '../../../../../src/radio/protocols/iax2/constants';
import {createStreamReader} from '../../../../../src/radio/protocols/iax2/createStreamReader';
import {
  buildFullFrame,
  isIaxFrame,
  parseFrame,
} from '../../../../../src/radio/protocols/iax2/frames';
import {parseElements} from '../../../../../src/radio/protocols/iax2/informationElements';
import {
  createRecordingListener,
  readCapture,
  startClient,
  toHex,
} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const {ACK, AUTHREP, HANGUP, LAGRP, NEW, PONG, VNAK} = IaxSubclass;

const parseFrames = rows => rows.map(({packet}) => parseFrame(packet));
const selectIax = (rows, subclass) =>
  parseFrames(rows).filter(frame => isIaxFrame(frame, subclass));
const selectType = (rows, type) =>
  parseFrames(rows).filter(
    frame => frame.type === type && !frame.isRetransmission,
  );

/** Addresses a recorded frame to our call, acknowledging all that we have sent. */
function adaptPacket(packet, sent) {
  const frame = parseFrame(packet);
  const sequenced = parseFrames(sent).filter(
    own =>
      own.isFullFrame &&
      !own.isRetransmission &&
      !isIaxFrame(own, ACK) &&
      !isIaxFrame(own, VNAK),
  );
  const {sourceCall, outboundSequence} = sequenced.pop();
  return frame.isFullFrame
    ? buildFullFrame({
        ...frame,
        destinationCall: sourceCall,
        inboundSequence: outboundSequence + 1,
      })
    : packet;
}

/** Places the recorded call, and plays the server's side up to `untilMs`. */
async function replayCall(name, untilMs = Infinity) {
  const capture = readCapture(`iax2/${name}`, row => row.timeMs <= untilMs);
  const {
    username,
    clientSecret,
    calledNumber,
    callingNumber,
    callingName = 'N0CALL',
  } = capture.expected;
  const isAppAuth = calledNumber === 's';
  const [token] = callingName.split('/');
  const body = JSON.stringify({status: true, 'auth-token': token});
  const fixture = await startClient({
    target: isAppAuth
      ? {network: 'ASL', targetId: callingNumber}
      : {network: 'IAX', targetId: calledNumber},
    station: {
      callsign: callingName.split('/').pop(),
      credential: {username: username ?? 'example', secret: clientSecret},
    },
    port: capture.rows[0].port,
    network: {
      ...createFakeNetwork(),
      http: {request: async () => ({status: 200, body})},
    },
  });
  await fixture.replay(capture.serverRows, packet =>
    adaptPacket(packet, fixture.sent),
  );
  return {...capture, ...fixture};
}

describe.each([
  'asteriskCall',
  'appAuthCall',
  'directCall',
  'phoneMode',
  'digitCallsign',
])('%s', name => {
  test('sends the recorded client’s NEW, with the call token', async () => {
    const {sent, clientRows} = await replayCall(name, 100);

    expect(parseElements(selectIax(sent, NEW).pop().payload)).toEqual({
      ...parseElements(selectIax(clientRows, NEW).pop().payload),
      capability: 4,
    });
  });

  test('sends the recorded client’s AUTHREP', async () => {
    const {sent, clientRows} = await replayCall(name, 100);

    const [{sourceCall, timestamp, ...expectedFields}] = selectIax(
      clientRows,
      AUTHREP,
    );
    expect(selectIax(sent, AUTHREP)).toMatchObject([expectedFields]);
  });

  test.each(Object.entries({ACK, PONG, LAGRP}))(
    'sends every %s that the recorded client sent',
    async (label, subclass) => {
      const {sent, clientRows} = await replayCall(name);
      const listTimestamps = rows =>
        selectIax(rows, subclass).map(({timestamp}) => timestamp);

      expect(listTimestamps(sent)).toEqual(
        expect.arrayContaining(listTimestamps(clientRows)),
      );
    },
  );
});

describe('connecting', () => {
  test('waits after ANSWER for the node’s link list', async () => {
    expect((await replayCall('appAuthCall', 4000)).isConnected()).toBe(false);
    expect((await replayCall('appAuthCall', 4280)).isConnected()).toBe(true);
  });

  test('needs no call token, challenge or link list', async () => {
    const {isConnected} = await replayCall('noCallToken', 1501);

    await advanceTime(1500);

    expect(isConnected()).toBe(true);
  });

  test.each([
    ['wrongSecret', 'LOGIN_REFUSED'],
    ['unknownNumber', 'UNKNOWN_NODE'],
    ['bareReject', 'LINK_REFUSED'],
    ['badToken', 'TOKEN_REFUSED'],
    ['hangUpBeforeAnswer', 'CALLER_REFUSED'],
    ['gsmCall', 'CODEC_UNSUPPORTED'],
  ])('reports %s as %s', async (name, code) => {
    const {heard, isConnected} = await replayCall(name);

    expect(heard.error.code).toBe(code);
    expect(isConnected()).toBe(false);
  });

  test('reports a silent server as NO_ANSWER', async () => {
    const {heard} = await startClient({
      target: {network: 'IAX', targetId: '1999'},
    });

    await advanceTime(12000);

    expect(heard.error.code).toBe('NO_ANSWER');
  });
});

describe('during a call', () => {
  test.each([
    'appAuthCall',
    'directCall',
    'phoneMode',
    'digitCallsign',
    'nodeLink',
  ])('delivers the other user’s audio in %s', async name => {
    const {heard, serverRows} = await replayCall(name);

    const toneFrames = parseFrames(
      serverRows.filter(({note}) => note.includes('600 Hz')),
    );
    const expectedFrames = toneFrames.map(({payload}) => toHex(payload));
    const heardFrames = heard.streams.flatMap(({frames}) => frames);
    expect(expectedFrames.length).toBeGreaterThan(20);
    expect(heardFrames.filter(frame => expectedFrames.includes(frame))).toEqual(
      expectedFrames,
    );
  });

  test('ends the stream on RADIO_UNKEY', async () => {
    const {heard} = await replayCall('nodeLink', 7465);

    expect(heard.streams).toMatchObject([{hasEnded: true}]);
  });

  test('reports the linked nodes', async () => {
    expect((await replayCall('directCall')).heard.stationInfos).toEqual([
      'XX0XXX',
    ]);
  });

  test('answers the keying handshake once', async () => {
    const {sent} = await replayCall('digitCallsign');

    expect(
      selectType(sent, FrameType.TEXT).map(({payload}) => String(payload)),
    ).toEqual(['!NEWKEY1!\0']);
  });

  test('frames voice as Asterisk does', async () => {
    const {sent, clientRows, transmit} = await replayCall('asteriskCall', 3000);
    const describeVoice = rows =>
      selectType(rows, FrameType.VOICE).map((frame, index, [first]) => ({
        isFullFrame: frame.isFullFrame,
        subclass: frame.subclass,
        offsetMs: frame.timestamp - first.timestamp,
        hex: toHex(frame.payload),
      }));

    transmit(describeVoice(clientRows).map(({hex}) => hex));

    expect(describeVoice(sent)).toEqual(describeVoice(clientRows));
  });

  test('brackets voice with RADIO_KEY and RADIO_UNKEY', async () => {
    const {sent, transmit} = await replayCall('directCall', 3000);

    transmit(['ff'.repeat(160)]);

    expect(parseFrames(sent.slice(-3))).toMatchObject([
      {type: FrameType.CONTROL, subclass: ControlSubclass.RADIO_KEY},
      {type: FrameType.VOICE},
      {type: FrameType.CONTROL, subclass: ControlSubclass.RADIO_UNKEY},
    ]);
  });

  test('sends the DTMF frames that the node acted on', async () => {
    const {client, sent, clientRows} = await replayCall('directCall');
    const listDigits = rows =>
      selectType(rows, FrameType.DTMF_END).map(({subclass}) => subclass);

    [...'*70'].forEach(client.sendDtmf);

    expect(listDigits(sent)).toEqual(listDigits(clientRows));
  });

  test('acknowledges a retransmitted frame again', async () => {
    const {sent, serverRows} = await replayCall('retransmissions', 4523);

    const [text] = selectType(serverRows, FrameType.TEXT);
    expect(
      selectIax(sent, ACK).filter(
        ({timestamp}) => timestamp === text.timestamp,
      ),
    ).toHaveLength(2);
  });

  test('numbers frames consecutively across Asterisk’s timestamp wrap', () => {
    const {serverRows} = readCapture(
      'iax2/gsmCall',
      ({timeMs}) => timeMs > 65000 && timeMs < 66000,
    );
    const {listener, heard} = createRecordingListener();
    const reader = createStreamReader(listener);

    parseFrames(serverRows).forEach(frame =>
      reader.handleFrame({...frame, payload: Buffer.alloc(160)}),
    );

    expect(heard.streams[0].frameIndices).toEqual([...serverRows.keys()]);
  });
});

describe('ending', () => {
  test('reports the server’s HANGUP as CLOSED_BY_PEER', async () => {
    expect((await replayCall('asteriskCall')).heard.error.code).toBe(
      'CLOSED_BY_PEER',
    );
  });

  test('reports a call dropped without HANGUP as CONNECTION_LOST', async () => {
    const {heard} = await replayCall('retransmissions');

    await advanceTime(25000);

    expect(heard.error.code).toBe('CONNECTION_LOST');
  });

  test('hangs up with the recorded client’s cause', async () => {
    const {client, sent, clientRows} = await replayCall('directCall');

    client.disconnect();

    const [{payload}] = selectIax(clientRows, HANGUP);
    expect(selectIax(sent, HANGUP)).toMatchObject([{payload}]);
  });
});
