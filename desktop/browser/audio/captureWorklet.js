const BLOCK_DURATION_SEC = 0.02;

/** Collects the microphone's render quanta into 20 ms blocks. */
class CaptureProcessor extends AudioWorkletProcessor {
  block = new Float32Array(sampleRate * BLOCK_DURATION_SEC);
  sampleCount = 0;

  process([[samples = []]]) {
    for (const sample of samples) {
      this.block[this.sampleCount++] = sample;
      if (this.sampleCount === this.block.length) {
        this.port.postMessage(this.block);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
