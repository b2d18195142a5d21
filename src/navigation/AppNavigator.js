import ThemedRoot from '../components/ThemedRoot';
import {useServices} from '../context/ServicesContext';
import {useAccount} from '../hooks/useAccount';
import {useObservable} from '../hooks/useObservable';
import CallsignScreen from '../screens/onboarding/CallsignScreen';
import FailureScreen from '../screens/startup/FailureScreen';
import LaunchScreen from '../screens/startup/LaunchScreen';
import {AccountStatus} from '../services/constants';
import {SIGNED_OUT_SCREENS} from './screenTables';
import SessionNavigator from './SessionNavigator';
import StackNavigator from './StackNavigator';

/** Chooses between onboarding and the signed-in app. */
const AppNavigator = () => {
  const {session} = useServices();
  const {status} = useAccount();
  const {services: sessionServices, error} = useObservable(session.state);

  if (status === AccountStatus.READY && sessionServices) {
    return <SessionNavigator sessionServices={sessionServices} />;
  }

  const renderContent = () => {
    if (status === AccountStatus.SIGNED_OUT) {
      return <StackNavigator screens={SIGNED_OUT_SCREENS} />;
    }
    if (status === AccountStatus.NEEDS_PROFILE) {
      return <CallsignScreen />;
    }
    return error ? <FailureScreen onRetry={session.retry} /> : <LaunchScreen />;
  };

  return <ThemedRoot>{renderContent()}</ThemedRoot>;
};

export default AppNavigator;
