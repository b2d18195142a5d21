import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import App from '../App';

/**
 * Calls `createAppServices` once, when the app first shows. Android also runs
 * the bundle without a screen, to deliver a notification event.
 */
export function registerApp(createAppServices) {
  let services = null;
  AppRegistry.registerComponent(appName, () => {
    services ??= createAppServices();
    return () => <App services={services} />;
  });
}
