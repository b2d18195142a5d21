const SHARD_COUNT = 32;

/**
 * A map from record ids. Hermes rehashes a growing Map in one step, which at
 * 50,000 keys would hold up audio; small shards rehash at different times.
 */
export function createShardedMap() {
  const shards = Array.from({length: SHARD_COUNT}, () => new Map());
  const getShard = id => shards[id.charCodeAt(id.length - 1) % SHARD_COUNT];

  return {
    get: id => getShard(id).get(id),
    has: id => getShard(id).has(id),
    set: (id, value) => getShard(id).set(id, value),
    delete: id => getShard(id).delete(id),
    getValues: () => shards.flatMap(shard => Array.from(shard.values())),
  };
}
