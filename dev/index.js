// The browser preview: the desktop adapters against the local servers.
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createDesktopPlatform} from '../desktop/browser/createDesktopPlatform';
import {renderApp} from '../desktop/browser/renderApp';
import {createLocalServices} from './createLocalServices';
import {FIREBASE_CONFIG, LOOPBACK_HOST} from './emulators/constants';
import {getPorts} from './ports';

/** Stands in for the system keyring, which test logins must stay out of. */
function createPreviewKeyring() {
  const storage = createAsyncStorage('preview-keyring');
  return {
    getSecret: key => storage.getItem(key),
    setSecret: (key, text) => storage.setItem(key, text),
    deleteSecret: key => storage.removeItem(key),
  };
}

async function startPreview() {
  const {port, search} = window.location;
  const ports = getPorts(
    Number(new URLSearchParams(search).get('portBase') ?? port),
  );
  const platform = await createDesktopPlatform({firebase: FIREBASE_CONFIG});
  renderApp(
    createLocalServices(
      {...platform, secureStorage: createPreviewKeyring()},
      {host: LOOPBACK_HOST, ports},
    ),
  );
}

startPreview();
