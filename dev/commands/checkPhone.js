// `npm run check:phone`: the steps of a phone build that need no Android SDK or Xcode.

import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {dependencies} from '../../package.json';
import projectConfig from '../../react-native.config';
import {
  BUILD_DIRECTORY,
  REACT_NATIVE_CLI_PATH,
  ROOT_DIRECTORY,
} from '../phone/constants';
import {TEST_LOGINS} from '../seed/logins';
import {exitWithError, StartupError} from '../StartupError';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'phone');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|desktop|bench|build|__tests__|node_modules\/react-native-web)\//;

function runProgram(program, args) {
  const {status, stdout, stderr, error} = spawnSync(program, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw (
      error ??
      new Error(`${[program, ...args].join(' ')} failed:\n${stdout}${stderr}`)
    );
  }
  return stdout;
}

const runReactNative = (...args) =>
  runProgram(process.execPath, [REACT_NATIVE_CLI_PATH, ...args]);

function assertEmpty(problem, items) {
  if (items.length > 0) {
    throw new StartupError(`${problem}: ${items.join(', ')}`);
  }
}

function checkAutolinking(platform, config) {
  if (!config.project[platform]) {
    throw new StartupError(`React Native finds no ${platform} project`);
  }
  const nativeLibraries = Object.keys(dependencies).filter(
    name =>
      fs.existsSync(path.join(MODULES_DIRECTORY, name, 'android')) &&
      projectConfig.dependencies[name]?.platforms[platform] !== null,
  );
  assertEmpty(
    `Libraries not linked on ${platform}`,
    nativeLibraries.filter(
      name => !config.dependencies[name]?.platforms[platform],
    ),
  );
  console.log(`${platform}: ${nativeLibraries.length} native libraries link`);
}

function checkCodegen(platform) {
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  );
  console.log(`${platform}: codegen succeeds`);
}

function checkReleaseContents(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  assertEmpty(
    `Development modules in ${bundlePath}`,
    sources
      .map(source => path.relative(ROOT_DIRECTORY, source))
      .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
  );
  const bundle = fs.readFileSync(bundlePath, 'utf8');
  assertEmpty(
    `Test logins in ${bundlePath}`,
    Object.values(TEST_LOGINS)
      .flatMap(({email, password}) => [email, password])
      .filter(text => bundle.includes(text)),
  );
}

function checkReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's default leaves one of two cores idle.
    `--max-workers=${os.availableParallelism()}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  checkReleaseContents(bundlePath);
  console.log(`${platform}: the release bundle holds no development code`);

  runProgram(HERMESC_PATH, [
    '-w',
    '-O',
    // As in both release builds, this keeps debug information out of the bytecode.
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const sizeMb = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}

try {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const config = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    checkAutolinking(platform, config);
    checkCodegen(platform);
    checkReleaseBundle(platform);
  }
} catch (error) {
  exitWithError(error);
}
