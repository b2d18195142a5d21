// Mocks of the app's own native modules, built from their Kotlin and Objective-C
// source, so that a wrong module, method, argument count or event fails a test.

import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../../..');
const SYNTAXES = {
  android: {
    directory: 'android/app/src/main/java',
    extension: '.kt',
    namePattern: /const val NAME = "(\w+)"/,
    methodPattern: /@ReactMethod.*\n\s*fun (\w+)\(([^)]*)\)/g,
    parameterPattern: /: (?!Promise)/g,
  },
  ios: {
    directory: 'ios/Overlink',
    extension: '.m',
    namePattern: /@implementation (\w+)/,
    methodPattern: /RCT_EXPORT_METHOD\((\w+)([^{]*)/g,
    parameterPattern: /:\((?!RCTPromise)/g,
  },
};

function readSources(os) {
  const directory = path.join(ROOT_DIRECTORY, SYNTAXES[os].directory);
  return fs
    .readdirSync(directory, {recursive: true})
    .filter(name => name.endsWith(SYNTAXES[os].extension))
    .map(name => fs.readFileSync(path.join(directory, name), 'utf8'));
}

/** `mock` records the calls and supplies the result. */
function createCheckedMethod({name, mock, parameterCount, returnsPromise}) {
  return (...args) => {
    if (args.length !== parameterCount) {
      throw new Error(
        `${name} takes ${parameterCount} arguments, not ${args.length}`,
      );
    }
    const result = mock(...args);
    return returnsPromise ? Promise.resolve(result) : result;
  };
}

export const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

/** Adds the modules to `nativeModules`, and returns their mocks by module and method name. */
export function installOwnModules(os, nativeModules) {
  const {namePattern, methodPattern, parameterPattern} = SYNTAXES[os];
  const mocks = {};
  for (const source of readSources(os).filter(text => namePattern.test(text))) {
    const [, moduleName] = namePattern.exec(source);
    mocks[moduleName] = {};
    nativeModules[moduleName] = source.includes(': RCTEventEmitter')
      ? createEmitterMethods()
      : {};
    for (const [, name, parameters] of source.matchAll(methodPattern)) {
      mocks[moduleName][name] = jest.fn();
      nativeModules[moduleName][name] = createCheckedMethod({
        name,
        mock: mocks[moduleName][name],
        parameterCount: parameters.match(parameterPattern)?.length ?? 0,
        returnsPromise: parameters.includes('Promise'),
      });
    }
  }
  return mocks;
}

export function assertOwnEventExists(os, eventName) {
  if (!readSources(os).some(source => source.includes(`"${eventName}"`))) {
    throw new Error(`No ${os} source emits ${eventName}`);
  }
}
