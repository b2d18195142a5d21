import {pbkdf2, randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import {createAccountService} from '../../src/services/account/createAccountService';
import {createUserServices} from '../../src/services/createUserServices';
import {createDiagnosticLog} from '../../src/services/diagnostics/createDiagnosticLog';
import {createFirebaseClients} from '../../src/services/firebase/createFirebaseClients';
import {createScheduler} from '../../src/utils/createScheduler';
import {createLocalNetworkHosts} from '../createLocalNetworkHosts';
import {connectEmulators} from '../emulators/connectEmulators';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from '../emulators/constants';
import {createFakeDataPlatform} from '../fakes/createFakeDataPlatform';

const KEY_LENGTH = 32;

export const nodeKeyDerivation = {
  deriveKey: ({password, salt, iterationCount}) =>
    promisify(pbkdf2)(password, salt, iterationCount, KEY_LENGTH, 'sha256'),
};

/** The app's data services in Node, against the emulators. `device` is what survives a restart. */
export async function startNodeClient({
  ports,
  host = LOOPBACK_HOST,
  device = createFakeDataPlatform(),
  keyDerivation = nodeKeyDerivation,
}) {
  const firebase = connectEmulators(
    createFirebaseClients(FIREBASE_CONFIG, inMemoryPersistence, randomUUID()),
    {host, ports},
  );
  const platform = {...device, firebase, keyDerivation};
  const diagnosticLog = createDiagnosticLog();
  const account = createAccountService({platform, diagnosticLog});
  let userServices = null;
  await account.start();

  return {
    platform,
    account,
    diagnosticLog,

    async openUserServices(options) {
      userServices = createUserServices({
        platform,
        account,
        diagnosticLog,
        scheduler: createScheduler(),
        userId: account.state.getValue().user.id,
        networkHosts: createLocalNetworkHosts({host, ports}),
        ...options,
      });
      await userServices.open();
      return userServices;
    },

    async stop() {
      await userServices?.close();
      account.stop();
      await platform.notifications.replaceScheduled([]);
      await terminate(firebase.firestore);
      await deleteApp(firebase.app);
    },
  };
}
