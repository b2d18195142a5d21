/**
 * Awaits `handleBatch(batch, doneCount)` for consecutive batches of `items`, and
 * yields the thread between them. `doneCount` includes `batch`.
 */
export async function forEachBatch(items, {batchSize, scheduler}, handleBatch) {
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0 && scheduler.shouldYield()) {
      await scheduler.yieldThread();
    }
    const batch = items.slice(start, start + batchSize);
    await handleBatch(batch, start + batch.length);
  }
}
