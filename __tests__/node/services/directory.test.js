import {buildPages} from '../../../functions/directory/buildPages';
import {
  openTestServices,
  restartTestServices,
} from '../../helpers/openTestServices';

const FETCHED_AT = 1_800_000_000_000;
const NODES = [
  {
    targetId: '10',
    name: 'Zürich Hub',
    description: 'HB9XYZ · Schweiz',
    activeCount: 2,
  },
  {
    targetId: '9',
    name: 'coast Link',
    description: 'PY2XYZ · São Paulo',
    activeCount: 14,
  },
  {targetId: '100', name: 'Alpine Hub', description: 'LA2XYZ · Tromsø'},
];

function createFunctions(rowsByDirectoryId) {
  return {
    getDirectory: jest.fn(({directoryId, knownRevision}) => {
      const {pageTexts, ...summary} = buildPages(
        rowsByDirectoryId[directoryId],
      );
      const pageText = summary.revision === knownRevision ? null : pageTexts[0];
      return {
        ...summary,
        pageCount: pageTexts.length,
        pageText,
        fetchedAt: FETCHED_AT,
        maxAgeMs: 600_000,
        credit: 'Credit',
      };
    }),
    getDirectoryPage: ({directoryId, pageIndex}) =>
      buildPages(rowsByDirectoryId[directoryId]).pageTexts[pageIndex],
  };
}

async function openWithNodes(lists = {ASL: NODES}) {
  const functions = createFunctions(lists);
  const services = await openTestServices({functions});
  await services.directory.load('ASL');
  return {...services, functions, lists};
}

const getList = ({directory}) => directory.getList('ASL').getValue();
const searchIds = (services, options) =>
  getList(services)
    .search(options)
    .map(({targetId}) => targetId);

describe('search', () => {
  test.each([
    ['NAME', ['100', '9', '10']],
    ['ID', ['9', '10', '100']],
    ['ACTIVITY', ['9', '10', '100']],
  ])('sorts by %s', async (sort, expected) => {
    expect(searchIds(await openWithNodes(), {sort})).toEqual(expected);
  });

  test.each([
    ['ZURICH', ['10']],
    ['sao paulo', ['9']],
    ['tromso', ['100']],
    ['py2xyz', ['9']],
    [' hub  10 ', ['10', '100']],
    ['.*', []],
  ])('finds "%s"', async (query, expected) => {
    expect(searchIds(await openWithNodes(), {query, sort: 'ID'})).toEqual(
      expected,
    );
  });

  test('a change to an earlier word searches the whole list again', async () => {
    const services = await openWithNodes();
    searchIds(services, {query: 'alpine hub'});

    expect(searchIds(services, {query: 'zurich hub'})).toEqual(['10']);
  });
});

describe('cache', () => {
  test('offline, the cached list shows with its last-updated time', async () => {
    const services = await restartTestServices(await openWithNodes());
    services.platform.connectivity.setOnline(false);

    await services.directory.load('ASL');

    expect(getList(services)).toMatchObject({
      status: 'READY',
      errorCode: 'OFFLINE',
      fetchedAt: FETCHED_AT,
      rowCount: 3,
    });
  });

  test('offline without a cache is an error', async () => {
    const services = await openTestServices();
    services.platform.connectivity.setOnline(false);

    await services.directory.load('ASL');

    expect(getList(services)).toMatchObject({
      status: 'ERROR',
      errorCode: 'OFFLINE',
    });
  });

  test('a fresh list is not requested again', async () => {
    const {directory, functions} = await openWithNodes();

    await directory.load('ASL');

    expect(functions.getDirectory).toHaveBeenCalledTimes(1);
  });

  test('a refresh of an unchanged list keeps its rows', async () => {
    const services = await openWithNodes();

    await services.directory.refresh('ASL');

    expect(getList(services).errorCode).toBeNull();
    expect(searchIds(services)).toHaveLength(3);
  });

  test('a new revision of several pages replaces the old files', async () => {
    const services = await openWithNodes({ASL: NODES});
    services.lists.ASL = Array.from({length: 3000}, (_, index) => ({
      targetId: String(index),
      name: 'x'.repeat(100),
    }));

    await services.directory.refresh('ASL');

    expect(searchIds(services)).toHaveLength(3000);
    expect(services.platform.files.contents.size).toBe(2);
  });

  test('a damaged cache is downloaded again', async () => {
    const first = await openWithNodes();
    first.platform.files.contents.clear();
    const services = await restartTestServices(first, {
      functions: first.functions,
    });

    await services.directory.load('ASL');

    expect(searchIds(services)).toHaveLength(3);
  });
});

describe('resolveEndpoint', () => {
  const LISTS = {
    M17: [{targetId: 'M17-ABC', host: 'm17.example', port: 17001}],
    YSF: [{targetId: '00007', host: 'ysf.example', port: 42002}],
    DSTAR: ['REF001', 'XRF001', 'XLX001'].map(targetId => ({
      targetId,
      host: `${targetId.toLowerCase()}.example`,
    })),
    BM_MASTERS: [
      {targetId: '2341', host: 'uk.example'},
      {targetId: '3102', host: 'us.example'},
    ],
  };

  test.each([
    [{network: 'M17', targetId: 'M17-ABC C'}, 'm17.example', 17001],
    [
      {network: 'M17', targetId: 'M17-ABC C', server: 'own.example'},
      'own.example',
      17000,
    ],
    [{network: 'YSF', targetId: '00007/20'}, 'ysf.example', 42002],
    [{network: 'DSTAR', targetId: 'REF001 C'}, 'ref001.example', 20001],
    [{network: 'DSTAR', targetId: 'XRF001 C'}, 'xrf001.example', 30001],
    [{network: 'DSTAR', targetId: 'XLX001 C'}, 'xlx001.example', 30051],
    [{network: 'DMR_BM', targetId: '91'}, 'us.example', 54006],
    [{network: 'DMR_TGIF', targetId: '91'}, 'tgif.network', 62031],
    [{network: 'FCS', targetId: 'FCS00290'}, 'fcs002.xreflector.net', 62500],
  ])('%j', async (target, host, port) => {
    const {resolveEndpoint} = await openTestServices({
      functions: createFunctions(LISTS),
    });

    expect(await resolveEndpoint(target)).toEqual({host, port});
  });

  test('a chosen BrandMeister master replaces the automatic one', async () => {
    const {resolveEndpoint, settings} = await openTestServices();
    await settings.update({brandMeisterServer: 'uk.example'});

    expect(await resolveEndpoint({network: 'DMR_BM', targetId: '91'})).toEqual({
      host: 'uk.example',
      port: 54006,
    });
  });

  test('an AllStarLink node uses the port of its SRV record', async () => {
    const {resolveEndpoint} = await openTestServices({
      functions: {
        resolveAllStarNode: () => ({host: 'node.example', port: 4570}),
      },
    });

    expect(await resolveEndpoint({network: 'ASL', targetId: '1999'})).toEqual({
      host: 'node.example',
      port: 4570,
    });
  });

  test('an AllStarLink node falls back to its A record', async () => {
    const {resolveEndpoint} = await openTestServices();

    expect(await resolveEndpoint({network: 'ASL', targetId: '1999'})).toEqual({
      host: '1999.nodes.allstarlink.org',
      port: 4569,
    });
  });

  test('an unlisted target is UNKNOWN_TARGET', async () => {
    const {resolveEndpoint} = await openTestServices({
      functions: createFunctions(LISTS),
    });

    await expect(
      resolveEndpoint({network: 'M17', targetId: 'M17-ZZZ A'}),
    ).rejects.toMatchObject({code: 'UNKNOWN_TARGET'});
  });

  test('an unreachable directory is not UNKNOWN_TARGET', async () => {
    const {resolveEndpoint} = await openTestServices();

    await expect(
      resolveEndpoint({network: 'M17', targetId: 'M17-ABC A'}),
    ).rejects.toMatchObject({code: 'PROVIDER_UNAVAILABLE'});
  });
});
