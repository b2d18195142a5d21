import fc from 'fast-check';
import {createFakeDataPlatform} from '../../../../dev/fakes/createFakeDataPlatform';
import {createDiagnosticLog} from '../../../../src/services/diagnostics/createDiagnosticLog';
import {createSyncEngine} from '../../../../src/services/sync/createSyncEngine';
import {DAY_MS} from '../../../../src/utils/durations';
import {createMemoryServer} from '../../../helpers/createMemoryServer';
import {IMMEDIATE_SCHEDULER} from '../../../helpers/openTestServices';

async function startDevice({
  remote,
  platform = createFakeDataPlatform(),
  clockErrorMs = 0,
}) {
  const engine = createSyncEngine({
    platform,
    remote,
    scheduler: IMMEDIATE_SCHEDULER,
    diagnosticLog: createDiagnosticLog(),
    userId: 'user',
    collectionNames: ['notes'],
    getDeviceTime: () => Date.now() + clockErrorMs,
  });
  await Promise.all([engine.load(), engine.collections.notes.load()]);
  engine.start();
  return {
    ...engine,
    remote,
    platform,
    clockErrorMs,
    notes: engine.collections.notes,
  };
}

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an offline edit is PENDING, and SYNCED after reconnecting', async () => {
  const {notes, platform} = await startDevice(createMemoryServer());
  platform.connectivity.setOnline(false);
  await notes.put({id: 'a'});
  await runPendingWork();
  expect(notes.get('a').syncState).toBe('PENDING');

  platform.connectivity.setOnline(true);
  await runPendingWork();

  expect(notes.get('a').syncState).toBe('SYNCED');
});

test('a record edited during its push is pushed again', async () => {
  const server = createMemoryServer();
  const {notes} = await startDevice(server);
  jest
    .spyOn(server.remote, 'writeRecords')
    .mockImplementationOnce(async (name, records) => {
      server.commitRecords(name, records);
      await notes.put({id: 'a', text: 'second'});
    });

  await notes.put({id: 'a', text: 'first'});
  await runPendingWork();

  expect(server.getRecords('notes')).toMatchObject([{text: 'second'}]);
});

test('a failed push is retried', async () => {
  const server = createMemoryServer();
  const {notes, status} = await startDevice(server);
  await runPendingWork();
  jest
    .spyOn(server.remote, 'writeRecords')
    .mockRejectedValueOnce(new Error('Unavailable'));
  await notes.put({id: 'a'});
  await runPendingWork();
  expect(status.getValue()).toMatchObject({hasError: true, pendingCount: 1});

  await jest.advanceTimersByTimeAsync(2000);

  expect(status.getValue()).toMatchObject({hasError: false, pendingCount: 0});
});

test('retry offers a rejected record again', async () => {
  const isValidRecord = jest.fn(() => false);
  const {notes, status, retry} = await startDevice(
    createMemoryServer({isValidRecord}),
  );
  await notes.put({id: 'a'});
  await jest.runAllTimersAsync();
  expect(status.getValue().rejectedCount).toBe(1);
  isValidRecord.mockReturnValue(true);

  retry();
  await runPendingWork();

  expect(notes.get('a').syncState).toBe('SYNCED');
});

test('a failed listener leaves the local copy and is attached again', async () => {
  const server = createMemoryServer();
  const {notes} = await startDevice(server);
  await notes.put({id: 'a'});
  await jest.runAllTimersAsync();

  server.failWatchers();
  server.commitRecords('notes', [{id: 'b', updatedAt: 1}]);
  expect(notes.getAll()).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(notes.getAll()).toHaveLength(2);
});

test('a clock one day slow stamps edits with the server’s time', async () => {
  const {notes} = await startDevice({
    ...createMemoryServer(),
    clockErrorMs: -DAY_MS,
  });
  await runPendingWork();

  await notes.put({id: 'a'});

  expect(notes.get('a').updatedAt).toBe(Date.now());
});

test('a write that commits after one with a later server timestamp is not missed', async () => {
  const server = createMemoryServer();
  const {notes} = await startDevice(server);
  server.commitRecords('notes', [{id: 'fast', updatedAt: 1}], 9_000_000);
  await runPendingWork();

  server.commitRecords('notes', [{id: 'slow', updatedAt: 1}], 8_900_000);
  await jest.runAllTimersAsync();

  expect(notes.get('slow')).toBeDefined();
});

describe('random edits, disconnects and restarts', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom(
      'put',
      'put',
      'remove',
      'toggleNetwork',
      'restart',
      'loseResponse',
    ),
    deviceIndex: fc.nat(2),
    id: fc.constantFrom('a', 'b', 'c'),
    delayMs: fc.constantFrom(0, 0, 10, 30, 100, 6000),
  });

  /** Adds latency in both directions. A response can be lost after the server acted. */
  function createUnreliableRemote(remote) {
    const waitForNetwork = () =>
      new Promise(resolve => setTimeout(resolve, 20));
    const unreliableRemote = {...remote, shouldLoseResponse: false};
    for (const name of [
      'fetchPage',
      'fetchRecord',
      'writeRecords',
      'fetchServerTime',
    ]) {
      unreliableRemote[name] = async (...parameters) => {
        await waitForNetwork();
        const response = await remote[name](...parameters).finally(
          waitForNetwork,
        );
        if (unreliableRemote.shouldLoseResponse) {
          unreliableRemote.shouldLoseResponse = false;
          throw new Error('The response was lost');
        }
        return response;
      };
    }
    return unreliableRemote;
  }

  /** Resolves to the device after the step. */
  async function runStep(device, {action, id}, text) {
    const {connectivity} = device.platform;
    if (action === 'restart') {
      await device.close();
      return startDevice(device);
    } else if (action === 'toggleNetwork') {
      connectivity.setOnline(!connectivity.getValue().isOnline);
    } else if (action === 'loseResponse') {
      device.remote.shouldLoseResponse = true;
    } else {
      await (action === 'put'
        ? device.notes.put({id, text})
        : device.notes.remove(id));
    }
    return device;
  }

  const getTextsById = records =>
    Object.fromEntries(
      records.filter(({deleted}) => !deleted).map(({id, text}) => [id, text]),
    );

  /** Each put writes its step's index. */
  async function runSteps(steps, clockErrorsMs) {
    const server = createMemoryServer();
    const devices = await Promise.all(
      clockErrorsMs.map(clockErrorMs =>
        startDevice({
          remote: createUnreliableRemote(server.remote),
          clockErrorMs,
        }),
      ),
    );
    for (const [index, step] of steps.entries()) {
      devices[step.deviceIndex] = await runStep(
        devices[step.deviceIndex],
        step,
        index,
      );
      await jest.advanceTimersByTimeAsync(step.delayMs);
    }
    devices.forEach(({platform}) => platform.connectivity.setOnline(true));
    await jest.runAllTimersAsync();
    return {devices, serverTexts: getTextsById(server.getRecords('notes'))};
  }

  test('always converge, also with wrong clocks', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 10, maxLength: 40}),
      async steps => {
        const {devices, serverTexts} = await runSteps(steps, [
          0,
          DAY_MS,
          -DAY_MS,
        ]);

        for (const {notes, status} of devices) {
          expect(getTextsById(notes.getAll())).toEqual(serverTexts);
          expect(status.getValue().pendingCount).toBe(0);
        }
      },
    );

    await fc.assert(property, {seed: 73, numRuns: 150});
  });

  test('keep the last edit of each record', async () => {
    const spacedStepArbitrary = stepArbitrary.map(step => ({
      ...step,
      delayMs: step.delayMs + 25,
    }));
    const property = fc.asyncProperty(
      fc.array(spacedStepArbitrary, {minLength: 10, maxLength: 40}),
      async steps => {
        const edits = steps.flatMap(({action, id}, text) =>
          ['put', 'remove'].includes(action)
            ? [{id, text, deleted: action === 'remove'}]
            : [],
        );
        const lastEdits = [
          ...new Map(edits.map(edit => [edit.id, edit])).values(),
        ];

        expect((await runSteps(steps, [0, 0, 0])).serverTexts).toEqual(
          getTextsById(lastEdits),
        );
      },
    );

    await fc.assert(property, {seed: 88, numRuns: 100});
  });
});

test('a server time with microseconds gives an integer updatedAt', async () => {
  const server = createMemoryServer();
  jest
    .spyOn(server.remote, 'fetchServerTime')
    .mockResolvedValue(Date.now() + 0.25);
  const {notes} = await startDevice(server);
  await runPendingWork();

  await notes.put({id: 'a'});

  expect(notes.get('a').updatedAt).toBe(Date.now());
});

test('an edit made during a large push is in the next batch', async () => {
  const server = createMemoryServer();
  const {notes} = await startDevice(server);
  const writeRecords = jest
    .spyOn(server.remote, 'writeRecords')
    .mockImplementationOnce(() => notes.put({id: 'edit'}));

  await notes.putMany(
    Array.from({length: 500}, (_, index) => ({id: `bulk-${index}`})),
  );
  await runPendingWork();

  const [, secondBatch] = writeRecords.mock.calls[1];
  expect(secondBatch.map(({id}) => id)).toContain('edit');
});
