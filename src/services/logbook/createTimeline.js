const MAX_CHUNK_LENGTH = 64;

/** Returns the index of the first of the sorted `entries` that is not before (`time`, `id`). */
function findLowerBound(entries, time, id) {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const entry = entries[middle];
    if (entry.time < time || (entry.time === time && entry.id < id)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Entries in order of `time`, then `id`. They are held in short chunks, so an
 * insertion moves a few dozen entries however long the timeline is.
 */
export function createTimeline() {
  const chunks = [[]];
  // The greatest (time, id) that belongs in each chunk but the last.
  const upperBounds = [];

  return {
    /** Inserts `entry`, or replaces the one with its time and id. */
    set(entry) {
      const chunkIndex = findLowerBound(upperBounds, entry.time, entry.id);
      const chunk = chunks[chunkIndex];
      const index = findLowerBound(chunk, entry.time, entry.id);
      chunk.splice(index, chunk[index]?.id === entry.id ? 1 : 0, entry);
      if (chunk.length > MAX_CHUNK_LENGTH) {
        chunks.splice(chunkIndex + 1, 0, chunk.splice(MAX_CHUNK_LENGTH / 2));
        upperBounds.splice(chunkIndex, 0, chunk[chunk.length - 1]);
      }
    },

    /** The entry must be present. */
    remove(time, id) {
      const chunk = chunks[findLowerBound(upperBounds, time, id)];
      chunk.splice(findLowerBound(chunk, time, id), 1);
    },

    getAll: () => [].concat(...chunks),

    getRange(fromTime, toTime) {
      return chunks
        .slice(
          findLowerBound(upperBounds, fromTime, ''),
          findLowerBound(upperBounds, toTime + 1, '') + 1,
        )
        .flat()
        .filter(({time}) => time >= fromTime && time <= toTime);
    },
  };
}
