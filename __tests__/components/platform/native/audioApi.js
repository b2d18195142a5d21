// The JSI objects and the native module under react-native-audio-api.

const SUCCESS = {status: 'success'};

function createAudioBuffer(numberOfChannels, length, sampleRate) {
  const samples = new Float32Array(length);
  return {numberOfChannels, length, sampleRate, getChannelData: () => samples};
}

const createAudioParam = () => ({
  value: 0,
  minValue: 0,
  maxValue: 1,
  checkCurveExclusion: () => SUCCESS,
  setValueAtTime: jest.fn(),
});

function createQueueSource(context) {
  const queuedSamples = [];
  return {
    queuedSamples,
    detune: createAudioParam(),
    playbackRate: createAudioParam(),
    connect: jest.fn(),
    // Starting a source also starts a new context.
    start() {
      context.state = 'running';
    },
    enqueueBuffer: buffer => queuedSamples.push(...buffer.getChannelData(0)),
    clearBuffers: () => queuedSamples.splice(0),
  };
}

export function installAudioApi(nativeModules) {
  const listenersByEvent = new Map();
  const sources = [];
  const context = {
    state: 'suspended',
    currentTime: 0,
    destination: {},
    createBufferQueueSource() {
      sources.push(createQueueSource(context));
      return sources.at(-1);
    },
    async resume() {
      context.state = 'running';
    },
    async suspend() {
      context.state = 'suspended';
    },
  };
  const recorder = {
    start: jest.fn(async () => SUCCESS),
    stop: jest.fn(async () => SUCCESS),
    setOnAudioReady: jest.fn(() => SUCCESS),
    clearOnAudioReady: jest.fn(),
    setOnError: jest.fn(),
    clearOnError: jest.fn(),
  };

  Object.assign(global, {
    createAudioBuffer,
    createAudioContext: sampleRate => Object.assign(context, {sampleRate}),
    createAudioRecorder: () => recorder,
    AudioEventEmitter: {
      addAudioEventListener(eventName, listener) {
        listenersByEvent.set(eventName, listener);
        return eventName;
      },
      removeAudioEventListener: eventName => listenersByEvent.delete(eventName),
    },
  });
  nativeModules.AudioAPIModule = {
    install: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(async () => {}),
    setInputDevice: jest.fn(async () => {}),
    getDevicesInfo: jest.fn(async () => ({
      availableInputs: [],
      currentOutputs: [],
    })),
  };

  const emitEvent = (eventName, event) =>
    listenersByEvent.get(eventName)?.(event);
  return {
    context,
    recorder,
    sources,
    emitEvent,
    captureSamples(samples) {
      const buffer = createAudioBuffer(1, samples.length, 48000);
      buffer.getChannelData(0).set(samples);
      emitEvent('audioReady', {buffer, numFrames: samples.length, when: 0});
    },
  };
}
