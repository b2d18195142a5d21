import {Buffer} from 'buffer';
import {createDecoder, createEncoder} from '../../src/radio/codecs';
import {
  CHIP_MODES,
  Field,
  PacketType,
  buildChannelPacket,
  buildPacket,
  buildSpeechPacket,
  parseChannelData,
  parseSpeechData,
} from '../../src/radio/codecs/ambe3000/packets';

export const FAKE_PRODUCT_ID = 'AMBE3000R';

/** An AMBE-3000 that converts with the built-in codecs. It needs a rate first. */
export function createFakeAmbeChip() {
  let mode = null;
  let convertedFrameCount = 0;

  function selectRate(rateHex) {
    const codecId = Object.keys(CHIP_MODES).find(
      id => CHIP_MODES[id].rateHex === rateHex,
    );
    mode = codecId
      ? {
          codecId,
          encoder: createEncoder(codecId),
          decoder: createDecoder(codecId),
        }
      : null;
    return mode !== null;
  }

  function runCommand(field, data) {
    if (field === Field.PRODUCT_ID) {
      return Buffer.from(`${FAKE_PRODUCT_ID}\0`);
    }
    const isAccepted =
      field === Field.RATE
        ? selectRate(data.toString('hex'))
        : field === Field.PARITY_MODE;
    return Buffer.from([isAccepted ? 0 : 1]);
  }

  function convertFrame(type, data) {
    const {codecId, encoder, decoder} = mode;
    convertedFrameCount++;
    if (type === PacketType.SPEECH) {
      const samples = parseSpeechData(data);
      return (
        samples && buildChannelPacket(codecId, encoder.encodeFrame(samples))
      );
    }
    const frame = parseChannelData(codecId, data);
    return frame && buildSpeechPacket(decoder.decodeFrame(frame));
  }

  return {
    /** Returns the bytes of the reply to a parsed packet, or null for none. */
    handlePacket({type, field, data}) {
      if (type === PacketType.CONTROL) {
        return buildPacket(type, field, runCommand(field, data));
      }
      return mode && convertFrame(type, data);
    },
    getConvertedFrameCount: () => convertedFrameCount,
  };
}
