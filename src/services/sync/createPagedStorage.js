import {splitIntoBatches} from '../../utils/splitIntoBatches';
import {listKeys} from '../storage/userStorage';
import {createShardedMap} from './createShardedMap';

const FORMAT_VERSION = 1;
// In UTF-16 code units: at most 96 KB of UTF-8, far below Android's 2 MB row limit.
const MAX_PAGE_LENGTH = 32_000;
const PAGES_PER_READ = 16;

/**
 * Stores records in key-value storage as pages of bounded size, so that an edit
 * rewrites one page. New records fill the last page, and a page that has grown
 * too large spills into a new one.
 */
export function createPagedStorage({storage, keyPrefix, scheduler}) {
  const idsByPageIndex = [];
  const pageIndexById = createShardedMap();

  function setPageIds(pageIndex, ids) {
    idsByPageIndex[pageIndex] = ids;
    ids.forEach(id => pageIndexById.set(id, pageIndex));
  }

  function parsePage(key, text) {
    const {version, records} = JSON.parse(text);
    if (version !== FORMAT_VERSION) {
      throw new Error(`${key} has unsupported format version ${version}`);
    }
    setPageIds(
      Number(key.slice(keyPrefix.length)),
      records.map(record => record.id),
    );
    return records;
  }

  function packRecords(records) {
    const createPage = () => ({ids: [], texts: [], length: 0});
    const pages = [createPage()];
    for (const record of records) {
      const text = JSON.stringify(record);
      let page = pages[pages.length - 1];
      if (page.length > 0 && page.length + text.length > MAX_PAGE_LENGTH) {
        page = createPage();
        pages.push(page);
      }
      page.ids.push(record.id);
      page.texts.push(text);
      page.length += text.length;
    }
    return pages;
  }

  /** Maps each page that `changedIds` touch to all the ids that belong on it. */
  function findChangedPages(changedIds) {
    const lastPageIndex = Math.max(idsByPageIndex.length - 1, 0);
    const changedPages = new Map();
    for (const id of new Set(changedIds)) {
      const pageIndex = pageIndexById.get(id) ?? lastPageIndex;
      if (!changedPages.has(pageIndex)) {
        changedPages.set(pageIndex, [...(idsByPageIndex[pageIndex] ?? [])]);
      }
      if (!pageIndexById.has(id)) {
        changedPages.get(pageIndex).push(id);
      }
    }
    return changedPages;
  }

  return {
    /** Calls `onRecords` with each page's records. */
    async readRecords(onRecords) {
      const keys = await listKeys(storage, keyPrefix);
      for (const batch of splitIntoBatches(keys, PAGES_PER_READ)) {
        const textsByKey = await storage.getMany(batch);
        for (const key of batch) {
          if (key !== keys[0] && scheduler.shouldYield()) {
            await scheduler.yieldThread({isPausable: false});
          }
          onRecords(parsePage(key, textsByKey[key]));
        }
      }
    },

    /** Writes the pages of `changedIds` in one atomic call. Calls must not overlap. */
    async writeRecords(changedIds, recordsById) {
      const changedPages = findChangedPages(changedIds);
      const pages = [];
      let nextPageIndex = Math.max(idsByPageIndex.length, 1);
      for (const [pageIndex, ids] of changedPages) {
        if (pages.length > 0 && scheduler.shouldYield()) {
          await scheduler.yieldThread({isPausable: false});
        }
        const records = ids.map(id => recordsById.get(id)).filter(Boolean);
        packRecords(records).forEach((page, index) =>
          pages.push({
            index: index === 0 ? pageIndex : nextPageIndex++,
            ids: page.ids,
            text: `{"version":${FORMAT_VERSION},"records":[${page.texts.join(',')}]}`,
          }),
        );
      }
      await storage.setMany(
        Object.fromEntries(
          pages.map(page => [keyPrefix + page.index, page.text]),
        ),
      );
      pages.forEach(page => setPageIds(page.index, page.ids));
    },
  };
}
