import {setTimeout as sleep} from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import {downloadRows} from '../providers/directories/downloadRows.js';
import {ProviderError} from '../providers/ProviderError.js';
import {
  claimDownload,
  readManifest,
  readPage,
  saveDirectory,
} from '../repositories/directories.js';
import {decodeDirectoryRow} from '../schemas/index.js';
import {buildPages} from './buildPages.js';

const MIN_RETAINED_FRACTION = 0.6;
// A list that stays short for this long has really shrunk.
const SHRINK_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;
const POLL_INTERVAL_MS = 500;
const NEVER_FETCHED = {rowCount: 0, fetchedAt: 0};

function getMinRowCount({rowCount, fetchedAt}) {
  const isRecent = Date.now() - fetchedAt < SHRINK_GRACE_PERIOD_MS;
  return isRecent ? Math.ceil(rowCount * MIN_RETAINED_FRACTION) : 1;
}

async function readCachedRows(
  directoryId,
  {revision, pageCount = 0},
  sourceIndex,
) {
  const pageTexts = await Promise.all(
    Array.from({length: pageCount}, (_, pageIndex) =>
      readPage({directoryId, revision, pageIndex}),
    ),
  );
  return pageTexts
    .flatMap(text => JSON.parse(text))
    .map(decodeDirectoryRow)
    .filter(row => row.sourceIndex === sourceIndex);
}

/** Downloads each source that is due. A source that is not due, or fails, keeps its cached rows. */
async function refreshDirectory(directoryId, {sources, maxAgeMs}, manifest) {
  async function refreshSource(source, sourceIndex) {
    const previous = manifest.sources?.[sourceIndex] ?? NEVER_FETCHED;
    if (Date.now() - previous.fetchedAt >= maxAgeMs) {
      try {
        const rows = await downloadRows(source, getMinRowCount(previous));
        return {
          rows: rows.map(row => ({...row, sourceIndex})),
          fetchedAt: Date.now(),
        };
      } catch (error) {
        logger.warn(`Directory ${directoryId}: ${error.message}`);
      }
    }
    return {
      rows: await readCachedRows(directoryId, manifest, sourceIndex),
      fetchedAt: previous.fetchedAt,
    };
  }

  const results = await Promise.all(sources.map(refreshSource));
  const {pageTexts, ...summary} = buildPages(results.flatMap(({rows}) => rows));
  const oldestFetchedAt = Math.min(...results.map(({fetchedAt}) => fetchedAt));
  return saveDirectory(directoryId, pageTexts, {
    ...summary,
    previousRevision: manifest.revision ?? null,
    sources: results.map(({rows, fetchedAt}) => ({
      rowCount: rows.length,
      fetchedAt,
    })),
    nextDownloadAt: Math.max(
      manifest.nextDownloadAt,
      oldestFetchedAt + maxAgeMs,
    ),
  });
}

async function waitForFirstDownload(directoryId, initialManifest) {
  let manifest = initialManifest;
  while (!manifest.rowCount && manifest.leaseEndsAt > Date.now()) {
    await sleep(POLL_INTERVAL_MS);
    manifest = await readManifest(directoryId);
  }
  return manifest;
}

/** Describes the cached `directory`, after refreshing it if it is due. */
export async function loadDirectory(directoryId, directory) {
  const {isClaimed, manifest} = await claimDownload(
    directoryId,
    directory.retryDelayMs,
  );
  const {revision, rowCount, pageCount, sources} = isClaimed
    ? await refreshDirectory(directoryId, directory, manifest)
    : await waitForFirstDownload(directoryId, manifest);
  if (!rowCount) {
    throw new ProviderError(
      `No source of directory ${directoryId} has answered yet`,
    );
  }
  const fetchedAt = Math.min(
    ...sources
      .filter(source => source.rowCount > 0)
      .map(source => source.fetchedAt),
  );
  return {revision, rowCount, pageCount, fetchedAt};
}
