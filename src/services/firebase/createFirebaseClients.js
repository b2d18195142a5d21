import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFirestore as getFirestoreLite} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';

/**
 * Returns null if `config` is not filled in. `appName` tells apart several sets
 * of clients in one process.
 */
export function createFirebaseClients(config, authPersistence, appName) {
  if (!config.apiKey || !config.projectId) {
    return null;
  }
  const app = initializeApp(config, appName);
  return {
    app,
    auth: initializeAuth(app, {persistence: authPersistence}),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions: getFunctions(app),
  };
}
