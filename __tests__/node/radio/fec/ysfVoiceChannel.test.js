import {
  decodeDnVoiceChannel,
  decodeVwVoiceChannel,
  encodeDnVoiceChannel,
  encodeVwVoiceChannel,
} from '../../../../src/radio/fec/ysfVoiceChannel';
import captured from '../../../fixtures/codecs/ysfVoiceChannels.json';

const parseHex = hex => Uint8Array.from(Buffer.from(hex, 'hex'));

describe.each([
  ['DN', captured.dn, encodeDnVoiceChannel, decodeDnVoiceChannel],
  ['VW', captured.vw, encodeVwVoiceChannel, decodeVwVoiceChannel],
])('%s', (_, rows, encodeChannel, decodeChannel) => {
  const frames = rows.map(row => parseHex(row.frame));
  const channels = rows.map(row => parseHex(row.channel));

  test('encodes frames to the captured channels', () => {
    expect(frames.map(encodeChannel)).toEqual(channels);
  });

  test('decodes the captured channels', () => {
    expect(channels.map(decodeChannel)).toEqual(frames);
  });

  test('corrects a burst of three protected bits', () => {
    const damagedChannel = channels[0].slice();
    damagedChannel[0] ^= 0b11100000;

    expect(decodeChannel(damagedChannel)).toEqual(frames[0]);
  });
});
