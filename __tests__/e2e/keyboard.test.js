import {installPreviewRig} from '../helpers/e2e/installPreviewRig';

const rig = installPreviewRig({sharesDevices: true});
let app;

const getFocusedButton = name =>
  app.getByRole('button', name).and(app.page.locator(':focus-visible'));

beforeAll(async () => {
  app = await rig.openSignedInDevice();
});

afterEach(async () => {
  for (const key of ['Space', 'F9', 'Enter']) {
    await app.page.keyboard.up(key);
  }
  await app.page.reload();
});

beforeEach(async () => {
  await app.connectTo({network: 'M17', targetId: 'M17-M17 Q'});
  await app.waitForText('Hold to talk');
});

test('losing window focus while Space is held unkeys', async () => {
  await app.page.keyboard.down('Space');
  await app.waitForText('until time-out');

  await app.page.evaluate("window.dispatchEvent(new Event('blur'))");

  await expect(app.getByText('Hold to talk')).toAppear();
});

test('Space types a space, and does not transmit, in a text field', async () => {
  await app.openTab('Nets');
  await app.searchFor('tech');

  await app.page.keyboard.down('Space');

  expect(await app.getByRole('searchbox').inputValue()).toBe('tech ');
  await expect(app.getByRole('group', 'N 0 C A L L, Connected')).toAppear();
});

test('a learned key transmits', async () => {
  await app.pressButton('Settings');
  await app.pressButton('Push-to-talk');
  await app.pressButton(/^Learn a key/);
  await app.page.keyboard.press('F9');
  await app.page.keyboard.press('Alt+1');
  await app.waitForText('Hold to talk');

  await app.page.keyboard.down('F9');

  await expect(app.getByText('until time-out')).toAppear();
});

test('Escape closes a sheet and focus returns to its control', async () => {
  await app.getByRole('button', /^Audio route/).press('Enter');
  await app.waitForButton('Close');

  await app.page.keyboard.press('Escape');

  await expect(getFocusedButton(/^Audio route/)).toAppear();
});

test('focus moves into a screen that opens, and returns when it closes', async () => {
  await app.getByRole('button', 'Map').press('Enter');
  await getFocusedButton('Back').waitFor();

  await app.page.keyboard.press('Enter');

  await expect(getFocusedButton('Map')).toAppear();
});

test('a repeating Enter toggles PTT once', async () => {
  await app.pressButton('Settings');
  await app.pressButton(/^Push-to-talk/);
  await app.getByRole('switch', /^Tap to talk/).click();
  await app.getByRole('button', 'Push to talk').focus();

  await app.page.keyboard.down('Enter');
  await app.page.keyboard.down('Enter');

  await expect(app.getByText('0:01')).toAppear();
});
