const SAMPLE_RATE = 48000;

async function openCapture(deviceId, {onSamples, onError}) {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      deviceId,
      channelCount: 1,
      echoCancellation: true,
      noiseSuppression: false,
      autoGainControl: false,
    },
  });
  const [track] = stream.getAudioTracks();
  track.onended = () => onError(new Error('The microphone track ended'));

  const context = new AudioContext({sampleRate: SAMPLE_RATE});
  await context.audioWorklet.addModule('captureWorklet.js');
  const captureNode = new AudioWorkletNode(context, 'capture', {
    numberOfOutputs: 0,
  });
  captureNode.port.onmessage = event => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(captureNode);

  return {
    close() {
      captureNode.port.onmessage = null;
      track.stop();
      return context.close();
    },
  };
}

export function createAudioInput({getDeviceId, onStarted}) {
  let pendingCapture = null;

  return {
    sampleRate: SAMPLE_RATE,

    async start(callbacks) {
      pendingCapture = openCapture(getDeviceId(), callbacks);
      await pendingCapture;
      onStarted();
    },

    async stop() {
      const captureToClose = pendingCapture;
      pendingCapture = null;
      const [{value: capture}] = await Promise.allSettled([captureToClose]);
      await capture?.close();
    },
  };
}
