import {createFakeKeyValueStorage} from '../../../../dev/fakes/createFakeKeyValueStorage';
import {createRecordStore} from '../../../../src/services/sync/createRecordStore';
import {createScheduler} from '../../../../src/utils/createScheduler';

const createRecords = (count, text) =>
  Array.from({length: count}, (_, index) => ({id: `id-${index}`, text}));
const getLargestPageSize = storage =>
  Math.max(...[...storage.items.values()].map(text => Buffer.byteLength(text)));

let storage;

async function openStore() {
  const store = createRecordStore({
    storage,
    keyPrefix: 'pages/',
    scheduler: createScheduler(),
  });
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
