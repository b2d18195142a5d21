import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';

/** Call directly after createFirebaseClients. Returns `firebaseClients`. */
export function connectEmulators(firebaseClients, {host, ports}) {
  const {auth, firestore, functions} = firebaseClients;
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return firebaseClients;
}
