import {countRenders} from './countRenders';
import {advanceAppTime, findByRole, openTab, renderApp} from './renderApp';
import {getQuietTarget} from './startTestApp';

const FRAME_MS = 20;

async function addRowsAndConnect(app) {
  await app.favorites.add(getQuietTarget());
  await app.logbook.save({callsign: 'W1AW', qsoStart: Date.now(), mode: 'FM'});
  await app.servers.save({
    network: 'IAX',
    name: 'Home',
    host: 'node.example.org',
    port: 4569,
    username: 'user',
    secret: 'secret',
    node: '1999',
  });
  await app.deviceSettings.update({directoryNetworkId: 'IAX'});
  await app.nets.saveOwnNet({
    ...getQuietTarget(),
    weekdays: [5],
    localTime: '19:00',
    timeZone: 'UTC',
  });
  await app.connectTo();
}

/** Counts renders in `durationSec` of reception on the tab `tabName`, with every tab's list mounted. */
export async function countReceptionRenders(tabName, durationSec) {
  const app = await renderApp({prepare: addRowsAndConnect});
  for (const name of ['Directory', 'Nets', 'Logbook', 'Heard']) {
    await openTab(name);
  }
  await app.startReception({durationSec: durationSec + 3});
  await findByRole('button', /England, talking now$/);
  await openTab(tabName);
  await advanceAppTime(500);

  return countRenders(async () => {
    // Each step is its own act(), which would otherwise batch the renders.
    for (
      let elapsedMs = 0;
      elapsedMs < durationSec * 1000;
      elapsedMs += FRAME_MS
    ) {
      await advanceAppTime(FRAME_MS);
    }
  });
}
