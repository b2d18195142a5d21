import {decodeDirectoryRow} from '../../utils/schemas';
import {createStoredValue} from '../storage/createStoredValue';
import {createDirectoryIndex} from './createDirectoryIndex';

const ROWS_PER_YIELD_CHECK = 200;

/**
 * One directory on the device: a file for each page, and a manifest that names
 * their revision. The data is public, so all users of the device share it.
 */
export function createDirectoryCache({platform, scheduler, directoryId}) {
  const {files, keyValueStorage} = platform;
  const rootPath = `directories/${directoryId}`;
  const storedManifest = createStoredValue(keyValueStorage, rootPath);
  const getPagePath = (revision, pageIndex) =>
    `${rootPath}/${revision}/${pageIndex}.json`;

  /** `getPageText(pageIndex)` supplies each page's JSON. */
  async function buildIndex({rowCount, pageCount}, getPageText) {
    const index = createDirectoryIndex(rowCount);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const encodedRows = JSON.parse(await getPageText(pageIndex));
      for (let rowIndex = 0; rowIndex < encodedRows.length; rowIndex++) {
        const row = decodeDirectoryRow(encodedRows[rowIndex]);
        row.network = directoryId;
        index.addRow(row);
        if (
          (rowIndex + 1) % ROWS_PER_YIELD_CHECK === 0 &&
          scheduler.shouldYield()
        ) {
          await scheduler.yieldThread();
        }
      }
    }
    await index.prepareSearch(scheduler);
    return index;
  }

  return {
    buildIndex,
    writeManifest: storedManifest.write,

    /** Resolves to null if nothing is cached. */
    async read() {
      const manifest = await storedManifest.read();
      const readPage = pageIndex =>
        files.readText(getPagePath(manifest.revision, pageIndex));
      return (
        manifest && {manifest, index: await buildIndex(manifest, readPage)}
      );
    },

    /** The previous revision stays readable until the new one is complete. */
    async write(manifest, pageTexts) {
      for (const [pageIndex, text] of pageTexts.entries()) {
        await files.writeText(getPagePath(manifest.revision, pageIndex), text);
      }
      await storedManifest.write(manifest);
      for (const revision of await files.listDirectory(rootPath)) {
        if (revision !== manifest.revision) {
          await files.remove(`${rootPath}/${revision}`);
        }
      }
    },
  };
}
