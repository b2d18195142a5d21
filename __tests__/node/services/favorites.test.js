import {waitUntilSynced} from '../../../dev/waitForValue';
import {
  openTestServices,
  restartTestServices,
} from '../../helpers/openTestServices';

const createTarget = targetId => ({network: 'DMR_BM', targetId});
const getOrder = ({favorites}) =>
  favorites.list
    .getValue()
    .map(({targetId}) => targetId)
    .join('');
const moveFavorite = ({favorites}, fromIndex, toIndex) =>
  favorites.move(favorites.list.getValue()[fromIndex].id, toIndex);

async function openWithFavorites(targetIds) {
  const services = await openTestServices();
  for (const targetId of targetIds) {
    await services.favorites.add(createTarget(targetId));
  }
  return services;
}

/** Runs one edit on each of two offline devices, then syncs both. */
async function editConcurrently(first, edits) {
  await waitUntilSynced(first.sync);
  const devices = [first, await openTestServices({server: first.server})];
  await waitUntilSynced(devices[1].sync);
  for (const [index, device] of devices.entries()) {
    device.platform.connectivity.setOnline(false);
    await edits[index](device);
  }
  for (const device of [...devices, first]) {
    device.platform.connectivity.setOnline(true);
    await waitUntilSynced(device.sync);
  }
  return devices;
}

test.each([
  [2, 0, '312'],
  [0, 1, '213'],
  [0, 2, '231'],
])(
  'moving index %i to %i survives a restart',
  async (fromIndex, toIndex, expected) => {
    const services = await openWithFavorites('123');

    await moveFavorite(services, fromIndex, toIndex);

    expect(getOrder(await restartTestServices(services))).toBe(expected);
  },
);

test('toggling twice moves a favorite to the end', async () => {
  const services = await openWithFavorites('12');

  await services.favorites.toggle(createTarget('1'));
  await services.favorites.toggle(createTarget('1'));

  expect(getOrder(services)).toBe('21');
});

test('concurrent reorders on two devices both apply', async () => {
  const devices = await editConcurrently(await openWithFavorites('1234'), [
    device => moveFavorite(device, 3, 0),
    device => moveFavorite(device, 0, 2),
  ]);

  expect(devices.map(getOrder)).toEqual(['4231', '4231']);
});

test('the same target starred on two devices is one favorite', async () => {
  const addTarget = ({favorites}) => favorites.add(createTarget('1'));

  const devices = await editConcurrently(await openTestServices(), [
    addTarget,
    addTarget,
  ]);

  expect(devices.map(getOrder)).toEqual(['1', '1']);
});

test('a favorite can move between two that were added concurrently', async () => {
  const [services] = await editConcurrently(await openWithFavorites('1'), [
    ({favorites}) => favorites.add(createTarget('2')),
    ({favorites}) => favorites.add(createTarget('3')),
  ]);

  await moveFavorite(services, 0, 1);

  expect(getOrder(services)).toMatch(/^(213|312)$/);
});
