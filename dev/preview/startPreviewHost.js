import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createFileStore} from '../../desktop/host/createFileStore';
import {nodeDns, nodeHttp, nodeSockets} from '../../desktop/host/nodeSockets';
import {startHost} from '../../desktop/host/startHost';
import {restrictToLocalServers} from '../restrictToLocalServers';

export const PREVIEW_ENTRY_POINT = 'dev/index.js';

export const loopbackAdapters = restrictToLocalServers({
  sockets: nodeSockets,
  dns: nodeDns,
  http: nodeHttp,
});

/** The desktop host with a temporary data directory and loopback-only sockets. */
export async function startPreviewHost({port, getPageFile}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'overlink-preview-'));
  const host = await startHost({
    port,
    getPageFile,
    adapters: {...loopbackAdapters, files: createFileStore(dataDirectory)},
    maxWindowCount: Infinity,
  });

  return {
    url: host.url,
    async close() {
      await host.close();
      await rm(dataDirectory, {recursive: true, force: true, maxRetries: 3});
    },
  };
}
