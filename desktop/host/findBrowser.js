import {existsSync} from 'node:fs';
import path from 'node:path';
import which from 'which';

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
];
const MACOS_APP_NAMES = ['Chromium', 'Google Chrome', 'Microsoft Edge'];
const WINDOWS_DIRECTORY_VARIABLES = [
  'PROGRAMFILES',
  'PROGRAMFILES(X86)',
  'LOCALAPPDATA',
];
const WINDOWS_EXECUTABLES = [
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];

function listUsualPaths() {
  const windowsDirectories = WINDOWS_DIRECTORY_VARIABLES.map(
    name => process.env[name],
  ).filter(Boolean);
  return [
    ...COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})),
    ...MACOS_APP_NAMES.map(
      name => `/Applications/${name}.app/Contents/MacOS/${name}`,
    ),
    ...windowsDirectories.flatMap(directory =>
      WINDOWS_EXECUTABLES.map(executable => path.join(directory, executable)),
    ),
  ];
}

/** Returns the path of Chromium, Chrome or Edge. OVERLINK_BROWSER overrides the search. */
export function findBrowser() {
  const {OVERLINK_BROWSER} = process.env;
  const candidates = OVERLINK_BROWSER
    ? [which.sync(OVERLINK_BROWSER, {nothrow: true})]
    : listUsualPaths();
  const browserPath = candidates.find(
    candidate => candidate && existsSync(candidate),
  );
  if (!browserPath) {
    throw new Error(
      'Chromium, Chrome or Edge was not found. Install one, or set OVERLINK_BROWSER to its path.',
    );
  }
  return browserPath;
}
