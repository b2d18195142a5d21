import {createAccountService} from './account/createAccountService';
import {createAnnouncer} from './device/createAnnouncer';
import {createPermissionService} from './device/createPermissionService';
import {observeKeyringAvailability} from './device/observeKeyringAvailability';
import {createDiagnosticLog} from './diagnostics/createDiagnosticLog';
import {createSessionManager} from './session/createSessionManager';
import {openSession} from './session/openSession';

/**
 * Builds the app's services on `platform`. `sessionOptions` reach each user's
 * services: `networkConfig` and `networkHosts` replace the networks' addresses.
 */
export function createServices(
  platform,
  {createAccount = createAccountService, ...sessionOptions} = {},
) {
  const diagnosticLog = createDiagnosticLog();

  function reportError(error) {
    diagnosticLog.record('error', error.message);
    platform.crashReporting.captureError(error);
  }

  if (!platform.firebase) {
    return {isConfigured: false, reportError};
  }

  const account = createAccount({platform, diagnosticLog});
  const announcer = createAnnouncer(platform.announcements);
  const permissions = createPermissionService(platform);
  const session = createSessionManager({
    account,
    reportError,
    openSession: userId =>
      openSession({
        platform,
        userId,
        account,
        announcer,
        permissions,
        diagnosticLog,
        reportError,
        ...sessionOptions,
      }),
  });
  account.start();

  return {
    isConfigured: true,
    reportError,
    account,
    announcer,
    permissions,
    session,
    isKeyringAvailable: observeKeyringAvailability(platform.secureStorage),
    appState: platform.appState,
    connectivity: platform.connectivity,
    desktopWindow: platform.desktopWindow,
    deviceInfo: platform.deviceInfo,
    location: platform.location,
    MapComponent: platform.MapComponent,
    onNotificationOpen: platform.notifications.onOpen,

    async close() {
      account.stop();
      permissions.close();
      await session.close();
    },
  };
}
