import {readFile, rm} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {chromium} from 'playwright-core';
import {runDesktop} from '../../../desktop/runDesktop';
import {createPageDriver} from '../../../dev/preview/createPageDriver';
import {getAutomationArguments} from '../../../dev/preview/launchBrowser';
import {SPEECH_WAV_PATH} from '../../../dev/preview/startRemoteStation';

const MAX_TAB_COUNT = 80;
const POLL_INTERVAL_MS = 100;

async function waitForDebugPort(portFilePath) {
  const port = parseInt(
    await readFile(portFilePath, 'utf8').catch(() => ''),
    10,
  );
  return (
    port || delay(POLL_INTERVAL_MS).then(() => waitForDebugPort(portFilePath))
  );
}

/** Operates the page with key presses alone. */
function createKeyboardDriver({page, getByRole}) {
  async function tabTo(role, name) {
    const element = getByRole(role, name);
    await element.waitFor();
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
      if (await element.and(page.locator(':focus')).isVisible()) {
        return;
      }
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab does not reach the ${role} named ${name}`);
  }

  return {
    tabTo,
    pressKey: key => page.keyboard.press(key),

    async activateControl(role, name, key = 'Enter') {
      await tabTo(role, name);
      await page.keyboard.press(key);
    },

    async typeInto(name, text) {
      await tabTo('textbox', name);
      await page.keyboard.type(text);
    },
  };
}

/** Starts the desktop host and its window, headless. The other `options` are those of runDesktop. */
export async function launchDesktop({unreachablePort, ...options}) {
  const portFilePath = path.join(
    options.dataDirectory,
    'browser',
    'DevToolsActivePort',
  );
  await rm(portFilePath, {force: true});
  const exited = runDesktop({
    ...options,
    browserArguments: [
      '--headless',
      '--remote-debugging-port=0',
      ...getAutomationArguments({
        microphoneWavPath: SPEECH_WAV_PATH,
        unreachablePort,
      }),
    ],
  });
  const browser = await chromium.connectOverCDP(
    `http://127.0.0.1:${await waitForDebugPort(portFilePath)}`,
  );
  const [context] = browser.contexts();
  await context.grantPermissions(['microphone', 'notifications']);
  const page = context.pages()[0] ?? (await context.waitForEvent('page'));
  const driver = createPageDriver(page);

  return {
    ...driver,
    ...createKeyboardDriver(driver),

    /** Closes the window as a user does, and resolves once the host has stopped. */
    async closeWindow() {
      if (!page.isClosed()) {
        await page.close({runBeforeUnload: true});
      }
      await exited;
    },
  };
}
