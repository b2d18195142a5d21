import fs from 'node:fs';
import path from 'node:path';

/** The native module under react-native-fs, on real files in `rootDirectory`. */
export function createFileSystemModule(rootDirectory) {
  return {
    getConstants: () => ({
      DocumentDirectoryPath: path.join(rootDirectory, 'documents'),
      CachesDirectoryPath: path.join(rootDirectory, 'caches'),
    }),
    exists: async filePath => fs.existsSync(filePath),
    mkdir: jest.fn(async directory =>
      fs.mkdirSync(directory, {recursive: true}),
    ),
    stat: async filePath => ({size: fs.statSync(filePath).size}),
    readDir: async directory => fs.readdirSync(directory).map(name => ({name})),
    readFile: async filePath => fs.readFileSync(filePath, 'base64'),
    writeFile: async (filePath, base64) =>
      fs.writeFileSync(filePath, base64, 'base64'),
    appendFile: async (filePath, base64) =>
      fs.appendFileSync(filePath, base64, 'base64'),
    unlink: async filePath => fs.rmSync(filePath, {recursive: true}),
    moveFile: async (from, to) => fs.renameSync(from, to),
    // iOS refuses to overwrite.
    copyFile: async (from, to) =>
      fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),

    async read(filePath, length, position) {
      const content = fs.readFileSync(filePath);
      if (position >= content.length) {
        throw new Error('Android cannot read at the end of a file');
      }
      return content.toString('base64', position, position + length);
    },

    async write(filePath, base64, position) {
      const content = fs.readFileSync(filePath);
      content.write(base64, position, 'base64');
      fs.writeFileSync(filePath, content);
    },
  };
}
