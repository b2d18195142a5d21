import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {generateKeyBetween, generateNKeysBetween} from 'fractional-indexing';
import {getTargetKey} from '../../radio/networks';
import {compareBy} from '../../utils/compareBy';
import {deriveObservable} from '../../utils/deriveObservable';
import {omitEmptyFields} from '../../utils/omitEmptyFields';

const MAX_NAME_LENGTH = 120;
const MAX_SORT_KEY_LENGTH = 64;

// The id follows from the target, so starring it on two devices makes one favorite.
const getFavoriteId = target =>
  bytesToHex(sha256(utf8ToBytes(getTargetKey(target))));

/** A move rewrites only the moved favorite, so concurrent moves on two devices both apply. */
export function createFavoritesService({collection}) {
  const list = deriveObservable([collection], () =>
    collection
      .getAll()
      .sort(
        compareBy(
          record => record.sortKey,
          record => record.id,
        ),
      )
      .map((record, position) => ({...record, position})),
  );
  const targetKeys = deriveObservable(
    [list],
    () => new Set(list.getValue().map(getTargetKey)),
  );

  const has = target => targetKeys.getValue().has(getTargetKey(target));
  const remove = target => collection.remove(getFavoriteId(target));

  async function add(target) {
    if (has(target)) {
      return;
    }
    const {network, targetId, server} = target;
    await collection.put(
      omitEmptyFields({
        id: getFavoriteId(target),
        network,
        targetId,
        server,
        name: (target.name || targetId).slice(0, MAX_NAME_LENGTH),
        sortKey: generateKeyBetween(
          list.getValue().at(-1)?.sortKey ?? null,
          null,
        ),
      }),
    );
  }

  async function move(id, toIndex) {
    const moved = collection.get(id);
    if (!moved) {
      return;
    }
    const records = list
      .getValue()
      .filter(other => other.id !== id)
      .map(other => collection.get(other.id));
    const index = Math.max(0, Math.min(toIndex, records.length));
    const lowerKey = records[index - 1]?.sortKey ?? null;
    const upperKey = records[index]?.sortKey ?? null;
    // Two devices can choose the same key, and no key lies between equal ones.
    const sortKey =
      lowerKey === upperKey ? null : generateKeyBetween(lowerKey, upperKey);
    if (sortKey && sortKey.length <= MAX_SORT_KEY_LENGTH) {
      await collection.put({...moved, sortKey});
      return;
    }
    records.splice(index, 0, moved);
    const sortKeys = generateNKeysBetween(null, null, records.length);
    await collection.putMany(
      records.map((record, position) => ({
        ...record,
        sortKey: sortKeys[position],
      })),
    );
  }

  return {
    list,
    has,
    add,
    remove,
    move,
    toggle: target => (has(target) ? remove(target) : add(target)),
  };
}
