import {useConnectGate} from '../../../hooks/useConnectGate';
import {useSavedServers} from '../../../hooks/useSavedServers';

/** Describes what the user lacks for the network as a whole, or returns null. */
export function useNetworkGate(networkId) {
  const [firstServer] = useSavedServers(networkId);
  return useConnectGate({network: networkId, server: firstServer?.server});
}
