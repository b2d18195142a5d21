import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import which from 'which';
import {assertPortsAvailable} from '../assertPortsAvailable';
import {StartupError} from '../StartupError';
import {FIREBASE_CONFIG} from './constants';
import {createEmulatorProject, EMULATOR_NAMES} from './createEmulatorProject';

// The first start downloads the Firestore emulator.
const START_TIMEOUT_MS = 600_000;
const READY_LINE = 'All emulators ready';
const FUNCTIONS_FAILURE_LINE = 'Failed to load function definition';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  NO_UPDATE_NOTIFIER: '1',
  // The optimizing compiler costs the Firestore emulator more CPU time than it saves.
  JDK_JAVA_OPTIONS: '-XX:TieredStopAtLevel=1',
  // Skips a version look-up that blocks for 10 s without a network.
  npm_config_offline: 'true',
};

function assertPrerequisites() {
  if (!which.sync('firebase', {nothrow: true})) {
    throw new StartupError(
      'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
  // macOS has a `java` command even without a Java runtime, so it is run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError(
      'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
}

function waitUntilReady(cliProcess, logPath) {
  let timer;
  return new Promise((resolve, reject) => {
    const rejectWith = cause =>
      reject(
        new StartupError(`The Firebase emulators ${cause}. See ${logPath}`),
      );
    timer = setTimeout(
      () => rejectWith('did not start in time'),
      START_TIMEOUT_MS,
    );
    cliProcess.once('close', () => rejectWith('exited during start-up'));
    for (const input of [cliProcess.stdout, cliProcess.stderr]) {
      readline.createInterface({input}).on('line', line => {
        fs.appendFileSync(logPath, `${line}\n`);
        if (line.includes(FUNCTIONS_FAILURE_LINE)) {
          rejectWith('could not load functions/');
        } else if (line.includes(READY_LINE)) {
          resolve();
        }
      });
    }
  }).finally(() => clearTimeout(timer));
}

/** Starts the Auth, Firestore and Functions emulators; the functions inherit `environment`. */
export async function startEmulators({host, ports, environment}) {
  assertPrerequisites();
  await assertPortsAvailable(
    [...EMULATOR_NAMES.map(name => ports[name]), ports.firestoreWebSocket],
    host,
  );

  const directory = createEmulatorProject({host, ports});
  const logPath = path.join(directory, 'emulators.log');
  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      FIREBASE_CONFIG.projectId,
    ],
    {
      cwd: directory,
      // The CLI finds other instances of a project through a file in TMPDIR.
      env: {
        ...process.env,
        ...CLI_ENVIRONMENT,
        ...environment,
        TMPDIR: directory,
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // A second signal makes the CLI exit without stopping Java, so Ctrl-C
      // must not reach it in addition to the signal sent below.
      detached: true,
    },
  );
  const closed = once(cliProcess, 'close');

  function interruptCli() {
    process.off('exit', interruptCli);
    if (!cliProcess.killed) {
      cliProcess.kill('SIGINT');
    }
    return closed;
  }
  process.on('exit', interruptCli);

  // Until the caller can call stop(), a signal takes the 'exit' path above.
  const exitProcess = () => process.exit(1);
  process.on('SIGINT', exitProcess).on('SIGTERM', exitProcess);
  try {
    await waitUntilReady(cliProcess, logPath);
  } catch (error) {
    await interruptCli();
    throw error;
  } finally {
    process.off('SIGINT', exitProcess).off('SIGTERM', exitProcess);
  }

  return {
    logPath,
    async stop() {
      await interruptCli();
      fs.rmSync(directory, {recursive: true, force: true});
    },
  };
}
