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
    const userId = client.account.state.getValue().user.id;
    if (profile) {
      await client.account.saveProfile(profile);
    }
    if (isMaintainer) {
      await grantMaintainerRole(userId, {ports, host});
    }
    if (populate) {
      const services = await client.openUserServices();
      await populate(services, {ports, host, profile});
      await waitUntilSynced(services.sync);
    }
    return userId;
  } finally {
    await client.stop();
  }
}
