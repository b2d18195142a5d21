import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectLiteEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';

/** Call directly after createFirebaseClients. Returns `firebaseClients`. */
export function connectEmulators(firebaseClients, {host, ports}) {
  const {auth, firestore, firestoreLite, functions} = firebaseClients;
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectLiteEmulator(firestoreLite, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return firebaseClients;
}
