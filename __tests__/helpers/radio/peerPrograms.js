import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {chmodSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls in real time until `isDone()`, and throws after `timeoutMs`. */
export async function waitUntil(isDone, timeoutMs = 30000) {
  const deadline = Date.now() + timeoutMs;
  while (!isDone()) {
    if (Date.now() >= deadline) {
      throw new Error(`Not true after ${timeoutMs} ms: ${isDone}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Returns `{getPath, remove}` for a directory that other users can read. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'overlink-'));
  chmodSync(directory, 0o755);
  return {
    getPath: name => path.join(directory, name),
    remove: () => rmSync(directory, {recursive: true}),
  };
}

/** Rejects if `command` is not installed. */
export async function startProgram(command, args) {
  const child = spawn(command, args);
  const closed = new Promise(resolve => child.on('close', resolve));
  let output = '';
  child.stdout.on('data', text => {
    output += text;
  });
  child.stderr.resume();
  await once(child, 'spawn');

  return {
    pid: child.pid,
    /** Resolves to the exit code. */
    closed,
    getOutput: () => output,
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return closed;
    },
  };
}
