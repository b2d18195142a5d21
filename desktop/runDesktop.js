import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createFileStore} from './host/createFileStore';
import {findBrowser} from './host/findBrowser';
import {startHost} from './host/startHost';

const WINDOW_ARGUMENTS = [
  '--window-size=1200,820',
  '--no-first-run',
  '--no-default-browser-check',
  '--disable-background-mode',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--autoplay-policy=no-user-gesture-required',
  // Keep-alives and playback go on while the window is minimized.
  '--disable-background-timer-throttling',
  '--disable-renderer-backgrounding',
  // Chromium refuses to start as root with its sandbox on.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

/**
 * Opens `pageFiles` in an app window and resolves once that window has closed
 * and the host has stopped. `adapters` holds sockets, dns, http and secureStorage.
 */
export async function runDesktop({
  port,
  dataDirectory,
  pageFiles,
  adapters,
  browserArguments = [],
}) {
  const browserPath = findBrowser();
  const host = await startHost({
    port,
    getPageFile: fileName => pageFiles.get(fileName),
    adapters: {
      ...adapters,
      files: createFileStore(path.join(dataDirectory, 'files')),
    },
    // Other users of the PC can read the token in the browser's command line.
    maxWindowCount: 1,
  });
  const browser = spawn(
    browserPath,
    [
      `--app=${host.url}`,
      `--user-data-dir=${path.join(dataDirectory, 'browser')}`,
      ...WINDOW_ARGUMENTS,
      ...browserArguments,
    ],
    {stdio: 'ignore'},
  );
  // On macOS the browser outlives its last window.
  host.onLastWindowClosed(() => browser.kill());

  try {
    const [exitCode] = await once(browser, 'exit');
    if (exitCode) {
      throw new Error(
        `${browserPath} could not open a window (exit code ${exitCode}).`,
      );
    }
  } finally {
    await host.close();
  }
}
