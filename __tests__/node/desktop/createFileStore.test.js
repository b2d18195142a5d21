import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createFileStore} from '../../../desktop/host/createFileStore';

let parentDirectory;
let files;

beforeEach(async () => {
  parentDirectory = await mkdtemp(path.join(tmpdir(), 'overlink-files-'));
  files = createFileStore(path.join(parentDirectory, 'data'));
});

afterEach(() => rm(parentDirectory, {recursive: true}));

test('writeBytesAt replaces bytes inside an appended file', async () => {
  await files.writeBytes('user/a.wav', Uint8Array.of(1, 2));
  await files.appendBytes('user/a.wav', Uint8Array.of(3, 4));

  await files.writeBytesAt('user/a.wav', Uint8Array.of(9), 1);

  expect([...(await files.readBytes('user/a.wav', 0, 100))]).toEqual([
    1, 9, 3, 4,
  ]);
});

test('getSize is null after the directory is removed', async () => {
  await files.writeText('user/list.json', '[]');

  await files.remove('user');

  expect(await files.getSize('user/list.json')).toBeNull();
});

test.each(Object.keys(createFileStore('unused')))(
  '%s refuses a path outside the data directory',
  async methodName => {
    await expect(files[methodName]('user/../../outside')).rejects.toMatchObject(
      {code: 'PATH_REFUSED'},
    );
  },
);

test('refuses an absolute path into a sibling with the same prefix', async () => {
  const siblingPath = path.join(parentDirectory, 'data-other', 'file');

  await expect(files.writeText(siblingPath, '')).rejects.toMatchObject({
    code: 'PATH_REFUSED',
  });
});
