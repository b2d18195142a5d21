import {AudioContext} from 'react-native-audio-api';
import {SAMPLE_RATE, SAMPLES_PER_MS} from '../../radio/constants';

const INT16_SCALE = 32768;

/** Output streams on one audio context. Each is a native queue, which plays without JavaScript. */
export function createPlayback() {
  const openStreams = new Set();
  // The library never frees a source that is stopped with an empty queue, so they are reused.
  const idleSources = [];
  let context = null;

  function getContext() {
    context ??= new AudioContext({sampleRate: SAMPLE_RATE});
    return context;
  }

  const getCurrentFrame = () => Math.round(context.currentTime * SAMPLE_RATE);

  function createSource() {
    const source = getContext().createBufferQueueSource();
    source.connect(context.destination);
    // The default offset, -1, fails the library's own validation.
    source.start(0, 0);
    return source;
  }

  function createBuffer(samples) {
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    const channel = buffer.getChannelData(0);
    for (let index = 0; index < samples.length; index++) {
      channel[index] = samples[index] / INT16_SCALE;
    }
    return buffer;
  }

  function openStream() {
    const source = idleSources.pop() ?? createSource();
    let endFrame = 0;

    const stream = {
      enqueue(samples) {
        if (openStreams.has(stream) && samples.length > 0) {
          source.enqueueBuffer(createBuffer(samples));
          endFrame = Math.max(endFrame, getCurrentFrame()) + samples.length;
        }
      },

      getQueuedMs: () =>
        Math.max(0, endFrame - getCurrentFrame()) / SAMPLES_PER_MS,

      clear() {
        if (openStreams.has(stream)) {
          source.clearBuffers();
          endFrame = 0;
        }
      },

      close() {
        stream.clear();
        if (openStreams.delete(stream)) {
          idleSources.push(source);
        }
      },
    };
    openStreams.add(stream);
    return stream;
  }

  return {
    openStream,
    clearStreams: () => openStreams.forEach(stream => stream.clear()),
    resume: () => getContext().resume(),
    suspend: () => context?.suspend(),
  };
}
