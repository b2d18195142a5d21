import {HttpsError} from 'firebase-functions/https';
import {z} from 'zod';
import {loadDirectory} from '../directory/loadDirectory.js';
import {resolveNodeService} from '../providers/allStarDns.js';
import {DIRECTORIES} from '../providers/directories/index.js';
import {readPage} from '../repositories/directories.js';
import {documentIdSchema, nodeNumberSchema} from '../schemas/index.js';
import {defineCallable} from './defineCallable.js';

const directoryIdSchema = z.enum(Object.keys(DIRECTORIES));

/** The response includes the first page, unless the device already has this revision. */
export const getDirectory = defineCallable(
  {
    schema: z.object({
      directoryId: directoryIdSchema,
      knownRevision: documentIdSchema.nullish(),
    }),
    rateLimit: {name: 'directory', maxCallCount: 120, windowSec: 600},
    options: {memory: '512MiB'},
  },
  async ({directoryId, knownRevision}) => {
    const directory = DIRECTORIES[directoryId];
    const summary = await loadDirectory(directoryId, directory);
    const {revision} = summary;
    const pageText =
      revision === knownRevision
        ? null
        : await readPage({directoryId, revision, pageIndex: 0});
    return {
      ...summary,
      maxAgeMs: directory.maxAgeMs,
      credit: directory.credit,
      pageText,
    };
  },
);

export const getDirectoryPage = defineCallable(
  {
    schema: z.object({
      directoryId: directoryIdSchema,
      revision: documentIdSchema,
      pageIndex: z.int().min(0),
    }),
    rateLimit: {name: 'directoryPage', maxCallCount: 300, windowSec: 600},
  },
  async pageKey => {
    const pageText = await readPage(pageKey);
    if (pageText === null) {
      throw new HttpsError(
        'not-found',
        `Revision ${pageKey.revision} has no page ${pageKey.pageIndex}`,
      );
    }
    return pageText;
  },
);

export const resolveAllStarNode = defineCallable(
  {
    schema: z.object({node: nodeNumberSchema}),
    rateLimit: {name: 'allStarNode', maxCallCount: 60, windowSec: 60},
  },
  ({node}) => resolveNodeService(node),
);
