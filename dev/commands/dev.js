// `npm run dev`

import {createPageBuilder} from '../../desktop/buildPage';
import {assertPortsAvailable} from '../assertPortsAvailable';
import {LOOPBACK_HOST} from '../emulators/constants';
import {getPorts} from '../ports';
import {
  PREVIEW_ENTRY_POINT,
  startPreviewHost,
} from '../preview/startPreviewHost';
import {runLocalServers} from '../runLocalServers';
import {exitWithError} from '../StartupError';

const ports = getPorts();

async function startPreview() {
  await assertPortsAvailable([ports.preview]);
  const builder = await createPageBuilder({
    entryPoint: PREVIEW_ENTRY_POINT,
    isProduction: false,
  });
  let pageFiles = await builder.build();

  const previewHost = await startPreviewHost({
    port: ports.preview,
    async getPageFile(fileName) {
      // Reloading the page picks up source changes.
      if (fileName === 'index.html') {
        pageFiles = await builder.build();
      }
      return pageFiles.get(fileName);
    },
  });
  return {instructions: `Open ${previewHost.url}`, close: previewHost.close};
}

runLocalServers({host: LOOPBACK_HOST, ports, startClient: startPreview}).catch(
  exitWithError,
);
