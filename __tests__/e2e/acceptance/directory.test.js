import moment from 'moment';
import {installPreviewRig} from '../../helpers/e2e/installPreviewRig';

const RECORD_NOTIFICATIONS_SCRIPT = `{
  window.shownTitles = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      shownTitles.push(title);
    }
  };
}`;

const FAVORITE_NAME_PATTERN = /Alpha|Bravo|Charlie/;

const rig = installPreviewRig();

async function getFavoriteNames(app) {
  const tiles = app.getAllByRole('button', FAVORITE_NAME_PATTERN);
  await tiles.nth(2).waitFor();
  return tiles.getByText(FAVORITE_NAME_PATTERN).allTextContents();
}

async function addFavorites({favorites}) {
  for (const [index, name] of ['Alpha', 'Bravo', 'Charlie'].entries()) {
    await favorites.add({network: 'ASL', targetId: `200${index}`, name});
  }
}

test('acceptance check 3: the cached DMR directory shows offline with its age', async () => {
  const app = await rig.openSignedInDevice();
  await app.openDirectory('DMR_BM');
  await app.waitForText('Worldwide');

  // The page and its files come from the host, so only the servers are cut off.
  await app.page.route(
    url => url.origin !== new URL(app.page.url()).origin,
    route => route.abort(),
  );
  await app.page.addInitScript(
    "Object.defineProperty(navigator, 'onLine', {value: false})",
  );
  await app.page.reload();
  await app.openDirectory('DMR_BM');

  await expect(
    app.getByText('You’re offline. Showing the saved list.'),
  ).toAppear();
  await expect(app.getByText('Worldwide')).toAppear();
  await expect(app.getByText(/^Last updated /)).toAppear();
});

test('acceptance check 4: a favorite dragged to the top stays there after a restart and on a second device', async () => {
  const app = await rig.openSignedInDevice({populate: addFavorites});
  const secondApp = await rig.openSignedInDevice({login: app.login});
  await app.pressButton('Reorder favorites');

  await app.page.getByTestId('dragHandle').nth(2).hover();
  await app.page.mouse.down();
  await app.page.mouse.move(40, 100, {steps: 10});
  await app.page.mouse.up();
  await secondApp
    .getByRole('button', FAVORITE_NAME_PATTERN)
    .getByText('Charlie')
    .waitFor();
  await app.page.reload();

  expect(await getFavoriteNames(app)).toEqual(['Charlie', 'Alpha', 'Bravo']);
  expect(await getFavoriteNames(secondApp)).toEqual([
    'Charlie',
    'Alpha',
    'Bravo',
  ]);
});

test('acceptance check 9: a reminder fires 10 minutes before a net that starts in 20', async () => {
  const start = moment.utc().add(20, 'minutes').startOf('minute');
  const net = {
    name: 'Test Net',
    network: 'M17',
    targetId: 'M17-M17 Q',
    weekdays: [start.day()],
    localTime: start.format('HH:mm'),
    timeZone: 'UTC',
  };
  const app = await rig.openSignedInDevice({
    populate: ({nets}) => nets.saveOwnNet(net),
  });
  await app.page.addInitScript(RECORD_NOTIFICATIONS_SCRIPT);
  await app.page.clock.install();
  await app.page.reload();
  await app.openTab('Nets');
  await app.searchFor('Test Net');
  await app.pressButton('Remind me of Test Net');
  await app.chooseOption('10 min');
  await app.pressButton('Set reminder');
  await app.waitForButton('Reminder for Test Net, 10 min before');

  await app.page.clock.pauseAt(start.clone().subtract(602, 'seconds').toDate());
  expect(await app.page.evaluate('shownTitles')).toEqual([]);

  await app.page.clock.runFor(3000);
  expect(await app.page.evaluate('shownTitles')).toEqual([
    expect.stringContaining('Test Net'),
  ]);
});

test('a long list stays virtualized while another screen covers it', async () => {
  const app = await rig.openSignedInDevice();
  await app.openDirectory('ASL');
  await app.pressButton(/^1999/);

  await app.setOffline(true);
  await app.page
    .getByText(/Showing the saved list/)
    .waitFor({state: 'attached'});

  expect(await app.page.getByLabel(/to favorites$/).count()).toBeLessThan(50);
});
