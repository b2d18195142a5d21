import NetInfo from '@react-native-community/netinfo';
import {createObservable} from '../../utils/createObservable';

export function createConnectivity() {
  const connectivity = createObservable({
    isOnline: true,
    networkType: 'unknown',
  });
  // The reachability probe polls a Google server, and a node on the LAN needs no internet.
  NetInfo.configure({reachabilityShouldRun: () => false});

  // NetInfo also reports changes of detail, such as signal strength.
  NetInfo.addEventListener(({isConnected, type: networkType}) => {
    const isOnline = isConnected !== false;
    const previous = connectivity.getValue();
    if (
      isOnline !== previous.isOnline ||
      networkType !== previous.networkType
    ) {
      connectivity.setValue({isOnline, networkType});
    }
  });
  return connectivity;
}
