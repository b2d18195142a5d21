const INT16_SCALE = 32768;
// A source scheduled inside the render quantum in progress would start late.
const START_MARGIN_FRAME_COUNT = 128;

/** Plays blocks of 16-bit samples back to back, at the sample rate of `context`. */
export function openOutputStream(context) {
  const {sampleRate} = context;
  const sources = new Set();
  let endFrame = 0;

  const getCurrentFrame = () => Math.round(context.currentTime * sampleRate);

  function clear() {
    sources.forEach(source => source.stop());
    endFrame = 0;
  }

  return {
    enqueue(samples) {
      const buffer = context.createBuffer(1, samples.length, sampleRate);
      buffer.copyToChannel(
        Float32Array.from(samples, sample => sample / INT16_SCALE),
        0,
      );
      const source = new AudioBufferSourceNode(context, {buffer});
      source.connect(context.destination);
      source.onended = () => sources.delete(source);
      sources.add(source);

      const currentFrame = getCurrentFrame();
      const startFrame =
        endFrame > currentFrame
          ? endFrame
          : currentFrame + START_MARGIN_FRAME_COUNT;
      source.start(startFrame / sampleRate);
      endFrame = startFrame + samples.length;
    },

    getQueuedMs: () =>
      (Math.max(0, endFrame - getCurrentFrame()) * 1000) / sampleRate,
    clear,
    close: clear,
  };
}
