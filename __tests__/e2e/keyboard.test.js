import {installPreviewRig} from '../helpers/e2e/installPreviewRig';

const rig = installPreviewRig();
let app;

beforeEach(async () => {
  app = await rig.openSignedInDevice({login: app?.login});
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

  await expect(
    app
      .getByRole('button', /^Audio route/)
      .and(app.page.locator(':focus-visible')),
  ).toAppear();
});
