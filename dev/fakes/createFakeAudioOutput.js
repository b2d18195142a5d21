import {SAMPLES_PER_MS} from '../../src/radio/constants';

/**
 * `platform.audioOutput`: queues that drain with the clock.
 * `onEnqueue({samples, playsAt})` sees everything that is queued.
 */
export function createFakeAudioOutput({onEnqueue} = {}) {
  const openStreams = new Set();

  function openStream() {
    let drainsAt = 0;
    const stream = {
      enqueue(samples) {
        const playsAt = Math.max(drainsAt, Date.now());
        drainsAt = playsAt + samples.length / SAMPLES_PER_MS;
        onEnqueue?.({samples: samples.slice(), playsAt});
      },
      getQueuedMs: () => Math.max(0, drainsAt - Date.now()),
      clear() {
        drainsAt = 0;
      },
      close() {
        openStreams.delete(stream);
      },
    };
    openStreams.add(stream);
    return stream;
  }

  return {openStream, getOpenStreamCount: () => openStreams.size};
}
