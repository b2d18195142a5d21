import {combineCleanups} from '../../utils/combineCleanups';
import {createObservable} from '../../utils/createObservable';
import {formatServerAddress} from '../../utils/serverAddress';
import {SecretName} from '../constants';
import {ProxyMode} from './constants';

// Full duplex on the phone's own speakers would feed the network back into itself.
const HEADSET_ROUTE_TYPES = ['bluetooth', 'wired'];

/** Derives the engine's settings once per change, since it reads them for every audio frame. */
export function createEngineSettings({
  platform,
  settings,
  deviceSettings,
  credentials,
}) {
  const {routes} = platform.audioSession;

  function isHeadsetActive() {
    const {available, currentId} = routes.getValue();
    return available.some(
      ({id, type}) => id === currentId && HEADSET_ROUTE_TYPES.includes(type),
    );
  }

  function getEchoLinkProxy({
    echoLinkProxyMode,
    echoLinkProxyHost,
    echoLinkProxyPort,
  }) {
    if (echoLinkProxyMode === ProxyMode.CUSTOM) {
      return {
        server: formatServerAddress({
          host: echoLinkProxyHost,
          port: echoLinkProxyPort,
        }),
        password: credentials.getSecret(SecretName.ECHOLINK_PROXY),
      };
    }
    return echoLinkProxyMode === ProxyMode.PUBLIC ? {isPublic: true} : null;
  }

  function deriveValues() {
    const syncedValues = settings.values.getValue();
    return {
      ...syncedValues,
      ...deviceSettings.values.getValue(),
      isFullDuplex: syncedValues.aslDuplex && isHeadsetActive(),
      echoLinkProxy: getEchoLinkProxy(syncedValues),
    };
  }

  const values = createObservable(deriveValues());
  const sources = [
    settings.values,
    deviceSettings.values,
    credentials.state,
    routes,
  ];

  return {
    values,
    close: combineCleanups(
      ...sources.map(source =>
        source.subscribe(() => values.setValue(deriveValues())),
      ),
    ),
  };
}
