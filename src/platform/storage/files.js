import * as fs from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import Share from 'react-native-share';

const DATA_DIRECTORY = `${fs.DocumentDirectoryPath}/data`;
// On Android, react-native-share can serve only files in the cache directory.
const SHARE_DIRECTORY = `${fs.CachesDirectoryPath}/share`;
const PICKED_FILE_NAME = 'picked-file';
const PICKED_FILE_PATH = `${fs.CachesDirectoryPath}/${PICKED_FILE_NAME}`;

const resolvePath = path => `${DATA_DIRECTORY}/${path}`;
const getParentDirectory = path => path.slice(0, path.lastIndexOf('/'));
const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');

/** Android's backups are turned off in its manifest. */
async function prepareWrite(path) {
  const absolutePath = resolvePath(path);
  await fs.mkdir(getParentDirectory(absolutePath), {
    NSURLIsExcludedFromBackupKey: true,
  });
  return absolutePath;
}

async function removeIfPresent(absolutePath) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Android rejects a read at the end of a file, and iOS reads everything for length 0. */
async function readRange(absolutePath, position, length) {
  const {size} = await fs.stat(absolutePath);
  const boundedLength = Math.min(length, size - position);
  if (boundedLength <= 0) {
    return new Uint8Array(0);
  }
  const base64 = await fs.read(absolutePath, boundedLength, position, 'base64');
  return new Uint8Array(Buffer.from(base64, 'base64'));
}

/** The copy outlives the call, because the receiving app can read it later. */
async function shareFile(path, {fileName, mimeType}) {
  // The path becomes a URL, in which characters such as # and % have a meaning.
  const copyPath = `${SHARE_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await removeIfPresent(SHARE_DIRECTORY);
  await fs.mkdir(SHARE_DIRECTORY);
  await fs.copyFile(resolvePath(path), copyPath);
  await Share.open({
    url: `file://${copyPath}`,
    type: mimeType,
    failOnCancel: false,
  });
}

async function copyPickedFile({uri, name}) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: PICKED_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Cannot copy picked file "${name}": ${copy.copyError}`);
  }
  // Each copy has a directory of its own; one fixed path keeps them from accumulating.
  const copyPath = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
  await removeIfPresent(PICKED_FILE_PATH);
  await fs.moveFile(copyPath, PICKED_FILE_PATH);
  const {size} = await fs.stat(PICKED_FILE_PATH);
  return {
    name,
    size,
    readBytes: (position, length) =>
      readRange(PICKED_FILE_PATH, position, length),
  };
}

async function pickFile() {
  try {
    const [file] = await pick({type: [types.allFiles]});
    return await copyPickedFile(file);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const files = {
  shareFile,
  pickFile,
  readText: path => fs.readFile(resolvePath(path), 'utf8'),
  readBytes: (path, position, length) =>
    readRange(resolvePath(path), position, length),
  remove: path => removeIfPresent(resolvePath(path)),
  writeText: async (path, text) =>
    fs.writeFile(await prepareWrite(path), text, 'utf8'),
  writeBytes: async (path, bytes) =>
    fs.writeFile(await prepareWrite(path), encodeBase64(bytes), 'base64'),
  appendBytes: async (path, bytes) =>
    fs.appendFile(await prepareWrite(path), encodeBase64(bytes), 'base64'),
  writeBytesAt: (path, bytes, position) =>
    fs.write(resolvePath(path), encodeBase64(bytes), position, 'base64'),

  async getSize(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath))
      ? (await fs.stat(absolutePath)).size
      : null;
  },

  async listDirectory(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath)) ? fs.readdir(absolutePath) : [];
  },
};
