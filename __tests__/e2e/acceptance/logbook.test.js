import {readFile} from 'node:fs/promises';
import {getQrzKey} from '../../../dev/apis/qrzKeys';
import {installPreviewRig} from '../../helpers/e2e/installPreviewRig';

const ADIF_TEXT = `<EOH>
<CALL:5>G0XYZ<QSO_DATE:8>20260301<TIME_ON:4>1200<MODE:2>FM<EOR>
<CALL:6>VK2XYZ<QSO_DATE:8>20260301<TIME_ON:4>1210<MODE:2>FM<EOR>
<QSO_DATE:8>20260301<TIME_ON:4>1220<MODE:2>FM<EOR>
<CALL:5>G0XYZ<QSO_DATE:8>20260301<TIME_ON:4>1201<MODE:2>FM<EOR>
<CALL:6>DL0XYZ<QSO_DATE:8>20260301<TIME_ON:4>1230<MODE:2>FM<EOR>`;

const rig = installPreviewRig();
let app;

beforeEach(async () => {
  app = await rig.openSignedInDevice();
  await app.openTab('Logbook');
});

async function addContact() {
  await app.pressButton('Add contact');
  await app.fillField('Callsign', 'W0XYZ');
  await app.pressButton('Save contact');
  await app.waitForButton(/^W0XYZ/);
}

async function uploadWithKey(key) {
  await app.pressButton('Logbook actions');
  await app.pressButton(/^Upload new contacts/);
  await app.pressButton('Add QRZ key');
  await app.fillField('API key', key);
  await app.pressButton('Save');
  await app.pressButton('Logbook actions');
  await app.pressButton(/^Select contacts/);
  await app.getByRole('checkbox').click();
  await app.pressButton('Upload to QRZ');
  await app.chooseOption('2m');
  await app.pressButton('Upload');
  await app.waitForText(/^\d.* uploaded/);
  await app.pressButton('Close');
}

test('acceptance check 6: five records give 3 imported, 1 skipped, 1 duplicate', async () => {
  await app.pressButton('Import ADIF file');

  await app.chooseFile('Choose file', ADIF_TEXT);

  await expect(app.getByText('3 imported, 1 skipped, 1 duplicate')).toAppear();
});

test('acceptance check 7: a contact added offline is pending, then synced', async () => {
  await app.setOffline(true);
  await addContact();
  await expect(app.getByText('Pending')).toAppear();

  await app.setOffline(false);

  await expect(app.getByText('Synced')).toAppear();
});

test('acceptance check 8: a contact is uploaded with a good key', async () => {
  await addContact();

  await uploadWithKey(getQrzKey('N0CALL'));

  await expect(app.getByText('Uploaded to QRZ')).toAppear();
});

test('acceptance check 8: a bad key fails with the provider’s message', async () => {
  await addContact();

  await uploadWithKey('0000-0000-0000-0000');

  await expect(app.getByText(/^Upload failed: invalid api key/)).toAppear();
});

test('acceptance check 10: the first contact earns a badge, which is announced', async () => {
  await addContact();

  await expect(
    app.getByRole('log').getByText(/earned: First contact/),
  ).toAppear();
  await app.pressButton(/awards earned/);
  await expect(
    app.getByRole('group', 'First contact badge, earned'),
  ).toAppear();
});

test('the exported file holds the contact', async () => {
  await addContact();
  await app.pressButton('Logbook actions');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export ADIF file'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(
    '<CALL:5>W0XYZ',
  );
});

test('a deleted account can no longer sign in', async () => {
  await app.pressButton('Settings');
  await app.pressButton('Delete account');
  await app.fillField('Password', app.login.password);
  await app.pressButton('Delete my account');

  await app.signIn(app.login);

  await expect(
    app.getByText(/^The email or password is wrong|has been deleted/),
  ).toAppear();
});
