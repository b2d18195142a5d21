import {addSampleData} from '../seed/sampleData';

const ADIF_TEXT =
  '<CALL:4>W1AW<QSO_DATE:8>20260301<TIME_ON:4>1200<MODE:3>SSB<EOR><QSO_DATE:8>20260301<EOR>';

export async function tourLogbook({openSignedInDevice}) {
  const app = await openSignedInDevice({populate: addSampleData});
  await app.openTab('Logbook');
  await app.waitForText('Synced');
  await app.showScene('list');
  await app.pressButton(/awards earned/);
  await app.showScene('awards');
  await app.pressButton('Back');

  await app.pressButton('Add contact');
  await app.fillField('Callsign', 'VK2XYZ');
  await app.pressButton('Look up callsign');
  await app.waitForText(/^Found in/);
  await app.showScene('add-contact');
  await app.pressButton('Back');
  await app.showScene('discard');
  await app.pressButton('Discard');

  await app.pressButton('Logbook actions');
  await app.showScene('actions');
  await app.pressButton('Import ADIF file');
  await app.chooseFile('Choose file', ADIF_TEXT);
  await app.waitForButton('Done');
  await app.showScene('import-summary');
  await app.pressButton('Done');

  await app.pressButton('Logbook actions');
  await app.pressButton(/^Select contacts/);
  await app.getByRole('checkbox').click();
  await app.showScene('selection');
  await app.pressButton('Upload to QRZ');
  await app.chooseOption('70cm');
  await app.showScene('upload-band');
  await app.stallFunction('uploadContacts');
  await app.pressButton('Upload');
  await app.showScene('upload-progress');
}
