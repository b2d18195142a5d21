import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import App from '../../src/App';

export function renderApp(services) {
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: {services},
    rootTag: document.getElementById('root'),
  });
}
