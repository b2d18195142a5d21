import {createFrameBatcher} from '../createFrameBatcher';
import {padText} from '../packetFields';
import {
  BLOCK_COUNT,
  CALLSIGN_LENGTH,
  FrameType,
  buildDataChannel,
  buildRadioFrame,
  buildVoiceChannel,
} from './radioFrames';

const ANY_DESTINATION = '*'.repeat(CALLSIGN_LENGTH);
const NO_REMARK = ' '.repeat(CALLSIGN_LENGTH);
/** Other codes stand for Yaesu's radios. */
const NO_RADIO_MODEL = 0;

/** A radio's data record without a position, closed by ETX and a checksum. */
function formatRadioData(radioModel) {
  const bytes = [0x01, 0x22, 0x61, 0x5f, radioModel, 0x03];
  const checksum = bytes.reduce((sum, byte) => sum + byte) & 0xff;
  return padText(
    String.fromCharCode(...bytes, checksum),
    CALLSIGN_LENGTH,
    '\0',
  );
}

/**
 * Sends the header, then passes the frames of one V/D mode 2 transmission to
 * `sendFrame({radioFrame, frameIndex, isLast})`.
 */
export function createStreamWriter({
  callsign,
  gateway,
  dgId = 0,
  radioModel = NO_RADIO_MODEL,
  sendFrame,
}) {
  const source = padText(callsign, CALLSIGN_LENGTH);
  const link = padText(gateway, CALLSIGN_LENGTH);
  const callsignChannels = [ANY_DESTINATION + source, link + link].map(
    buildDataChannel,
  );
  const dataChannels = [
    ANY_DESTINATION,
    source,
    link,
    link,
    NO_REMARK,
    NO_REMARK,
    formatRadioData(radioModel),
  ].map(buildDataChannel);
  const lastFrameNumber = dataChannels.length - 1;
  let frameCount = 0;

  function sendChannels(frameType, frameNumber, channels) {
    sendFrame({
      radioFrame: buildRadioFrame(
        {frameType, frameNumber, lastFrameNumber, dgId},
        ...channels,
      ),
      frameIndex: frameCount++,
      isLast: frameType === FrameType.TERMINATOR,
    });
  }

  const batcher = createFrameBatcher({
    codecId: 'ambe-ysf',
    framesPerPacket: BLOCK_COUNT,
    onPacket({frames, packetIndex}) {
      const frameNumber = packetIndex % dataChannels.length;
      sendChannels(FrameType.VOICE, frameNumber, [
        dataChannels[frameNumber],
        buildVoiceChannel(frames),
      ]);
    },
  });

  sendChannels(FrameType.HEADER, 0, callsignChannels);
  return {
    addFrame: batcher.addFrame,
    finish() {
      batcher.flush();
      sendChannels(FrameType.TERMINATOR, 0, callsignChannels);
    },
  };
}
