import {firestore} from './admin.js';

// Longer than a download and its fallback.
const LEASE_DURATION_MS = 70_000;

const getManifestReference = directoryId =>
  firestore.collection('directories').doc(directoryId);
const getPages = directoryId =>
  getManifestReference(directoryId).collection('pages');
const getPageId = (revision, pageIndex) => `${revision}-${pageIndex}`;
const isDue = manifest => Date.now() >= (manifest?.nextDownloadAt ?? 0);

export async function readManifest(directoryId) {
  return (await getManifestReference(directoryId).get()).data();
}

/** Resolves to null if the page does not exist. */
export async function readPage({directoryId, revision, pageIndex}) {
  return (
    (await getPages(directoryId).doc(getPageId(revision, pageIndex)).get()).get(
      'text',
    ) ?? null
  );
}

/** When a download is due, one caller claims it, and the next is at least `retryDelayMs` later. */
export async function claimDownload(directoryId, retryDelayMs) {
  const currentManifest = await readManifest(directoryId);
  if (!isDue(currentManifest)) {
    return {isClaimed: false, manifest: currentManifest};
  }
  return firestore.runTransaction(async transaction => {
    const reference = getManifestReference(directoryId);
    const stored = (await transaction.get(reference)).data();
    if (!isDue(stored)) {
      return {isClaimed: false, manifest: stored};
    }
    const now = Date.now();
    const manifest = {
      ...stored,
      nextDownloadAt: now + retryDelayMs,
      leaseEndsAt: now + LEASE_DURATION_MS,
    };
    transaction.set(reference, manifest);
    return {isClaimed: true, manifest};
  });
}

/** Keeps the pages of `previousRevision` for devices that are still downloading them. */
export async function saveDirectory(
  directoryId,
  pageTexts,
  {previousRevision, ...fields},
) {
  const manifest = {...fields, pageCount: pageTexts.length};
  const pages = getPages(directoryId);
  await Promise.all(
    pageTexts.map((text, pageIndex) =>
      pages.doc(getPageId(manifest.revision, pageIndex)).set({text}),
    ),
  );
  await getManifestReference(directoryId).set(manifest);
  const isObsolete = page =>
    ![manifest.revision, previousRevision].includes(page.id.split('-')[0]);
  await Promise.all(
    (await pages.listDocuments()).filter(isObsolete).map(page => page.delete()),
  );
  return manifest;
}
