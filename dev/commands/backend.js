// Runs the emulators and fake APIs until Ctrl-C, for repeated runs of
// `npx jest --runInBand --selectProjects emulator`.

import {startBackend} from '../emulators/startBackend';
import {getPorts} from '../ports';
import {exitWithError} from '../StartupError';

async function runBackend() {
  const ports = getPorts();
  const backend = await startBackend({ports});
  process.on('SIGINT', backend.stop).on('SIGTERM', backend.stop);
  console.log(
    `Backend ready on base port ${ports.base}. Log: ${backend.logPath}`,
  );
}

runBackend().catch(exitWithError);
