import AwardsScreen from '../screens/awards/AwardsScreen';
import AudioTestScreen from '../screens/connect/AudioTestScreen';
import EnterTargetScreen from '../screens/directory/EnterTargetScreen';
import TargetDetailsScreen from '../screens/directory/TargetDetailsScreen';
import FavoritesScreen from '../screens/favorites/FavoritesScreen';
import LookupScreen from '../screens/heard/LookupScreen';
import ContactFormScreen from '../screens/logbook/ContactFormScreen';
import MapScreen from '../screens/map/MapScreen';
import NetDetailsScreen from '../screens/nets/NetDetailsScreen';
import NetFormScreen from '../screens/nets/NetFormScreen';
import NetPickerScreen from '../screens/nets/NetPickerScreen';
import PlanFormScreen from '../screens/nets/PlanFormScreen';
import PlansScreen from '../screens/nets/PlansScreen';
import CreateAccountScreen from '../screens/onboarding/CreateAccountScreen';
import ResetPasswordScreen from '../screens/onboarding/ResetPasswordScreen';
import SignInScreen from '../screens/onboarding/SignInScreen';
import RecordingsScreen from '../screens/recordings/RecordingsScreen';
import BugReportScreen from '../screens/reports/BugReportScreen';
import ReportInboxScreen from '../screens/reports/ReportInboxScreen';
import ReportReplyScreen from '../screens/reports/ReportReplyScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import CodecScreen from '../screens/settings/CodecScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import NetworkLoginScreen from '../screens/settings/logins/NetworkLoginScreen';
import ProxyScreen from '../screens/settings/logins/ProxyScreen';
import QrzScreen from '../screens/settings/logins/QrzScreen';
import ServerFormScreen from '../screens/settings/logins/ServerFormScreen';
import PttSettingsScreen from '../screens/settings/ptt/PttSettingsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import StationScreen from '../screens/settings/StationScreen';
import {Route} from './constants';
import TabsScreen from './TabsScreen';

export const SIGNED_OUT_SCREENS = {
  [Route.SIGN_IN]: SignInScreen,
  [Route.CREATE_ACCOUNT]: CreateAccountScreen,
  [Route.RESET_PASSWORD]: ResetPasswordScreen,
};

export const SIGNED_IN_SCREENS = {
  [Route.TABS]: TabsScreen,
  [Route.AUDIO_TEST]: AudioTestScreen,
  [Route.ENTER_TARGET]: EnterTargetScreen,
  [Route.TARGET_DETAILS]: TargetDetailsScreen,
  [Route.FAVORITES]: FavoritesScreen,
  [Route.LOOKUP]: LookupScreen,
  [Route.MAP]: MapScreen,
  [Route.RECORDINGS]: RecordingsScreen,
  [Route.NET_DETAILS]: NetDetailsScreen,
  [Route.NET_FORM]: NetFormScreen,
  [Route.NET_PICKER]: NetPickerScreen,
  [Route.PLAN_FORM]: PlanFormScreen,
  [Route.PLANS]: PlansScreen,
  [Route.CONTACT_FORM]: ContactFormScreen,
  [Route.AWARDS]: AwardsScreen,
  [Route.SETTINGS]: SettingsScreen,
  [Route.STATION]: StationScreen,
  [Route.NETWORK_LOGIN]: NetworkLoginScreen,
  [Route.SERVER_FORM]: ServerFormScreen,
  [Route.PROXY]: ProxyScreen,
  [Route.PTT_SETTINGS]: PttSettingsScreen,
  [Route.CODEC]: CodecScreen,
  [Route.QRZ]: QrzScreen,
  [Route.ABOUT]: AboutScreen,
  [Route.BUG_REPORT]: BugReportScreen,
  [Route.REPORT_INBOX]: ReportInboxScreen,
  [Route.REPORT_REPLY]: ReportReplyScreen,
  [Route.CHANGE_PASSWORD]: ChangePasswordScreen,
  [Route.DELETE_ACCOUNT]: DeleteAccountScreen,
};
