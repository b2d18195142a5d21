const READ_CHUNK_LENGTH = 4 * 1024 * 1024;

function pickFile() {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        size: file.size,
        readBytes: async (position, length) =>
          new Uint8Array(
            await file.slice(position, position + length).arrayBuffer(),
          ),
      });
    };
    input.click();
  });
}

export function createFiles(host) {
  /** On the PC, sharing saves a copy through the browser's download. */
  async function shareFile(path, {fileName, mimeType}) {
    const size = await host.getSize(path);
    if (size === null) {
      throw new Error(`File "${path}" does not exist`);
    }
    const chunks = [];
    for (let position = 0; position < size; position += READ_CHUNK_LENGTH) {
      chunks.push(await host.readBytes(path, position, READ_CHUNK_LENGTH));
    }
    const href = URL.createObjectURL(new Blob(chunks, {type: mimeType}));
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    URL.revokeObjectURL(href);
  }

  return {
    writeText: host.writeText,
    readText: host.readText,
    writeBytes: host.writeBytes,
    appendBytes: host.appendBytes,
    writeBytesAt: host.writeBytesAt,
    // The copy starts at offset 0, so that callers can view it as 16-bit samples.
    readBytes: async (path, position, length) =>
      new Uint8Array(await host.readBytes(path, position, length)),
    getSize: host.getSize,
    listDirectory: host.listDirectory,
    remove: host.remove,
    shareFile,
    pickFile,
  };
}
