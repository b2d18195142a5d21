// `npm run screenshots [-- TOUR...]`

import {startBackend} from '../emulators/startBackend';
import {getPorts, PORT_RANGE_SIZE} from '../ports';
import {exitWithError} from '../StartupError';
import {saveScreenshots} from '../tours/saveScreenshots';

// The range after those of `npm run dev` and `npm test`.
const ports = getPorts(getPorts().base + 2 * PORT_RANGE_SIZE);

async function runScreenshots() {
  const backend = await startBackend({ports});
  process.on('SIGINT', () => backend.stop().then(() => process.exit(1)));
  try {
    await saveScreenshots({ports, tourNames: process.argv.slice(2)});
  } finally {
    await backend.stop();
  }
}

runScreenshots().catch(exitWithError);
