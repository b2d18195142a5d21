import {
  MAX_STREAM_ID,
  parseDataPacket,
} from '../../../../../src/radio/protocols/dmr/homebrew/dataPackets';
import {
  createStreamReader,
  createStreamWriter,
} from '../../../../../src/radio/protocols/dmr/homebrew/streams';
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
  readStreams,
  replayToClient,
  toHex,
  writeStream,
} from '../../../../helpers/radio/captures';
import {
  advanceTime,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';

installFakeTimers();

const STATION = {
  dmrId: 1234567,
  dmrIdSuffix: 1,
  credential: {secret: 'example-password'},
};
const {expected, clientRows, serverRows} = readCapture('dmr/gateway', isSender);
const LOGIN_REPLIES = serverRows.filter(isLogin);

const replayRows = (rows, target, station) =>
  replayToClient(rows, {
    target: {network: 'DMR_OTHER', targetId: '91', ...target},
    station: {...STATION, ...station},
  });
const listTags = sent =>
  sent.map(({packet}) => packet.toString('latin1', 0, 4));

describe('login', () => {
  test('sends the gateway’s ID and password digest', async () => {
    const {sent} = await replayRows(LOGIN_REPLIES);

    expect(listHex(sent.slice(0, 2))).toEqual(listHex(clientRows.slice(0, 2)));
  });

  test('describes itself as Overlink, without a transmitter', async () => {
    const {sent} = await replayRows(LOGIN_REPLIES);

    expect(sent[2].packet.toString('latin1', 8)).toMatch(
      /^N0CALL {2}0{20}.{186}(Overlink {32}){2}$/,
    );
  });

  test('requests the talkgroup without keying up', async () => {
    const {sent, heard} = await replayRows(LOGIN_REPLIES);

    expect(listTags(sent)).toEqual(['RPTL', 'RPTK', 'RPTC', 'RPTO']);
    expect(sent[3].packet.toString('latin1', 8)).toBe('TS2=91;TS2_1=91;');
    expect(heard.notices).toEqual([]);
  });

  test.each([
    ['TGIF', 'DMR_TGIF', 'dmr/gateway'],
    ['a server that ignores options', 'DMR_OTHER', 'dmr/xlx'],
  ])('asks the user to key up on %s', async (description, network, name) => {
    const rows = readCapture(name, isSender).serverRows.filter(isLogin);
    const {sent, heard} = await replayRows(rows, {network});

    await advanceTime(1500);

    expect(heard.notices).toMatchObject([{code: 'KEY_UP_TO_JOIN'}]);
    expect(listTags(sent)).not.toContain('DMRD');
  });

  test('does not blame the password for a refused configuration', async () => {
    const {heard, deliver} = await replayRows(LOGIN_REPLIES.slice(0, 2));

    deliver(Buffer.from('MSTNAK\0\0\0\0'));
    await advanceTime(0);

    expect(heard.error.code).toBe('LINK_REFUSED');
  });

  test('starts over when a reply is lost', async () => {
    const {sent} = await replayRows(LOGIN_REPLIES.slice(0, 1));

    await advanceTime(2000);

    expect(listTags(sent)).toEqual(['RPTL', 'RPTK', 'RPTL']);
  });

  test('keeps alive and logs out as the gateway does', async () => {
    const {client, sent} = await replayRows(LOGIN_REPLIES);

    await advanceTime(5000);
    await client.disconnect();

    expect(listHex(sent.slice(-2))).toEqual(listHex(clientRows.slice(-2)));
  });
});

describe('sending', () => {
  const voiceRows = clientRows.filter(isVoice);
  const {call, streamId} = parseDataPacket(voiceRows[0].packet);

  test('writes the gateway’s call and talker alias byte for byte', () => {
    mockRandomId(streamId, MAX_STREAM_ID);

    const packets = writeStream(
      send =>
        createStreamWriter({
          call,
          loginId: expected.ids.loginA,
          alias: expected.talkerAlias,
          send,
        }),
      expected.voiceFrames,
    );

    expect(packets).toEqual(listHex(voiceRows));
  });

  test('sends the unsuffixed ID, and the callsign as talker alias', async () => {
    const {sent, transmit} = await replayRows(LOGIN_REPLIES);

    transmit(expected.voiceFrames);

    const [{talker}] = readStreams(
      listener => createStreamReader({listener, acceptCall: () => true}),
      listHex(sent),
    );
    expect(talker).toEqual({
      dmrId: 1234567,
      callsign: 'N0CALL',
      name: 'N0CALL',
    });
  });

  test('sends the gateway’s header for a private call', async () => {
    const [{packet}] = readCapture(
      'dmr/xlx',
      row => isSender(row) && row.kind === 'link',
    ).clientRows;
    const {sent, client} = await replayRows(
      LOGIN_REPLIES,
      {targetId: '4002#'},
      {dmrIdSuffix: null},
    );
    mockRandomId(parseDataPacket(packet).streamId, MAX_STREAM_ID);

    client.startTransmit();

    expect(toHex(sent.at(-1).packet)).toBe(toHex(packet));
  });
});

describe('receiving', () => {
  const listVoiceRows = name =>
    readCapture(name, isListener).serverRows.filter(isVoice);

  test.each([
    ['dmr/gateway', '91', {callsign: 'N0CALL', name: 'N0CALL Alex'}],
    ['dmr/client', '91', {}],
    ['dmr/xlx', '9', {}],
  ])(
    'reports the talker, frames and end of %s',
    async (name, targetId, aliasFields) => {
      const {heard, replay} = await replayRows(LOGIN_REPLIES, {targetId});

      await replay(listVoiceRows(name));

      expect(heard.streams).toMatchObject([
        describeWholeStream(expected.voiceFrames, {
          codecId: 'ambe-dmr',
          talker: {dmrId: 1234567, ...aliasFields},
        }),
      ]);
    },
  );

  test('joins a call in progress, in 53-byte packets', async () => {
    const {heard, replay} = await replayRows(LOGIN_REPLIES);

    await replay(listVoiceRows('dmr/gateway').slice(4), packet =>
      packet.subarray(0, 53),
    );

    expect(heard.streams).toMatchObject([
      describeWholeStream(expected.voiceFrames.slice(9)),
    ]);
  });

  test('ignores another talkgroup', async () => {
    const {heard, replay} = await replayRows(LOGIN_REPLIES, {targetId: '92'});

    await replay(listVoiceRows('dmr/gateway'));

    expect(heard.streams).toEqual([]);
  });
});

describe('failures', () => {
  test('reports a wrong password as LOGIN_REFUSED', async () => {
    const {heard} = await replayRows(
      readCapture('dmr/client', isRefused).serverRows,
    );

    expect(heard.error.code).toBe('LOGIN_REFUSED');
  });

  test('reports an expired login as CONNECTION_LOST', async () => {
    const {heard} = await replayRows(readCapture('dmr/timeout').serverRows);

    expect(heard.error).toMatchObject({
      code: 'CONNECTION_LOST',
      message: 'The server ended the session',
    });
  });

  test('reports a login that xlxd ignores as NO_ANSWER', async () => {
    const [, ignoredLogin] = readCapture('dmr/xlxUnknownIds').clientRows;
    const {heard, sent} = await replayRows([]);

    await advanceTime(8000);

    expect(listHex(sent)).toEqual(Array(4).fill(ignoredLogin.hex));
    expect(heard.error.code).toBe('NO_ANSWER');
  });
});
