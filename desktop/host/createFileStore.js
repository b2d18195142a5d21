import fs from 'node:fs/promises';
import path from 'node:path';
import {CodedError} from '../../src/utils/CodedError';

async function runWithFileHandle(filePath, flags, operation) {
  const handle = await fs.open(filePath, flags);
  try {
    return await operation(handle);
  } finally {
    await handle.close();
  }
}

const returnIfMissing = value => error => {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return value;
};

/** File access confined to `dataDirectory`; every path is relative to it. */
export function createFileStore(dataDirectory) {
  const rootPrefix = path.resolve(dataDirectory) + path.sep;

  function resolvePath(relativePath) {
    const filePath = path.resolve(dataDirectory, relativePath);
    if (!filePath.startsWith(rootPrefix)) {
      throw new CodedError(
        'PATH_REFUSED',
        `Path "${relativePath}" is outside the data directory`,
      );
    }
    return filePath;
  }

  async function prepareWrite(relativePath) {
    const filePath = resolvePath(relativePath);
    await fs.mkdir(path.dirname(filePath), {recursive: true, mode: 0o700});
    return filePath;
  }

  const writeFile = async (relativePath, content) =>
    fs.writeFile(await prepareWrite(relativePath), content);

  return {
    writeText: writeFile,
    writeBytes: writeFile,

    readText: async relativePath =>
      fs.readFile(resolvePath(relativePath), 'utf8'),

    appendBytes: async (relativePath, bytes) =>
      fs.appendFile(await prepareWrite(relativePath), bytes),

    async writeBytesAt(relativePath, bytes, position) {
      await runWithFileHandle(resolvePath(relativePath), 'r+', handle =>
        handle.write(bytes, 0, bytes.length, position),
      );
    },

    async readBytes(relativePath, position, length) {
      const {buffer, bytesRead} = await runWithFileHandle(
        resolvePath(relativePath),
        'r',
        handle => handle.read(Buffer.alloc(length), 0, length, position),
      );
      return buffer.subarray(0, bytesRead);
    },

    getSize: async relativePath =>
      fs
        .stat(resolvePath(relativePath))
        .then(stats => stats.size, returnIfMissing(null)),

    listDirectory: async relativePath =>
      fs.readdir(resolvePath(relativePath)).catch(returnIfMissing([])),

    remove: async relativePath =>
      fs.rm(resolvePath(relativePath), {recursive: true, force: true}),
  };
}
