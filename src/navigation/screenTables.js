import {Route} from './constants';

// Each screen's module loads when the screen first opens.

export const SIGNED_OUT_SCREENS = {
  [Route.SIGN_IN]: () => require('../screens/onboarding/SignInScreen').default,
  [Route.CREATE_ACCOUNT]: () =>
    require('../screens/onboarding/CreateAccountScreen').default,
  [Route.RESET_PASSWORD]: () =>
    require('../screens/onboarding/ResetPasswordScreen').default,
};

export const SIGNED_IN_SCREENS = {
  [Route.TABS]: () => require('./TabsScreen').default,
  [Route.AUDIO_TEST]: () =>
    require('../screens/connect/AudioTestScreen').default,
  [Route.ENTER_TARGET]: () =>
    require('../screens/directory/EnterTargetScreen').default,
  [Route.TARGET_DETAILS]: () =>
    require('../screens/directory/TargetDetailsScreen').default,
  [Route.FAVORITES]: () =>
    require('../screens/favorites/FavoritesScreen').default,
  [Route.LOOKUP]: () => require('../screens/heard/LookupScreen').default,
  [Route.MAP]: () => require('../screens/map/MapScreen').default,
  [Route.RECORDINGS]: () =>
    require('../screens/recordings/RecordingsScreen').default,
  [Route.NET_DETAILS]: () =>
    require('../screens/nets/NetDetailsScreen').default,
  [Route.NET_FORM]: () => require('../screens/nets/NetFormScreen').default,
  [Route.NET_PICKER]: () => require('../screens/nets/NetPickerScreen').default,
  [Route.PLAN_FORM]: () => require('../screens/nets/PlanFormScreen').default,
  [Route.PLANS]: () => require('../screens/nets/PlansScreen').default,
  [Route.CONTACT_FORM]: () =>
    require('../screens/logbook/ContactFormScreen').default,
  [Route.AWARDS]: () => require('../screens/awards/AwardsScreen').default,
  [Route.SETTINGS]: () => require('../screens/settings/SettingsScreen').default,
  [Route.STATION]: () => require('../screens/settings/StationScreen').default,
  [Route.NETWORK_LOGIN]: () =>
    require('../screens/settings/logins/NetworkLoginScreen').default,
  [Route.SERVER_FORM]: () =>
    require('../screens/settings/logins/ServerFormScreen').default,
  [Route.PROXY]: () =>
    require('../screens/settings/logins/ProxyScreen').default,
  [Route.PTT_SETTINGS]: () =>
    require('../screens/settings/ptt/PttSettingsScreen').default,
  [Route.CODEC]: () => require('../screens/settings/CodecScreen').default,
  [Route.QRZ]: () => require('../screens/settings/logins/QrzScreen').default,
  [Route.ABOUT]: () => require('../screens/settings/AboutScreen').default,
  [Route.BUG_REPORT]: () =>
    require('../screens/reports/BugReportScreen').default,
  [Route.REPORT_INBOX]: () =>
    require('../screens/reports/ReportInboxScreen').default,
  [Route.REPORT_REPLY]: () =>
    require('../screens/reports/ReportReplyScreen').default,
  [Route.CHANGE_PASSWORD]: () =>
    require('../screens/settings/ChangePasswordScreen').default,
  [Route.DELETE_ACCOUNT]: () =>
    require('../screens/settings/DeleteAccountScreen').default,
};
