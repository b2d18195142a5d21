import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildProductionPage} from '../../desktop/buildPage';
import {createFakeSecureStorage} from '../../dev/fakes/createFakeSecureStorage';
import {getPorts} from '../../dev/ports';
import {createLogin} from '../../dev/preview/createLogin';
import {loopbackAdapters} from '../../dev/preview/startPreviewHost';
import {startRemoteStation} from '../../dev/preview/startRemoteStation';
import {startLocalReflectors} from '../../dev/reflectors/startLocalReflectors';
import {launchDesktop} from '../helpers/e2e/launchDesktop';
import '../helpers/e2e/locatorMatchers';

const TARGET = {network: 'M17', targetId: 'M17-M17 Q', name: 'Quiet room'};
const NET = {
  name: 'Test Net',
  network: 'ASL',
  targetId: '1999',
  weekdays: [0, 3],
  localTime: '12:00',
  timeZone: 'UTC',
};
const ports = getPorts();

let pageFiles;
let reflectors;
let launchOptions;
let station;
let sentPacketTags;
let app;

/** The host's sockets, which also record the first four bytes of each datagram. */
const recordingSockets = {
  async openUdpSocket(options) {
    const socket = await loopbackAdapters.sockets.openUdpSocket(options);
    const send = (bytes, destination) => {
      sentPacketTags.push(Buffer.from(bytes).toString('latin1', 0, 4));
      socket.send(bytes, destination);
    };
    return {...socket, send};
  },
};

async function addSampleData({favorites, nets}) {
  await favorites.add({network: 'ASL', targetId: '1999', name: 'Valley Hub'});
  await favorites.add(TARGET);
  await nets.saveOwnNet(NET);
}

beforeAll(async () => {
  pageFiles = await buildProductionPage('dev/desktop.js');
  reflectors = await startLocalReflectors({portBase: ports.reflectors});
});

beforeEach(async () => {
  const login = await createLogin({ports, populate: addSampleData});
  station = await startRemoteStation({ports, target: TARGET});
  sentPacketTags = [];
  launchOptions = {
    port: ports.preview,
    pageFiles,
    dataDirectory: await mkdtemp(path.join(tmpdir(), 'overlink-desktop-')),
    adapters: {
      ...loopbackAdapters,
      sockets: recordingSockets,
      secureStorage: createFakeSecureStorage(),
    },
  };
  app = await launchDesktop(launchOptions);
  await app.typeInto('Email', login.email);
  await app.typeInto('Password', login.password);
  await app.pressKey('Enter');
  await app.waitForText('Quiet room');
});

afterEach(async () => {
  await Promise.all([app.closeWindow(), station.close()]);
  await rm(launchOptions.dataDirectory, {recursive: true, maxRetries: 5});
});

afterAll(() => reflectors.close());

async function holdSpaceToTalk() {
  await app.waitForText('Hold to talk');
  await app.page.keyboard.down('Space');
  await app.waitForText('0:01');
}

async function searchInTab(tabKey, text) {
  await app.pressKey(tabKey);
  await app.getByRole('searchbox').waitFor();
  await app.pressKey('/');
  await app.page.keyboard.type(text);
}

test('every job is done by keyboard alone, and the data is there after a restart', async () => {
  await searchInTab('Alt+2', 'M17-M17');
  await app.activateControl('radio', 'M17', 'Space');
  await app.activateControl('button', /^M17-M17 M17 Project/);
  await app.activateControl('radio', 'Q', 'Space');
  await app.activateControl('button', 'Connect');
  await holdSpaceToTalk();
  await app.page.keyboard.up('Space');
  expect((await station.waitForReception()).talker.callsign).toBe('N0CALL');

  await app.activateControl('button', 'Reorder favorites');
  await app.activateControl('button', 'Move Quiet room up');

  await app.pressKey('Alt+5');
  await app.activateControl('button', 'Add contact');
  await app.typeInto('Callsign', 'VK2XYZ');
  await app.activateControl('button', 'Save contact');
  await app.waitForButton(/^VK2XYZ/);

  await searchInTab('Alt+4', 'Test Net');
  await app.activateControl('button', 'Remind me of Test Net');
  await app.activateControl('button', 'Set reminder');
  await app.waitForButton(/^Reminder for Test Net/);

  await app.closeWindow();
  app = await launchDesktop({
    ...launchOptions,
    unreachablePort: ports.firestore,
  });
  await expect(
    app.getByRole('button', /Quiet room|Valley Hub/).getByText('Quiet room'),
  ).toAppear();
  await app.pressKey('Alt+5');
  await expect(app.getByText('VK2XYZ')).toAppear();
  await searchInTab('Alt+4', 'Test Net');
  await expect(app.getByRole('button', /^Reminder for Test Net/)).toAppear();
});

test('closing the window in mid-transmission unlinks from the reflector', async () => {
  await app.activateControl('button', /Quiet room/);
  await app.pressKey('Escape');
  await holdSpaceToTalk();

  await app.closeWindow();

  expect(sentPacketTags.at(-1)).toBe('DISC');
});
