import {createFakeKeyValueStorage} from '../../../../dev/fakes/createFakeKeyValueStorage';
import {createRecordStore} from '../../../../src/services/sync/createRecordStore';
import {createScheduler} from '../../../../src/utils/createScheduler';

const createRecords = (count, text) =>
  Array.from({length: count}, (_, index) => ({id: `id-${index}`, text}));
const getLargestPageSize = storage =>
  Math.max(...[...storage.items.values()].map(text => Buffer.byteLength(text)));

let storage;

const createStore = (scheduler = createScheduler()) =>
  createRecordStore({storage, keyPrefix: 'pages/', scheduler});

async function openStore(scheduler) {
  const store = createStore(scheduler);
  await store.load();
  return store;
}

beforeEach(() => {
  storage = createFakeKeyValueStorage();
});

test('opens format version 1', async () => {
  await storage.setItem(
    'pages/0',
    '{"version":1,"records":[{"id":"a","text":"kept"}]}',
  );

  expect((await openStore()).getRecords()).toEqual([{id: 'a', text: 'kept'}]);
});

test('refuses a newer format instead of overwriting it', async () => {
  await storage.setItem('pages/0', '{"version":2}');

  await expect(openStore()).rejects.toMatchObject({code: 'STORAGE_FAILED'});
});

test('50,000 records reopen whole', async () => {
  await (await openStore()).saveRecords(createRecords(50_000, 'text'));

  expect((await openStore()).getRecords()).toHaveLength(50_000);
});

test('an edit rewrites one page', async () => {
  const store = await openStore();
  await store.saveRecords(createRecords(2000, 'x'.repeat(300)));
  const setMany = jest.spyOn(storage, 'setMany');

  await store.saveRecords([{id: 'id-1000', text: 'edited'}]);

  expect(
    setMany.mock.calls.flatMap(([pages]) => Object.keys(pages)),
  ).toHaveLength(1);
});

test('pages stay under 100 KB when their records grow', async () => {
  const store = await openStore();
  await store.saveRecords(createRecords(200, 'short'));
  const grownRecords = createRecords(200, '語'.repeat(4000));

  await store.saveRecords(grownRecords);

  expect(getLargestPageSize(storage)).toBeLessThan(100_000);
  expect(new Set((await openStore()).getRecords())).toEqual(
    new Set(grownRecords),
  );
});

test('a failed write is reported and undone', async () => {
  const store = await openStore();
  await store.saveRecords([{id: 'a', text: 'saved'}]);
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));

  await expect(
    store.saveRecords([{id: 'a', text: 'edited'}, {id: 'b'}]),
  ).rejects.toMatchObject({code: 'STORAGE_FAILED'});

  expect(store.getRecords()).toEqual([{id: 'a', text: 'saved'}]);
});

test('a failed load can be retried', async () => {
  await (await openStore()).saveRecords(createRecords(3, 'text'));
  const store = createStore();
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('Locked'));
  await expect(store.load()).rejects.toMatchObject({code: 'STORAGE_FAILED'});

  await store.load();

  expect(store.getRecords()).toHaveLength(3);
});

test('a paused scheduler does not block saving, closing or loading', async () => {
  const scheduler = {...createScheduler(), shouldYield: () => true};
  scheduler.setPaused(true);
  const store = await openStore(scheduler);
  await store.saveRecords(createRecords(300, 'x'.repeat(300)));

  await store.saveRecords(createRecords(300, 'edited'));
  await store.close();

  expect((await openStore(scheduler)).getRecord('id-299').text).toBe('edited');
});
