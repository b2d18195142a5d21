import {randomUUID} from 'node:crypto';
import {setLogLevel} from 'firebase/firestore';
import {setLogLevel as setLiteLogLevel} from 'firebase/firestore/lite';
import {openAdminClients} from '../../dev/emulators/openAdminClients';
import {getPorts} from '../../dev/ports';
import {
  nodeKeyDerivation,
  startNodeClient,
} from '../../dev/seed/startNodeClient';
import {createFunctionCaller} from '../../src/services/firebase/createFunctionCaller';

export const PASSWORD = 'account-password-1';
export const ports = getPorts();
export const admin = openAdminClients({ports});

const runningClients = new Set();
// Every test signs in, and the real iteration count would dominate its time.
const fastKeyDerivation = {
  deriveKey: options =>
    nodeKeyDerivation.deriveKey({...options, iterationCount: 1}),
};

// The SDK logs every denied write, and these tests cause them on purpose.
setLogLevel('silent');
setLiteLogLevel('silent');
afterEach(() => Promise.all([...runningClients].map(client => client.stop())));
afterAll(() => admin.close());

/** A signed-out device, which is stopped after the test. */
export async function startClient(options) {
  const nodeClient = await startNodeClient({
    ports,
    keyDerivation: fastKeyDerivation,
    ...options,
  });
  const client = {
    ...nodeClient,
    callFunction: createFunctionCaller(nodeClient.platform),
    stop: () => runningClients.delete(client) && nodeClient.stop(),
  };
  runningClients.add(client);
  return client;
}

async function openSession(client, login) {
  const userId = client.account.state.getValue().user.id;
  return {...client, ...(await client.openUserServices()), login, userId};
}

/** A device with a new account and its user services. */
export async function startNewUser(options) {
  const client = await startClient(options);
  const login = {email: `${randomUUID()}@example.org`, password: PASSWORD};
  await client.account.createAccount(login);
  return openSession(client, login);
}

/** A device that signs in with `login`, and its user services. */
export async function startSignedInDevice(login, options) {
  const client = await startClient(options);
  await client.account.signIn(login);
  return openSession(client, login);
}

/** Every document under users/{userId}, by path. */
export async function readUserDocuments(userId) {
  const userReference = admin.firestore.doc(`users/${userId}`);
  const queries = await Promise.all(
    (await userReference.listCollections()).map(collection => collection.get()),
  );
  const snapshots = [
    await userReference.get(),
    ...queries.flatMap(({docs}) => docs),
  ];
  return Object.fromEntries(
    snapshots
      .filter(({exists}) => exists)
      .map(snapshot => [snapshot.ref.path, snapshot.data()]),
  );
}
