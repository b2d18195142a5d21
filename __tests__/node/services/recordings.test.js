import {WaveFile} from 'wavefile';
import {createFakeDataPlatform} from '../../../dev/fakes/createFakeDataPlatform';
import {openTestServices} from '../../helpers/openTestServices';

const TARGET = {network: 'ECHOLINK', targetId: '*ECHOTEST*', name: 'Echo test'};
const FRAME_MS = 20;

/** Plays its queue in step with the fake clock, and keeps every enqueued sample. */
function createAudioOutput() {
  const samples = [];
  let endsAt = 0;
  const stream = {
    enqueue(block) {
      samples.push(...block);
      endsAt = Math.max(endsAt, Date.now()) + block.length / 8;
    },
    getQueuedMs: () => Math.max(0, endsAt - Date.now()),
    clear: () => (endsAt = 0),
    close() {},
  };
  return {samples, openStream: () => stream};
}

async function startRecording() {
  const services = await openTestServices({
    platform: {...createFakeDataPlatform(), audioOutput: createAudioOutput()},
  });
  await services.recorder.start(TARGET);
  return services;
}

/** `levelsBySide` maps 'rx' or 'tx' to the value of all its samples. */
async function feedAudio({recorder}, durationMs, levelsBySide) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    Object.entries(levelsBySide).forEach(([side, level]) =>
      recorder.writeSamples(side, new Int16Array(160).fill(level)),
    );
    await jest.advanceTimersByTimeAsync(FRAME_MS);
  }
}

/** Describes samples as runs of [level, milliseconds]. */
function listRuns(samples) {
  const runs = [];
  for (const sample of samples) {
    if (runs.at(-1)?.[0] !== sample) {
      runs.push([sample, 0]);
    }
    runs.at(-1)[1] += 1 / 8;
  }
  return runs;
}

function readRecordedRuns({recordings, platform}) {
  const [{fileUri}] = recordings.list.getValue();
  return listRuns(
    new WaveFile(platform.files.contents.get(fileUri)).getSamples(),
  );
}

async function recordThreeLevels() {
  const services = await startRecording();
  for (const level of [1, 2, 3]) {
    await feedAudio(services, 1000, {rx: level});
  }
  return {...services, id: (await services.recorder.stop()).id};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('recorder', () => {
  test('records both sides, and shortens a long pause to 2 s', async () => {
    const services = await startRecording();
    await feedAudio(services, 1500, {rx: 100});
    await jest.advanceTimersByTimeAsync(60_000);
    await feedAudio(services, 500, {tx: 200});

    expect(await services.recorder.stop()).toMatchObject({
      targetId: '*ECHOTEST*',
      targetName: 'Echo test',
      durationSec: 4,
    });
    expect(readRecordedRuns(services)).toEqual([
      [100, 1500],
      [0, 2000],
      [200, 500],
    ]);
  });

  test('mixes sides that overlap, without wrapping around', async () => {
    const services = await startRecording();
    await feedAudio(services, 3000, {rx: 30_000, tx: 20_000});

    await services.recorder.stop();

    expect(readRecordedRuns(services)).toEqual([
      [30_000, 20],
      [32_767, 2980],
      [20_000, 20],
    ]);
  });

  test('keeps nothing if nothing was heard', async () => {
    const {recorder, platform} = await startRecording();

    expect(await recorder.stop()).toBeNull();
    expect(platform.files.contents.size).toBe(0);
  });

  test('a recording survives the app being killed', async () => {
    const killed = await startRecording();
    await feedAudio(killed, 2500, {rx: 100});
    await jest.advanceTimersByTimeAsync(2000);

    const restarted = await openTestServices({platform: killed.platform});

    expect(readRecordedRuns(restarted)).toEqual([[100, 2500]]);
  });

  test('a full disk stops it with an error and keeps what was written', async () => {
    const services = await startRecording();
    const onError = jest.fn();
    services.recorder.onError(onError);
    await feedAudio(services, 1500, {rx: 100});
    jest
      .spyOn(services.platform.files, 'appendBytes')
      .mockRejectedValue(new Error('ENOSPC'));
    jest
      .spyOn(services.platform.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('ENOSPC'));

    await feedAudio(services, 3000, {rx: 100});

    expect(onError.mock.calls.map(([error]) => error.code)).toEqual([
      'STORAGE_FAILED',
    ]);
    expect(services.recorder.state.getValue().isRecording).toBe(false);
    expect(readRecordedRuns(services)).toEqual([[100, 1000]]);
  });
});

describe('player', () => {
  test('plays every sample and then stops', async () => {
    const {player, platform, id} = await recordThreeLevels();

    await player.play(id);
    await jest.advanceTimersByTimeAsync(3100);

    expect(listRuns(platform.audioOutput.samples)).toEqual([
      [1, 1000],
      [2, 1000],
      [3, 1000],
    ]);
    expect(player.state.getValue().isPlaying).toBe(false);
  });

  test('resumes where it paused', async () => {
    const {player, platform, id} = await recordThreeLevels();
    await player.play(id);
    await jest.advanceTimersByTimeAsync(1250);
    player.pause();
    platform.audioOutput.samples.length = 0;

    await player.play(id);
    await jest.advanceTimersByTimeAsync(2000);

    expect(listRuns(platform.audioOutput.samples)).toEqual([
      [2, 750],
      [3, 1000],
    ]);
  });

  test('seeks while playing', async () => {
    const {player, platform, id} = await recordThreeLevels();
    await player.play(id);
    platform.audioOutput.samples.length = 0;

    player.seek(2.5);
    await jest.advanceTimersByTimeAsync(1000);

    expect(listRuns(platform.audioOutput.samples)).toEqual([[3, 500]]);
  });

  test('reports a missing file', async () => {
    const {player, platform, id} = await recordThreeLevels();
    platform.files.contents.clear();

    await expect(player.play(id)).rejects.toMatchObject({
      code: 'RECORDING_UNREADABLE',
    });
  });
});

test('deleting a recording stops it and removes its file', async () => {
  const {recordings, player, platform, id} = await recordThreeLevels();
  await player.play(id);

  await recordings.remove(id);

  expect(recordings.list.getValue()).toEqual([]);
  expect(player.state.getValue().isPlaying).toBe(false);
  expect(platform.files.contents.size).toBe(0);
});

test('a shared recording has a safe file name', async () => {
  const {recordings, platform, id} = await recordThreeLevels();

  await recordings.share(id);

  expect(platform.files.sharedFiles).toMatchObject([
    {
      fileName: expect.stringMatching(/^overlink-ECHOTEST-[\d-]+\.wav$/),
      mimeType: 'audio/wav',
    },
  ]);
});
