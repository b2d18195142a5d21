// The desktop page with all of its own adapters, against the local servers.
import {createDesktopPlatform} from '../desktop/browser/createDesktopPlatform';
import {renderApp} from '../desktop/browser/renderApp';
import {createLocalServices} from './createLocalServices';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from './emulators/constants';
import {getPorts} from './ports';

const ports = getPorts(Number(window.location.port));

createDesktopPlatform({firebase: FIREBASE_CONFIG}).then(platform =>
  renderApp(createLocalServices(platform, {host: LOOPBACK_HOST, ports})),
);
