import serviceConfig from '../../service-config.json';
import {createServices} from '../../src/services/createServices';
import {createDesktopPlatform} from './createDesktopPlatform';
import {renderApp} from './renderApp';

createDesktopPlatform(serviceConfig).then(platform =>
  renderApp(createServices(platform)),
);
