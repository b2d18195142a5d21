import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import firebaseJson from '../../firebase.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

/**
 * The Firebase CLI reads ports only from firebase.json and writes its logs
 * beside that file, so each instance gets a temporary project directory that
 * refers to the real rules and functions. Returns that directory.
 */
export function createEmulatorProject({host, ports}) {
  const directory = fs.realpathSync(
    fs.mkdtempSync(path.join(os.tmpdir(), 'overlink-')),
  );
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map(name => [name, {host, port: ports[name]}]),
  );
  emulators.firestore.websocketPort = ports.firestoreWebSocket;
  const functionsDirectory = path.join(
    ROOT_DIRECTORY,
    firebaseJson.functions.source,
  );
  const config = {
    firestore: {rules: path.join(ROOT_DIRECTORY, firebaseJson.firestore.rules)},
    functions: {
      ...firebaseJson.functions,
      source: path.relative(directory, functionsDirectory),
    },
    emulators: {...emulators, ui: {enabled: false}},
  };
  fs.writeFileSync(
    path.join(directory, 'firebase.json'),
    JSON.stringify(config),
  );
  return directory;
}
