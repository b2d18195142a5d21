import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from './constants';

/** Admin SDK clients of the emulators. The SDK takes their addresses only from the environment. */
export function openAdminClients({ports, host = LOOPBACK_HOST}) {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  });
  const app = initializeApp(
    {projectId: FIREBASE_CONFIG.projectId},
    randomUUID(),
  );
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
