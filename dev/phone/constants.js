import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const REACT_NATIVE_CLI_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
