import {addCredentials} from '../seed/sampleData';

const SCREEN_ROWS = {
  station: /^N0CALL/,
  login: /^BrandMeister/,
  ptt: 'Push-to-talk',
  qrz: /^QRZ Logbook/,
  about: 'About and credits',
  password: 'Change password',
  delete: 'Delete account',
};
const SHEET_ROWS = {
  timeout: /^Transmit time-out/,
  theme: /^Theme/,
  shortcuts: 'Keyboard shortcuts',
};

export async function tourSettings({openSignedInDevice}) {
  const app = await openSignedInDevice({populate: addCredentials});

  async function showRows(rows, closeButtonName) {
    for (const [sceneName, rowName] of Object.entries(rows)) {
      await app.pressButton(rowName);
      await app.showScene(sceneName);
      await app.pressButton(closeButtonName);
    }
  }

  await app.pressButton('Settings');
  await app.waitForButton('AllStarLink, Ready');
  await app.showScene('list');
  await showRows(SCREEN_ROWS, 'Back');
  await showRows(SHEET_ROWS, 'Close');

  await app.pressButton(/^IAX Direct/);
  await app.showScene('servers');
  await showRows({server: /^Home node/}, 'Back');
  await app.pressButton('Back');
  await app.pressButton(/^EchoLink/);
  await showRows({proxy: /^Proxy/}, 'Back');
  await app.pressButton('Back');
  await app.pressButton(/^Voice codec/);
  await app.chooseOption(/^AMBE server/);
  await app.showScene('codec');
}

export async function tourReports({openSignedInDevice}) {
  const app = await openSignedInDevice({isMaintainer: true});
  await app.pressButton('Settings');
  await app.pressButton('Report a bug');
  await app.pressButton('Read the log first');
  await app.showScene('log');
  await app.pressButton('Close');
  await app.fillField(
    'What went wrong?',
    'My headset’s microphone sounds quiet on M17.',
  );
  await app.getByRole('switch').click();
  await app.pressButton('Send report');
  await app.waitForText('Open');
  await app.pressButton('Back');

  await app.pressButton('Reports inbox');
  await app.waitForButton(/sounds quiet/);
  await app.showScene('inbox');
  await app.pressButton(/sounds quiet/);
  await app.fillField(
    'Reply',
    'Raise the microphone gain under Audio and gain.',
  );
  await app.showScene('reply');
  await app.pressButton('Send reply');
  await app.waitForText('Newest first');
  await app.pressButton('Back');
  await app.pressButton('Report a bug, 1 reply');
  await app.showScene('answered');
}
