import {useEffect, useMemo, useState} from 'react';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {Provider as StoreProvider} from 'react-redux';
import ThemedRoot from '../components/ThemedRoot';
import ToastProvider from '../components/ToastProvider';
import {ScreenReaderContext} from '../context/ScreenReaderContext';
import {ServicesProvider, useServices} from '../context/ServicesContext';
import {useObservable} from '../hooks/useObservable';
import {SIGNED_IN_SCREENS} from './screenTables';
import StackNavigator from './StackNavigator';

// The services cache, and report being offline, themselves.
const QUERY_OPTIONS = {networkMode: 'always', retry: false, gcTime: 0};

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS},
  });

const renderStackLayout = ({state, children}) => (
  <ToastProvider hasBackButton={state.index > 0}>{children}</ToastProvider>
);

const SessionNavigator = ({sessionServices}) => {
  const appServices = useServices();
  const services = useMemo(
    () => ({...appServices, ...sessionServices}),
    [appServices, sessionServices],
  );
  const {theme} = useObservable(services.settings.values);
  const isScreenReaderEnabled = useObservable(
    services.announcer.isScreenReaderEnabled,
  );
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ServicesProvider services={services}>
      <StoreProvider store={services.store}>
        <QueryClientProvider client={queryClient}>
          <ThemedRoot themeName={theme}>
            <ScreenReaderContext value={isScreenReaderEnabled}>
              <StackNavigator
                screens={SIGNED_IN_SCREENS}
                layout={renderStackLayout}
              />
            </ScreenReaderContext>
          </ThemedRoot>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesProvider>
  );
};

export default SessionNavigator;
