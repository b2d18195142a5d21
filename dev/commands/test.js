// `npm test`. Arguments go to Jest.

import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import os from 'node:os';
import path from 'node:path';
import {startBackend} from '../emulators/startBackend';
import {getPorts, PORT_RANGE_SIZE} from '../ports';
import {exitWithError, StartupError} from '../StartupError';
import {needsBackend} from './testPhaseFilter';

const JEST_PATH = require.resolve('jest/bin/jest');
const FILTER_PATH = path.join(__dirname, 'testPhaseFilter.js');

const jestArguments = process.argv.slice(2);
// The range after that of `npm run dev`, so that both can run at once.
const ports = getPorts(getPorts().base + PORT_RANGE_SIZE);

function listTestPaths() {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [JEST_PATH, ...jestArguments, '--listTests'],
    {encoding: 'utf8'},
  );
  if (status !== 0) {
    throw new StartupError(stderr.trim());
  }
  return stdout.match(/[^\n"]+\.test\.js/g) ?? [];
}

/** Resolves to true if every test of `phase` passes. */
async function runJest(phase, phaseArguments) {
  const jestProcess = spawn(
    process.execPath,
    [JEST_PATH, ...phaseArguments, '--filter', FILTER_PATH],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        OVERLINK_PORT_BASE: String(ports.base),
        OVERLINK_TEST_PHASE: phase,
      },
    },
  );
  if (phase === 'standalone') {
    // These tests use fake clocks, so they yield to those that play audio in real time.
    os.setPriority(jestProcess.pid, os.constants.priority.PRIORITY_LOW);
  }
  const stopJest = () => jestProcess.kill();
  process.on('SIGINT', stopJest).on('SIGTERM', stopJest);
  const [exitCode] = await once(jestProcess, 'exit');
  if (jestProcess.killed) {
    throw new StartupError('The test run was interrupted.');
  }
  return exitCode === 0;
}

function runBackendTests() {
  // Jest refuses --runInBand together with --maxWorkers.
  const otherArguments = jestArguments.filter(
    argument => !argument.startsWith('--maxWorkers='),
  );
  return runJest('backend', [...otherArguments, '--runInBand']);
}

async function runTests() {
  const testPaths = listTestPaths();
  if (testPaths.length === 0) {
    throw new StartupError(`No test matches: ${jestArguments.join(' ')}`);
  }
  const backend = testPaths.some(needsBackend)
    ? await startBackend({ports})
    : null;
  const phases = [];
  if (backend) {
    phases.push(runBackendTests());
  }
  if (!testPaths.every(needsBackend)) {
    phases.push(runJest('standalone', jestArguments));
  }
  const results = await Promise.all(phases).finally(() => backend?.stop());
  process.exitCode = results.every(Boolean) ? 0 : 1;
}

runTests().catch(exitWithError);
