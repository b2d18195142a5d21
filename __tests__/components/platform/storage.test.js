import {pbkdf2Sync} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {createFileSystemModule} from './native/fileSystem';
import {startPhone} from './native/startPhone';

let phone;

beforeEach(() => {
  phone = startPhone();
});

describe('files', () => {
  const FILE_PATH = 'users/u1/recordings/a.wav';
  let rootDirectory;
  let nativeFileSystem;
  let files;

  beforeEach(async () => {
    rootDirectory = fs.mkdtempSync(path.join(tmpdir(), 'overlink-phone-'));
    nativeFileSystem = createFileSystemModule(rootDirectory);
    phone.reactNative.NativeModules.ReactNativeFs = nativeFileSystem;
    ({files} = require('../../../src/platform/storage/files'));
    await files.writeBytes(FILE_PATH, Uint8Array.of(1, 2, 3));
  });

  afterEach(() => fs.rmSync(rootDirectory, {recursive: true}));

  test('bytes can be appended and overwritten', async () => {
    await files.appendBytes(FILE_PATH, Uint8Array.of(255));
    await files.writeBytesAt(FILE_PATH, Uint8Array.of(9), 0);

    expect(await files.readBytes(FILE_PATH, 0, 100)).toEqual(
      Uint8Array.of(9, 2, 3, 255),
    );
  });

  test('a read at the end of a file is empty', async () => {
    expect(await files.readBytes(FILE_PATH, 3, 100)).toHaveLength(0);
  });

  test('text keeps characters outside ASCII', async () => {
    await files.writeText('directory/m17.json', 'Zürich 東京');

    expect(await files.readText('directory/m17.json')).toBe('Zürich 東京');
  });

  test('a file is listed and has a size', async () => {
    expect(await files.listDirectory('users/u1/recordings')).toEqual(['a.wav']);
    expect(await files.getSize(FILE_PATH)).toBe(3);
  });

  test('a removed directory counts as missing', async () => {
    await files.remove('users/u1');
    await files.remove('users/u1');

    expect(await files.listDirectory('users/u1')).toEqual([]);
    expect(await files.getSize(FILE_PATH)).toBeNull();
  });

  test('the directory of a recording is excluded from iOS backups', () => {
    expect(nativeFileSystem.mkdir).toHaveBeenCalledWith(
      expect.stringMatching(/recordings$/),
      {NSURLIsExcludedFromBackupKey: true},
    );
  });

  test('sharing twice hands over a cached copy whose name is safe in a URL', async () => {
    const options = {fileName: '9990# F/HB9XYZ.wav', mimeType: 'audio/wav'};
    await files.shareFile(FILE_PATH, options);
    await files.shareFile(FILE_PATH, options);

    const sharedPath = fileURLToPath(
      phone.native.RNShare.open.mock.lastCall[0].url,
    );
    expect(sharedPath).toBe(
      path.join(rootDirectory, 'caches/share/9990-F-HB9XYZ.wav'),
    );
    expect([...fs.readFileSync(sharedPath)]).toEqual([1, 2, 3]);
  });

  test('a picked file is read from its local copy', async () => {
    const copyPath = path.join(rootDirectory, 'caches/a b/picked-file');
    fs.mkdirSync(path.dirname(copyPath), {recursive: true});
    fs.writeFileSync(copyPath, Uint8Array.of(60, 233, 62));
    phone.native.RNDocumentPicker.pick.mockResolvedValue([
      {uri: 'content://documents/1', name: 'log.adi', type: 'text/plain'},
    ]);
    phone.native.RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: pathToFileURL(copyPath).href},
    ]);

    const file = await files.pickFile();

    expect(file).toMatchObject({name: 'log.adi', size: 3});
    expect(await file.readBytes(1, 10)).toEqual(Uint8Array.of(233, 62));
  });

  test('a cancelled picker gives null', async () => {
    phone.native.RNDocumentPicker.pick.mockRejectedValue({
      code: 'OPERATION_CANCELED',
    });

    expect(await files.pickFile()).toBeNull();
  });
});

describe('secure storage', () => {
  let secureStorage;

  beforeEach(async () => {
    ({secureStorage} = require('../../../src/platform/storage/secureStorage'));
    await secureStorage.setSecret('first', 'secret 1');
  });

  test('deleting one secret keeps the others', async () => {
    await secureStorage.setSecret('second', 'secret 2');

    await secureStorage.deleteSecret('first');

    expect(await secureStorage.getSecret('first')).toBeNull();
    expect(await secureStorage.getSecret('second')).toBe('secret 2');
  });

  test('a secret stays on the device and needs no unlocking', () => {
    expect(
      phone.native.RNKeychainManager.setGenericPasswordForOptions.mock
        .lastCall[0],
    ).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});

test('key derivation is PBKDF2-SHA256 of the UTF-8 password', async () => {
  const {
    keyDerivation,
  } = require('../../../src/platform/storage/keyDerivation');
  const salt = Uint8Array.of(0, 1, 2, 3, 4).subarray(1, 4);

  const key = await keyDerivation.deriveKey({
    password: 'pässwörd',
    salt,
    iterationCount: 10,
  });

  expect([...key]).toEqual([...pbkdf2Sync('pässwörd', salt, 10, 32, 'sha256')]);
});
