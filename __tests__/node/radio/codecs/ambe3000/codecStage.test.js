import {
  createVowel,
  decodeFrames,
  encodeSamples,
  measureRmsDb,
} from '../../../../helpers/codecs';
import {
  SERVER_SETTINGS,
  UNREACHABLE_SETTINGS,
  USB_SETTINGS,
  createAmbeFixture,
} from '../../../../helpers/createAmbeFixture';
import {createConnectedFixture} from '../../../../helpers/radio/createEngineFixture';
import {
  advanceTime,
  advanceUntilSettled,
  installFakeTimers,
} from '../../../../helpers/radio/fakeTime';
import {concatSamples} from '../../../../helpers/radio/signals';

installFakeTimers();

const DSTAR_TARGET = {network: 'DSTAR', targetId: 'REF001 C'};
const YSF_TARGET = {network: 'YSF', targetId: '12345'};
const SPEECH = createVowel(150, 8000);
const SETTLING_TIME_MS = 3000;

/** The radio engine, connected to `target` with AMBE hardware as its codec stage. */
async function connectWithHardware({target = DSTAR_TARGET, ...options} = {}) {
  const ambe = await createAmbeFixture(options);
  const radio = await createConnectedFixture({
    target,
    openCodecStage: ambe.hardware.openCodecStage,
  });
  const {client, events} = radio;
  await advanceTime(100);

  /** Returns the frames that reached the network. */
  async function transmitSpeech() {
    radio.speak(SPEECH);
    await advanceTime(SETTLING_TIME_MS);
    return client.sendVoiceFrame.mock.calls.map(([frame]) => frame);
  }

  /** Returns the decoded audio. A null in `frames` is lost. */
  async function receiveFrames(codecId, frames) {
    client.listener.onStreamStart({codecId, talker: {callsign: 'G0XYZ'}});
    for (const [frameIndex, frame] of frames.entries()) {
      if (frame) {
        client.listener.onVoiceFrame(frameIndex, frame);
      }
      await advanceTime(20);
    }
    client.listener.onStreamEnd();
    await advanceTime(SETTLING_TIME_MS);
    return concatSamples(events.RECEIVED_AUDIO.splice(0));
  }

  const getNoticeCodes = () => events.NOTICE.map(notice => notice.code);
  return {...radio, ...ambe, transmitSpeech, receiveFrames, getNoticeCodes};
}

function scheduleDatagramLoss(network, delayMs) {
  setTimeout(
    () => network.setRouter(jest.fn(() => [0]).mockReturnValueOnce([])),
    delayMs,
  );
}

describe.each([
  ['a server', 'ambe-dstar', SERVER_SETTINGS, DSTAR_TARGET],
  ['a server', 'ambe-ysf', SERVER_SETTINGS, YSF_TARGET],
  ['a stick', 'ambe-dmr', USB_SETTINGS, {network: 'DMR_TGIF', targetId: '91'}],
])('%s with %s', (_, codecId, settings, target) => {
  test('encodes every frame of a transmission, in order', async () => {
    const {transmitSpeech, events, chip} = await connectWithHardware({
      settings,
      target,
    });

    const frames = await transmitSpeech();

    expect(frames).toEqual(
      encodeSamples(codecId, concatSamples(events.TRANSMITTED_AUDIO)),
    );
    expect(chip.getConvertedFrameCount()).toBeGreaterThanOrEqual(50);
  });

  test('decodes every frame of a stream, in order', async () => {
    const {receiveFrames, chip} = await connectWithHardware({settings, target});
    const frames = encodeSamples(codecId, SPEECH);

    expect(await receiveFrames(codecId, frames)).toEqual(
      decodeFrames(codecId, frames),
    );
    expect(chip.getConvertedFrameCount()).toBe(frames.length);
  });
});

describe('fallback', () => {
  test('an unreachable server gives one notice, and the built-in codec decodes', async () => {
    const {receiveFrames, events} = await connectWithHardware({
      settings: UNREACHABLE_SETTINGS,
    });
    const frames = encodeSamples('ambe-dstar', SPEECH);

    expect(await receiveFrames('ambe-dstar', frames)).toEqual(
      decodeFrames('ambe-dstar', frames),
    );
    expect(events.NOTICE).toEqual([
      {code: 'CODEC_FALLBACK', details: {reason: 'AMBE_NO_ANSWER'}},
    ]);
  });

  describe.each([
    ['the server stops', SERVER_SETTINGS, ({server}) => server.close()],
    [
      'the stick is unplugged',
      USB_SETTINGS,
      ({serialPort}) => serialPort.unplug(),
    ],
  ])('when %s', (_, settings, breakDevice) => {
    test('a transmission loses no frame and gives one notice', async () => {
      const fixture = await connectWithHardware({settings});
      setTimeout(breakDevice, 405, fixture);

      const frames = await fixture.transmitSpeech();

      expect(frames).toHaveLength(fixture.events.TRANSMITTED_AUDIO.length);
      expect(
        measureRmsDb(decodeFrames('ambe-dstar', frames).subarray(4800, 8000)),
      ).toBeGreaterThan(measureRmsDb(SPEECH) - 6);
      expect(fixture.getNoticeCodes()).toEqual(['CODEC_FALLBACK']);
    });

    test('the terminator is sent although the last frames are unanswered', async () => {
      const fixture = await connectWithHardware({settings});
      setTimeout(breakDevice, 1005, fixture);

      await fixture.transmitSpeech();

      expect(fixture.client.stopTransmit).toHaveBeenCalledTimes(1);
    });

    test('reception loses no audio and gives one notice', async () => {
      const fixture = await connectWithHardware({settings});
      setTimeout(breakDevice, 405, fixture);

      const samples = await fixture.receiveFrames(
        'ambe-dstar',
        encodeSamples('ambe-dstar', SPEECH),
      );

      expect(samples).toHaveLength(SPEECH.length);
      expect(measureRmsDb(samples.subarray(4800))).toBeGreaterThan(
        measureRmsDb(SPEECH) - 3,
      );
      expect(fixture.getNoticeCodes()).toEqual(['CODEC_FALLBACK']);
    });
  });

  test('one lost datagram keeps the server in use', async () => {
    const {network, chip, transmitSpeech, getNoticeCodes} =
      await connectWithHardware();
    scheduleDatagramLoss(network, 400);

    await transmitSpeech();
    const frames = await transmitSpeech();

    expect(chip.getConvertedFrameCount()).toBe(frames.length - 1);
    expect(getNoticeCodes()).toEqual([]);
  });

  test('a server that keeps losing datagrams is given up', async () => {
    const {network, transmitSpeech, getNoticeCodes} =
      await connectWithHardware();
    scheduleDatagramLoss(network, 400);
    scheduleDatagramLoss(network, SETTLING_TIME_MS + 400);

    await transmitSpeech();
    await transmitSpeech();

    expect(getNoticeCodes()).toEqual(['CODEC_FALLBACK']);
  });

  test('there is no notice after disconnecting', async () => {
    const {connection, getNoticeCodes} = await connectWithHardware({
      settings: UNREACHABLE_SETTINGS,
    });

    await connection.disconnect();
    await advanceTime(SETTLING_TIME_MS);

    expect(getNoticeCodes()).toEqual([]);
  });
});

test('a server 160 ms away keeps up with a transmission', async () => {
  const {network, chip, client, events, speak} = await connectWithHardware();
  network.setRouter(() => [80]);

  speak(SPEECH);
  await advanceTime(1400);

  expect(chip.getConvertedFrameCount()).toBe(events.TRANSMITTED_AUDIO.length);
  expect(client.stopTransmit).toHaveBeenCalledTimes(1);
});

test('a burst of frames reaches the chip two at a time', async () => {
  const {hardware, chip} = await createAmbeFixture({settings: USB_SETTINGS});
  const stage = hardware.openCodecStage({
    target: YSF_TARGET,
    onNotice: jest.fn(),
  });
  await advanceTime(100);

  encodeSamples('ambe-ysf', SPEECH).forEach(
    stage.openDecoder('ambe-ysf', jest.fn()).decode,
  );
  await advanceTime(10);

  expect(chip.getConvertedFrameCount()).toBe(2);
});

test('the device repeats the previous frame for a lost one', async () => {
  const {receiveFrames} = await connectWithHardware();
  const frames = encodeSamples('ambe-dstar', SPEECH);

  expect(await receiveFrames('ambe-dstar', frames.with(20, null))).toEqual(
    decodeFrames('ambe-dstar', frames.with(20, frames[19])),
  );
});

test('a Fusion VW stream bypasses the chip, which lacks IMBE', async () => {
  const {receiveFrames, chip} = await connectWithHardware({target: YSF_TARGET});
  const frames = encodeSamples('imbe', SPEECH);

  expect(await receiveFrames('imbe', frames)).toEqual(
    decodeFrames('imbe', frames),
  );
  expect(chip.getConvertedFrameCount()).toBe(0);
});

test('the rate follows the codec of each stream', async () => {
  const {receiveFrames, chip} = await connectWithHardware({target: YSF_TARGET});

  await receiveFrames('ambe-ysf', encodeSamples('ambe-ysf', SPEECH));
  await receiveFrames('ambe-dmr', encodeSamples('ambe-dmr', SPEECH));

  expect(chip.getConvertedFrameCount()).toBe(100);
});

test.each([
  {network: 'M17', targetId: 'M17-M17 C'},
  {network: 'P25', targetId: '10200'},
])('$network does not open the device', async target => {
  const {serialPort} = await connectWithHardware({
    settings: USB_SETTINGS,
    target,
  });

  expect(serialPort.isOpen()).toBe(false);
});

test('disconnecting closes the serial port', async () => {
  const {connection, serialPort} = await connectWithHardware({
    settings: USB_SETTINGS,
  });

  await advanceUntilSettled(connection.disconnect());

  expect(serialPort.isOpen()).toBe(false);
});

test('the stick stays in use after a change of target', async () => {
  const {connection, serialPort, getNoticeCodes} = await connectWithHardware({
    settings: USB_SETTINGS,
  });

  await advanceUntilSettled(connection.connect(YSF_TARGET));
  await advanceTime(SETTLING_TIME_MS);

  expect(serialPort.isOpen()).toBe(true);
  expect(getNoticeCodes()).toEqual([]);
});

test('testing the stick does not disturb a transmission', async () => {
  const {hardware, chip, transmitSpeech} = await connectWithHardware({
    settings: USB_SETTINGS,
  });
  const handleProductId = jest.fn();
  setTimeout(() => hardware.testDevice().then(handleProductId), 405);

  const frames = await transmitSpeech();

  expect(handleProductId).toHaveBeenCalledWith('AMBE3000R');
  expect(chip.getConvertedFrameCount()).toBe(frames.length);
});
