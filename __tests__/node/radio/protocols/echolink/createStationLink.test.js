import {parseAudioPacket} from '../../../../../src/radio/protocols/echolink/audioPackets';
import {buildByePacket} from '../../../../../src/radio/protocols/echolink/controlPackets';
import {buildInfoPacket} from '../../../../../src/radio/protocols/echolink/textPackets';
import {
  readCapture,
  startClient,
  toHex,
} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const selectAudio = rows => rows.filter(({packet}) => packet.length === 144);
const listFrames = rows =>
  selectAudio(rows).flatMap(({packet}) =>
    parseAudioPacket(packet).frames.map(toHex),
  );

async function replayCall(name, untilMs = Infinity) {
  const capture = readCapture(`echolink/${name}`, row => row.timeMs <= untilMs);
  const fixture = await startClient({
    target: {network: 'ECHOLINK', targetId: 'N0CALL-R'},
    station: {name: 'Example'},
    port: 5198,
    networkConfig: {echoLinkDirectoryServers: [], echoLinkLocalPort: 5198},
  });
  await fixture.replay(capture.serverRows);
  return {...capture, ...fixture};
}

describe('sending', () => {
  test('opens with the SDES items of SvxLink, followed by its own name', async () => {
    jest.setSystemTime(new Date(2027, 0, 1, 8, 30));
    const {sent, clientRows} = await replayCall('conference', 0);

    const expected = Buffer.concat([
      clientRows[0].packet.subarray(0, 67),
      Buffer.from('\x06\x08Overlink\0\0\0'),
    ]);
    expected.writeUInt16BE(17, 10);
    expect(sent[0]).toEqual({port: 5199, packet: expected});
  });

  test('matches the audio packets of SvxLink byte for byte', async () => {
    const {sent, clientRows, transmit} = await replayCall('station');

    transmit(listFrames(clientRows));

    expect(selectAudio(sent)).toEqual(
      selectAudio(clientRows).map(({packet, port}) => ({packet, port})),
    );
  });

  test('matches the BYE of SvxLink byte for byte', async () => {
    const {client, sent, clientRows} = await replayCall('station');

    await client.disconnect();

    expect(sent.pop()).toEqual({port: 5199, packet: clientRows.pop().packet});
  });

  test('keeps control characters in a line from changing the station info', () => {
    expect(buildInfoPacket(['a\r> B\0']).toString()).toBe('oNDATA\ra?> B?\r\0');
  });

  test('sends from both ports every 10 s', async () => {
    const {sent} = await replayCall('conference', 0);
    sent.length = 0;

    await advanceTime(20000);

    expect(sent.map(({port}) => port)).toEqual([5199, 5198, 5199, 5198]);
  });
});

describe('receiving', () => {
  test.each(['station', 'conference'])(
    'delivers every frame from the %s',
    async name => {
      const {heard, expected} = await replayCall(name);

      expect(heard.streams.flatMap(({frames}) => frames)).toHaveLength(
        expected.serverAudio.gsmFrameCount,
      );
    },
  );

  test('names a station as the talker of each of its transmissions', async () => {
    const {heard} = await replayCall('station');

    await advanceTime(480);

    const stream = {
      codecId: 'gsm',
      talker: {callsign: 'N0CALL-R', name: 'Example'},
      hasEnded: true,
    };
    expect(heard.streams).toMatchObject([stream, stream]);
  });

  test('takes a conference’s talker from the text that trails the audio', async () => {
    const {heard} = await replayCall('conference');

    expect(heard.streams).toMatchObject([
      {talker: {callsign: 'N0CALL-R', name: 'Example'}},
    ]);
  });

  test('does not credit a reply to us while the conference still names us', async () => {
    const {heard, serverRows, deliver} = await replayCall('conference', 15000);

    deliver(selectAudio(serverRows)[0].packet);

    expect(heard.streams[1].talker).toEqual({});
  });

  test.each([
    ['station', 'Example station\nSecond line'],
    ['conference', 'Example [1/8]\n\nN0CALL Example\n\nExample banner'],
  ])('reports the information text of the %s', async (name, expected) => {
    expect((await replayCall(name)).heard.stationInfos[0]).toBe(expected);
  });

  test('reports a chat line as a notice', async () => {
    expect((await replayCall('rejectedCaller')).heard.notices).toEqual([
      {
        code: 'TEXT_MESSAGE',
        details: {sender: 'N0CALL-R', text: 'The connection was rejected'},
      },
    ]);
  });
});

describe('failures', () => {
  test('reports an answer followed by BYE as LINK_REFUSED, with the reason', async () => {
    expect((await replayCall('rejectedCaller')).heard.error).toMatchObject({
      code: 'LINK_REFUSED',
      details: {reason: 'The connection was rejected'},
    });
  });

  test('reports BYE in place of an answer as LINK_REFUSED, with the reason', async () => {
    const {heard, deliver} = await replayCall('unlistedCaller');

    deliver(buildByePacket('Conference full'), 5199);
    await advanceTime(0);

    expect(heard.error).toMatchObject({
      code: 'LINK_REFUSED',
      details: {reason: 'Conference full'},
    });
  });

  test('reports a later BYE as CLOSED_BY_PEER', async () => {
    const {heard, deliver} = await replayCall('conference');

    deliver(buildByePacket(), 5199);

    expect(heard.error.code).toBe('CLOSED_BY_PEER');
  });

  test('reports an unanswered direct call as NO_DIRECT_ANSWER', async () => {
    const {heard} = await replayCall('unlistedCaller');

    await advanceTime(15000);

    expect(heard.error.code).toBe('NO_DIRECT_ANSWER');
  });

  test('reports a peer that stops without BYE as CONNECTION_LOST', async () => {
    const {heard} = await replayCall('silentDrop');

    await advanceTime(50000);

    expect(heard.error.code).toBe('CONNECTION_LOST');
  });
});
