// A request names its reply by type and field. `parseReply(data)` returns the
// result, or null if the reply is invalid.
import {
  Field,
  PacketType,
  buildChannelPacket,
  buildPacket,
  buildRatePacket,
  buildSpeechPacket,
  parseChannelData,
  parseSpeechData,
} from './packets';

const PROBE_TIMEOUT_MS = 500;
// Audio stalls for this long before the built-in codec takes over.
const AUDIO_TIMEOUT_MS = 300;
const STATUS_OK = 0;

export const createProductIdRequest = () => ({
  packet: buildPacket(PacketType.CONTROL, Field.PRODUCT_ID),
  replyType: PacketType.CONTROL,
  replyField: Field.PRODUCT_ID,
  parseReply: data => data.toString('ascii').split('\0')[0] || null,
  timeoutMs: PROBE_TIMEOUT_MS,
});

export const createRateRequest = codecId => ({
  packet: buildRatePacket(codecId),
  replyType: PacketType.CONTROL,
  replyField: Field.RATE,
  parseReply: data => (data[0] === STATUS_OK ? codecId : null),
  timeoutMs: AUDIO_TIMEOUT_MS,
});

export const createEncodeRequest = (codecId, samples) => ({
  codecId,
  packet: buildSpeechPacket(samples),
  replyType: PacketType.CHANNEL,
  replyField: Field.CHANNEL_DATA,
  parseReply: data => parseChannelData(codecId, data),
  timeoutMs: AUDIO_TIMEOUT_MS,
});

export const createDecodeRequest = (codecId, frame) => ({
  codecId,
  packet: buildChannelPacket(codecId, frame),
  replyType: PacketType.SPEECH,
  replyField: Field.SPEECH_DATA,
  parseReply: parseSpeechData,
  timeoutMs: AUDIO_TIMEOUT_MS,
});
