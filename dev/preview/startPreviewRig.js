import {buildProductionPage} from '../../desktop/buildPage';
import {startLocalReflectors} from '../reflectors/startLocalReflectors';
import {createLogin} from './createLogin';
import {createPageDriver} from './createPageDriver';
import {launchBrowser} from './launchBrowser';
import {PREVIEW_ENTRY_POINT, startPreviewHost} from './startPreviewHost';
import {SPEECH_WAV_PATH, startRemoteStation} from './startRemoteStation';

const DEFAULT_CONTEXT_OPTIONS = {
  viewport: {width: 390, height: 844},
  permissions: ['microphone', 'notifications'],
};

/** Reflectors and a headless browser, for scripts that drive the preview against running emulators. */
export async function startPreviewRig({ports}) {
  const pageFiles = await buildProductionPage(PREVIEW_ENTRY_POINT);
  const reflectors = await startLocalReflectors({portBase: ports.reflectors});
  const browser = await launchBrowser({microphoneWavPath: SPEECH_WAV_PATH});
  const openResources = [];
  const pageErrors = [];

  async function trackResource(opening) {
    const resource = await opening;
    openResources.push(resource);
    return resource;
  }

  /** Opens the app with storage and files of its own, like a separate phone. */
  async function openDevice(contextOptions) {
    const host = await trackResource(
      startPreviewHost({
        port: 0,
        getPageFile: fileName => pageFiles.get(fileName),
      }),
    );
    const context = await trackResource(
      browser.newContext({...DEFAULT_CONTEXT_OPTIONS, ...contextOptions}),
    );
    const page = await context.newPage();
    page.on('pageerror', error => pageErrors.push(error));
    await page.goto(`${host.url}?portBase=${ports.base}`);
    return createPageDriver(page);
  }

  return {
    openDevice,

    /** Signs in with `login`, or as a new user made with the options of seedAccount. */
    async openSignedInDevice({
      login: existingLogin,
      contextOptions,
      prepareDevice,
      ...accountOptions
    } = {}) {
      const [login, device] = await Promise.all([
        existingLogin ?? createLogin({ports, ...accountOptions}),
        openDevice(contextOptions),
      ]);
      await prepareDevice?.(device);
      await device.signIn(login);
      await device.waitForText('Not connected');
      return {...device, login};
    },

    addRemoteStation: options =>
      trackResource(startRemoteStation({ports, ...options})),

    /** Closes every device and station, and throws the first uncaught error of any page. */
    async closeDevices() {
      for (const resource of openResources.splice(0).reverse()) {
        await resource.close();
      }
      const [pageError] = pageErrors.splice(0);
      if (pageError) {
        throw pageError;
      }
    },

    close: () => Promise.all([browser.close(), reflectors.close()]),
  };
}
