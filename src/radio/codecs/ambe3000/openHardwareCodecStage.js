import {createDecoder, createEncoder, getSilenceFrame} from '..';
import {openBuiltInCodecStage} from '../../audio/builtInCodecStage';
import {NoticeCode} from '../../constants';
import {MAX_CONCEALED_FRAME_COUNT} from '../concealment';
import {CHIP_MODES} from './packets';
import {createDecodeRequest, createEncodeRequest} from './requests';
import {superviseDevice} from './superviseDevice';

/** One direction of one stream. A frame that the device does not convert, software does. */
function createConverter(supervisor, onOutput) {
  let pendingCount = 0;
  let onDrained = null;

  function deliverOutput(output) {
    onOutput(output);
    pendingCount--;
    if (pendingCount === 0) {
      onDrained?.();
    }
  }

  return {
    convert(request, convertInSoftware) {
      const device = supervisor.getDevice();
      if (!device) {
        onOutput(convertInSoftware());
        return;
      }
      pendingCount++;
      device.submit(request, deliverOutput, error => {
        supervisor.reportFailure(error);
        deliverOutput(convertInSoftware());
      });
    },

    finish(onFinished) {
      if (pendingCount === 0) {
        onFinished();
      } else {
        onDrained = onFinished;
      }
    },
  };
}

function openEncoder(supervisor, codecId, onFrame) {
  const {samplesPerFrame, encodeFrame} = createEncoder(codecId);
  const {convert, finish} = createConverter(supervisor, onFrame);

  function encode(samples) {
    const copy = new Int16Array(samples);
    convert(createEncodeRequest(codecId, copy), () => encodeFrame(copy));
  }

  return {samplesPerFrame, encode, finish};
}

function openDecoder(supervisor, codecId, onSamples) {
  const {samplesPerFrame, decodeFrame, concealFrame} = createDecoder(codecId);
  const {convert, finish} = createConverter(supervisor, onSamples);
  const silenceFrame = getSilenceFrame(codecId);
  let lastFrame = silenceFrame;
  let lostCount = 0;

  function decode(frame) {
    const copy = new Uint8Array(frame);
    lastFrame = copy;
    lostCount = 0;
    convert(createDecodeRequest(codecId, copy), () => decodeFrame(copy));
  }

  function conceal() {
    lostCount++;
    const frame =
      lostCount <= MAX_CONCEALED_FRAME_COUNT ? lastFrame : silenceFrame;
    convert(createDecodeRequest(codecId, frame), concealFrame);
  }

  return {samplesPerFrame, decode, conceal, finish};
}

/** A codec stage on the device of `lease`. Codecs that the chip lacks stay built in. */
export function openHardwareCodecStage(lease, onNotice) {
  const builtInStage = openBuiltInCodecStage();
  const supervisor = superviseDevice(lease, error =>
    onNotice({code: NoticeCode.CODEC_FALLBACK, details: {reason: error.code}}),
  );
  return {
    openEncoder: (codecId, onFrame) =>
      codecId in CHIP_MODES
        ? openEncoder(supervisor, codecId, onFrame)
        : builtInStage.openEncoder(codecId, onFrame),
    openDecoder: (codecId, onSamples) =>
      codecId in CHIP_MODES
        ? openDecoder(supervisor, codecId, onSamples)
        : builtInStage.openDecoder(codecId, onSamples),
    close: supervisor.close,
  };
}
