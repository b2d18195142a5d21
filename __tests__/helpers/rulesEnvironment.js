import {randomUUID} from 'node:crypto';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, serverTimestamp, setDoc, setLogLevel} from 'firebase/firestore';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from '../../dev/emulators/constants';
import {getPorts} from '../../dev/ports';

export const DENIED = {code: 'permission-denied'};
export const ENCRYPTED = {
  keyId: 'a1',
  nonce: 'bm9uY2U=',
  ciphertext: 'c2VjcmV0',
};
export const REPORT = {text: 'No audio', logAttached: false, createdAt: 1};

/** The Firestore clients `owner`, `otherUser` and `signedOutUser`. Each test has a new `ownerId`. */
export const users = {};

let environment;

const stampRecord = fields => ({
  version: 1,
  deleted: false,
  updatedAt: Date.now(),
  serverUpdatedAt: serverTimestamp(),
  ...fields,
});
export const getReference = (client, path) =>
  doc(client, `users/${users.ownerId}/${path}`);
export const writeRecord = (client, path, fields) =>
  setDoc(getReference(client, path), stampRecord(fields));
export const writeAsServer = (path, data) =>
  environment.withSecurityRulesDisabled(context =>
    setDoc(doc(context.firestore(), path), data),
  );

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: FIREBASE_CONFIG.projectId,
    firestore: {host: LOOPBACK_HOST, port: getPorts().firestore},
  });
  // A maintainer too reads other users' data only through Cloud Functions.
  users.otherUser = environment
    .authenticatedContext('other-user', {maintainer: true})
    .firestore();
  users.signedOutUser = environment.unauthenticatedContext().firestore();
});

beforeEach(() => {
  users.ownerId = randomUUID();
  users.owner = environment.authenticatedContext(users.ownerId).firestore();
});

afterAll(() => environment.cleanup());
