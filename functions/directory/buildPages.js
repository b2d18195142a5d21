import {createHash} from 'node:crypto';
import {encodeDirectoryRow} from '../schemas/index.js';

// Well under Firestore's 1 MiB document limit, and short enough for a phone to
// parse between two audio frames.
const MAX_PAGE_SIZE = 256 * 1024;
const REVISION_LENGTH = 16;

const collator = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
  ignorePunctuation: true,
});
const compareIds = (first, second) =>
  collator.compare(first.targetId, second.targetId);
const compareNames = (first, second) =>
  collator.compare(first.name, second.name);

function keepFirstOfEachId(rows) {
  const seenIds = new Set();
  return rows.filter(
    ({targetId}) => !seenIds.has(targetId) && seenIds.add(targetId),
  );
}

function packPages(rowTexts) {
  const pages = [];
  let pageSize = Infinity;
  for (const text of rowTexts) {
    const size = Buffer.byteLength(text) + 1;
    if (pageSize + size >= MAX_PAGE_SIZE) {
      pages.push([]);
      pageSize = 0;
    }
    pages.at(-1).push(text);
    pageSize += size;
  }
  return pages.map(texts => `[${texts.join(',')}]`);
}

/** Sorts `rows` by name into JSON pages. Equal lists get the same `revision`. */
export function buildPages(rows) {
  const rowTexts = keepFirstOfEachId(rows)
    .sort(compareIds)
    .map((row, idRank) => ({
      ...row,
      idRank,
      name: row.name || row.targetId,
      description: row.description || null,
      modules: row.modules || null,
    }))
    .sort(compareNames)
    .map(row => JSON.stringify(encodeDirectoryRow(row)));
  const pageTexts = packPages(rowTexts);
  const revision = createHash('sha256')
    .update(pageTexts.join(''))
    .digest('hex')
    .slice(0, REVISION_LENGTH);
  return {pageTexts, revision, rowCount: rowTexts.length};
}
