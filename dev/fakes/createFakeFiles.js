import {Buffer} from 'buffer';

/**
 * In-memory `platform.files`. `contents` maps each path to its Buffer, and
 * `sharedFiles` lists what was handed to the share sheet.
 */
export function createFakeFiles() {
  const contents = new Map();
  const sharedFiles = [];
  let pickedFile = null;

  function getContent(path) {
    if (!contents.has(path)) {
      throw new Error(`No such file: ${path}`);
    }
    return contents.get(path);
  }

  function writeAt(path, bytes, position) {
    const previous = contents.get(path) ?? Buffer.alloc(0);
    const content = Buffer.alloc(
      Math.max(previous.length, position + bytes.length),
    );
    content.set(previous);
    content.set(bytes, position);
    contents.set(path, content);
  }

  const copyRange = (bytes, position, length) =>
    new Uint8Array(bytes.subarray(position, position + length));
  const listPathsUnder = directory =>
    [...contents.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    contents,
    sharedFiles,
    readText: async path => getContent(path).toString('utf8'),
    readBytes: async (path, position, length) =>
      copyRange(getContent(path), position, length),
    getSize: async path => contents.get(path)?.length ?? null,
    async writeText(path, text) {
      contents.set(path, Buffer.from(text, 'utf8'));
    },
    async writeBytes(path, bytes) {
      contents.set(path, Buffer.from(bytes));
    },
    appendBytes: async (path, bytes) =>
      writeAt(path, bytes, contents.get(path)?.length ?? 0),
    writeBytesAt: async (path, bytes, position) =>
      writeAt(path, bytes, position),
    async listDirectory(directory) {
      const names = listPathsUnder(directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async remove(path) {
      [path, ...listPathsUnder(path)].forEach(removedPath =>
        contents.delete(removedPath),
      );
    },
    async shareFile(path, {fileName, mimeType}) {
      sharedFiles.push({fileName, mimeType, bytes: getContent(path)});
    },
    pickFile: async () => pickedFile,

    /** Sets what `pickFile` returns: `{name, bytes}`, or null for a cancelled picker. */
    setPickedFile(file) {
      pickedFile = file && {
        name: file.name,
        size: file.bytes.length,
        readBytes: async (position, length) =>
          copyRange(file.bytes, position, length),
      };
    },
  };
}
