import {flushPromises, startPhone} from './native/startPhone';

// The audio context asks for a native worklet runtime, which the app never uses.
jest.mock('react-native-worklets', () => ({createWorkletRuntime: jest.fn()}));

const SPEAKER = {deviceId: 3, type: 'speaker', name: 'Pixel'};
const EARPIECE = {deviceId: 2, type: 'earpiece', name: 'Pixel'};
const HEADSET = {deviceId: 41, type: 'bluetooth', name: 'B01'};
const IOS_MICROPHONE = {
  id: 'Built-In Microphone',
  name: 'iPhone Microphone',
  category: 'MicrophoneBuiltIn',
};
const IOS_HEADSET = {id: '00:11-tsco', name: 'B01', category: 'BluetoothHFP'};

let phone;
let audioInput;
let audioOutput;
let audioSession;
let reportError;
let interruptions;

async function createAudio(driver) {
  const {
    createPhoneAudio,
  } = require('../../../src/platform/audio/createPhoneAudio');
  reportError = jest.fn();
  interruptions = [];
  ({audioInput, audioOutput, audioSession} = createPhoneAudio({
    driver,
    reportError,
  }));
  audioSession.onInterruption(isInterrupted =>
    interruptions.push(isInterrupted),
  );
  await flushPromises();
}

const getCurrentRouteId = () => audioSession.routes.getValue().currentId;
const listRouteIds = () =>
  audioSession.routes.getValue().available.map(({id}) => id);

afterEach(() => {
  jest.useRealTimers();
  expect(reportError).not.toHaveBeenCalled();
});

describe('on Android', () => {
  let nativeSession;

  function setDevices(devices, currentDevice) {
    nativeSession.listDevices.mockReturnValue(
      devices.map(device => ({...device, isCurrent: device === currentDevice})),
    );
    phone.emitEvent('OverlinkAudioDevicesChanged');
    return flushPromises();
  }

  function setInterrupted(isInterrupted) {
    phone.emitEvent('OverlinkAudioInterrupted', isInterrupted);
    return flushPromises();
  }

  beforeEach(async () => {
    phone = startPhone('android');
    nativeSession = phone.native.OverlinkAudioSession;
    nativeSession.activate.mockReturnValue(true);
    await setDevices([EARPIECE, SPEAKER], SPEAKER);
    await createAudio(
      require('../../../src/platform/audio/androidSessionDriver')
        .androidSessionDriver,
    );
  });

  test('a stream queues only the given view of its samples, as floats', () => {
    audioOutput
      .openStream()
      .enqueue(Int16Array.of(1, 16384, -32768, 1).subarray(1, 3));

    expect(phone.audio.sources[0].queuedSamples).toEqual([0.5, -1]);
  });

  test('the queued time follows the audio clock', () => {
    const stream = audioOutput.openStream();
    phone.audio.context.currentTime = 5;
    stream.enqueue(new Int16Array(800));

    phone.audio.context.currentTime = 5.032;

    expect(stream.getQueuedMs()).toBe(68);
  });

  test('a closed stream cannot touch the stream that reuses its source', () => {
    const closedStream = audioOutput.openStream();
    closedStream.close();
    audioOutput.openStream().enqueue(Int16Array.of(16384));

    closedStream.enqueue(Int16Array.of(1));
    closedStream.close();

    expect(phone.audio.sources.map(source => source.queuedSamples)).toEqual([
      [0.5],
    ]);
  });

  test('a stream plays on the speaker without activate()', async () => {
    audioOutput.openStream();
    await flushPromises();

    expect(nativeSession.selectDevice.mock.calls).toEqual([[SPEAKER.deviceId]]);
    expect(phone.audio.context).toMatchObject({
      state: 'running',
      sampleRate: 8000,
    });
  });

  test('the session ends only with its last holder', async () => {
    const stream = audioOutput.openStream();
    await audioSession.activate();
    await audioSession.deactivate();
    expect(nativeSession.deactivate).not.toHaveBeenCalled();

    stream.close();
    await flushPromises();

    expect(nativeSession.deactivate).toHaveBeenCalledTimes(1);
  });

  test('the microphone delivers 48 kHz samples until it stops', async () => {
    const onSamples = jest.fn();
    await audioInput.start({onSamples});

    phone.audio.captureSamples([0.25]);
    await audioInput.stop();
    phone.audio.captureSamples([0.5]);

    expect(phone.audio.recorder.setOnAudioReady.mock.calls).toMatchObject([
      [{sampleRate: 48000, channelCount: 1}],
    ]);
    expect(onSamples.mock.calls).toEqual([[Float32Array.of(0.25)]]);
  });

  test('a recorder that cannot start rejects and releases the session', async () => {
    phone.audio.recorder.start.mockResolvedValue({
      status: 'error',
      message: 'ErrorInternal',
    });

    await expect(audioInput.start({})).rejects.toThrow('ErrorInternal');
    expect(nativeSession.deactivate).toHaveBeenCalled();
  });

  test('the selected route is applied again in the next session', async () => {
    await audioSession.activate();
    await audioSession.selectRoute('earpiece');
    await audioSession.deactivate();
    nativeSession.selectDevice.mockClear();

    await audioSession.activate();

    expect(nativeSession.selectDevice.mock.calls).toEqual([
      [EARPIECE.deviceId],
    ]);
  });

  test('a new headset is the current route only once the system has moved to it', async () => {
    await audioSession.activate();

    await setDevices([SPEAKER, HEADSET], SPEAKER);
    expect(nativeSession.selectDevice).toHaveBeenLastCalledWith(
      HEADSET.deviceId,
    );
    expect(getCurrentRouteId()).toBe('speaker');

    await setDevices([SPEAKER, HEADSET], HEADSET);
    expect(getCurrentRouteId()).toBe('bluetooth:B01');
  });

  test('a lost headset falls back to the speaker', async () => {
    await setDevices([EARPIECE, SPEAKER, HEADSET], HEADSET);
    await audioSession.activate();

    await setDevices([EARPIECE, SPEAKER], EARPIECE);

    expect(nativeSession.selectDevice).toHaveBeenLastCalledWith(
      SPEAKER.deviceId,
    );
  });

  test('a call interrupts and silences playback', async () => {
    await audioSession.activate();

    await setInterrupted(true);

    expect(interruptions).toEqual([true]);
    expect(phone.audio.context.state).toBe('suspended');
  });

  test('playback resumes after a call without what was queued during it', async () => {
    const stream = audioOutput.openStream();
    await setInterrupted(true);
    stream.enqueue(Int16Array.of(1));

    await setInterrupted(false);

    expect(interruptions).toEqual([true, false]);
    expect(phone.audio.context.state).toBe('running');
    expect(phone.audio.sources[0].queuedSamples).toEqual([]);
  });

  test('connecting during a call starts as an interruption', async () => {
    nativeSession.activate.mockReturnValue(false);

    audioOutput.openStream();
    await audioSession.activate();

    expect(interruptions).toEqual([true]);
    expect(phone.audio.context.state).toBe('suspended');
  });

  test('a session whose playback cannot start is still released', async () => {
    jest
      .spyOn(phone.audio.context, 'resume')
      .mockRejectedValue(new Error('Failed to resume'));
    await expect(audioSession.activate()).rejects.toThrow('Failed to resume');

    await audioSession.deactivate();

    expect(nativeSession.deactivate).toHaveBeenCalled();
  });

  test('a new stream does not take the session from a call', async () => {
    await audioSession.activate();
    await setInterrupted(true);

    audioOutput.openStream();
    await flushPromises();

    expect(interruptions).toEqual([true]);
  });

  test.each([
    ['activate()', () => audioSession.activate()],
    ['returning to the app', () => phone.setAppState('active')],
  ])(
    '%s ends an interruption that has no reported end',
    async (_, reclaimSession) => {
      await audioSession.activate();
      await setInterrupted(true);

      reclaimSession();
      await flushPromises();

      expect(interruptions).toEqual([true, false]);
    },
  );
});

describe('on iOS', () => {
  let nativeModule;

  function setPorts(availableInputs, output) {
    nativeModule.getDevicesInfo.mockResolvedValue({
      availableInputs,
      currentOutputs: [output],
    });
    phone.audio.emitEvent('routeChange', {reason: 'NewDeviceAvailable'});
    return flushPromises();
  }

  beforeEach(async () => {
    phone = startPhone('ios');
    nativeModule = phone.native.AudioAPIModule;
    await createAudio(
      require('../../../src/platform/audio/iosSessionDriver').iosSessionDriver,
    );
    await setPorts([IOS_MICROPHONE], {category: 'Speaker'});
    await audioSession.activate();
  });

  test.each([
    ['speaker', ['allowBluetoothHFP', 'defaultToSpeaker']],
    ['earpiece', ['allowBluetoothHFP']],
  ])('the %s route sets the options %j', async (routeId, expectedOptions) => {
    await audioSession.selectRoute(routeId);

    expect(nativeModule.setAudioSessionOptions).toHaveBeenLastCalledWith(
      'playAndRecord',
      'default',
      expectedOptions,
      true,
      true,
    );
  });

  test('a Bluetooth headset is selected through its microphone', async () => {
    await setPorts([IOS_MICROPHONE, IOS_HEADSET], IOS_HEADSET);

    expect(nativeModule.setInputDevice).toHaveBeenLastCalledWith(
      IOS_HEADSET.id,
    );
    expect(getCurrentRouteId()).toBe('bluetooth:B01');
  });

  test('headphones replace the built-in routes', async () => {
    await setPorts([IOS_MICROPHONE], {category: 'Headphones'});

    expect(listRouteIds()).toEqual(['wired']);
  });

  test('a car counts as a loudspeaker', async () => {
    await setPorts([IOS_MICROPHONE], {category: 'CarAudio'});

    expect(getCurrentRouteId()).toBe('speaker');
  });

  test('the session resumes after an interruption', async () => {
    phone.audio.emitEvent('interruption', {type: 'began', shouldResume: false});
    phone.audio.emitEvent('interruption', {type: 'ended', shouldResume: true});
    await flushPromises();

    expect(interruptions).toEqual([true, false]);
    expect(phone.audio.context.state).toBe('running');
  });

  test('the session outlasts deactivate() so that speech can finish', async () => {
    jest.useFakeTimers();
    await audioSession.deactivate();
    await flushPromises();
    expect(nativeModule.setAudioSessionActivity).toHaveBeenLastCalledWith(true);

    await jest.advanceTimersByTimeAsync(3000);
    await flushPromises();

    expect(nativeModule.setAudioSessionActivity).toHaveBeenLastCalledWith(
      false,
    );
  });
});
