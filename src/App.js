import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import ThemedRoot from './components/ThemedRoot';
import {ServicesProvider} from './context/ServicesContext';
import AppNavigator from './navigation/AppNavigator';
import FailureScreen from './screens/startup/FailureScreen';
import NotConfiguredScreen from './screens/startup/NotConfiguredScreen';

const renderFailure = onRetry => (
  <ThemedRoot>
    <FailureScreen onRetry={onRetry} />
  </ThemedRoot>
);

const App = ({services}) => {
  const handleError = error => {
    services.reportError(error);
    // The failure screen has no PTT and no Disconnect.
    services.session?.state.getValue().services?.radio.disconnect();
  };

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary onError={handleError} renderFallback={renderFailure}>
          {services.isConfigured ? (
            <ServicesProvider services={services}>
              <AppNavigator />
            </ServicesProvider>
          ) : (
            <ThemedRoot>
              <NotConfiguredScreen />
            </ThemedRoot>
          )}
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
