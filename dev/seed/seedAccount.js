import {createFirestoreRemote} from '../../src/services/sync/createFirestoreRemote';
import {LOOPBACK_HOST} from '../emulators/constants';
import {openAdminClients} from '../emulators/openAdminClients';
import {waitUntilSynced} from '../waitForValue';
import {startNodeClient} from './startNodeClient';

async function grantMaintainerRole(userId, emulators) {
  const admin = openAdminClients(emulators);
  await admin.auth.setCustomUserClaims(userId, {maintainer: true});
  await admin.close();
}

/**
 * The emulator can corrupt a listen stream, after which the SDK waits 60 s.
 * A new account's collections are empty, so seeding needs no listener.
 */
function createRemoteWithoutListeners(firebase, userId) {
  return {
    ...createFirestoreRemote({firebase, userId}),
    watchLatestCursor(name, onCursor) {
      const timer = setTimeout(() => onCursor(null), 0);
      return () => clearTimeout(timer);
    },
  };
}

/**
 * Creates an account through the app's own services, and resolves to its user
 * id. Without `profile` the account stops at onboarding.
 */
export async function seedAccount({
  ports,
  host = LOOPBACK_HOST,
  email,
  password,
  profile,
  isMaintainer = false,
  populate,
}) {
  const client = await startNodeClient({ports, host});
  try {
    await client.account.createAccount({email, password});
    client.account.stop();
    const userId = client.account.state.getValue().user.id;
    if (profile) {
      await client.account.saveProfile(profile);
    }
    if (isMaintainer) {
      await grantMaintainerRole(userId, {ports, host});
    }
    if (populate) {
      const services = await client.openUserServices({
        remote: createRemoteWithoutListeners(client.platform.firebase, userId),
      });
      await populate(services, {ports, host, profile});
      await waitUntilSynced(services.sync);
    }
    return userId;
  } finally {
    await client.stop();
  }
}
