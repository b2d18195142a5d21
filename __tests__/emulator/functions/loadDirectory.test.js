import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from '../../../dev/emulators/constants';
import {parseAllStarNodes} from '../../../functions/providers/directories/allStarLink';
import {admin} from '../../helpers/emulatorClients';

process.env.GOOGLE_CLOUD_PROJECT = FIREBASE_CONFIG.projectId;
// The functions log each failed source.
jest.spyOn(console, 'warn').mockImplementation(() => {});
// Loaded after the environment names the emulators.
const {loadDirectory} = require('../../../functions/directory/loadDirectory');
const {firestore} = require('../../../functions/repositories/admin');

const createSource = (path, fallback) => ({
  urlName: 'TEST_SOURCE_URL',
  path,
  parse: parseAllStarNodes,
  fallback,
});
const ALWAYS_DUE = {
  maxAgeMs: 0,
  retryDelayMs: 0,
  sources: [createSource('/a')],
};

const createList = (rowCount, firstNode = 1000) => ({
  status: 200,
  body: Array.from(
    {length: rowCount},
    (_, index) => `${firstNode + index}|N0CALL|Hub ${index}|Minnesota`,
  ).join('\n'),
});

let responsesByPath;
let requestCount;
let directoryId;

const server = http.createServer((request, response) => {
  const {status, body} = responsesByPath[request.url] ?? {status: 503};
  requestCount += 1;
  response.writeHead(status, {Connection: 'close'}).end(body);
});

beforeAll(async () => {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  process.env.TEST_SOURCE_URL = `http://${LOOPBACK_HOST}:${server.address().port}`;
  process.env.no_proxy = LOOPBACK_HOST;
});

beforeEach(() => {
  responsesByPath = {'/a': createList(100)};
  requestCount = 0;
  directoryId = randomUUID();
});

afterAll(() =>
  Promise.all([once(server.close(), 'close'), firestore.terminate()]),
);

test('concurrent and later requests share one download', async () => {
  const directory = {...ALWAYS_DUE, maxAgeMs: 600_000, retryDelayMs: 600_000};

  const summaries = await Promise.all([
    loadDirectory(directoryId, directory),
    loadDirectory(directoryId, directory),
  ]);
  summaries.push(await loadDirectory(directoryId, directory));

  expect(summaries.map(({rowCount}) => rowCount)).toEqual([100, 100, 100]);
  expect(requestCount).toBe(1);
});

test('a changed list gets a new revision', async () => {
  const first = await loadDirectory(directoryId, ALWAYS_DUE);
  responsesByPath['/a'] = createList(90);

  const second = await loadDirectory(directoryId, ALWAYS_DUE);

  expect(second.rowCount).toBe(90);
  expect(second.revision).not.toBe(first.revision);
});

test.each([
  ['fails', {status: 500}],
  [
    'returns an error page',
    {status: 200, body: '<html><title>Just a moment…</title></html>'},
  ],
  ['shrinks sharply', createList(20)],
])(
  'the last good list stays when the source %s',
  async (description, response) => {
    const goodSummary = await loadDirectory(directoryId, ALWAYS_DUE);
    responsesByPath['/a'] = response;

    expect(await loadDirectory(directoryId, ALWAYS_DUE)).toEqual(goodSummary);
  },
);

test('a failed source keeps its rows while another source is updated', async () => {
  const directory = {
    ...ALWAYS_DUE,
    sources: [createSource('/a'), createSource('/b')],
  };
  responsesByPath['/b'] = createList(10, 5000);
  await loadDirectory(directoryId, directory);
  responsesByPath = {'/b': createList(15, 5000)};

  expect((await loadDirectory(directoryId, directory)).rowCount).toBe(115);
});

test('the fallback serves a source that refuses', async () => {
  const directory = {
    ...ALWAYS_DUE,
    sources: [createSource('/refused', createSource('/a'))],
  };

  expect((await loadDirectory(directoryId, directory)).rowCount).toBe(100);
});

test('a source that never answered is not asked again before retryDelayMs', async () => {
  const directory = {...ALWAYS_DUE, retryDelayMs: 600_000};
  responsesByPath = {};

  await expect(loadDirectory(directoryId, directory)).rejects.toMatchObject({
    name: 'ProviderError',
  });
  await expect(loadDirectory(directoryId, directory)).rejects.toMatchObject({
    name: 'ProviderError',
  });
  expect(requestCount).toBe(1);
});

test('a list above Firestore’s document limit is stored in pages', async () => {
  responsesByPath['/a'] = createList(25_000);

  const {pageCount} = await loadDirectory(directoryId, ALWAYS_DUE);

  const {docs} = await admin.firestore
    .collection(`directories/${directoryId}/pages`)
    .get();
  expect(pageCount).toBeGreaterThan(4);
  expect(docs.flatMap(page => JSON.parse(page.get('text')))).toHaveLength(
    25_000,
  );
});
