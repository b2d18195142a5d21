import {execFileSync} from 'node:child_process';
import {constants, existsSync, openSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import tty from 'node:tty';
import which from 'which';
import {readWavFile} from '../../../../dev/readWavFile';
import {
  getHeadlessArguments,
  writeWavFile,
} from '../../../helpers/radio/headlessCommand';
import {
  createTemporaryDirectory,
  startProgram,
  waitUntil,
} from '../../../helpers/radio/peerPrograms';
import {createTone, measureToneMs} from '../../../helpers/radio/signals';

const MODEM_PORT = 4570;
const FAX_ANSWER_TONE_HZ = 2100;

const files = createTemporaryDirectory();
const terminalPath = files.getPath('tty');
let modem;
let client;
let terminal;
let terminalText = '';

/** iaxmodem listens on every interface, so it gets a namespace with loopback only. */
async function startModem() {
  const configPath = files.getPath('modem');
  writeFileSync(
    configPath,
    [
      `device ${terminalPath}`,
      'owner root:root',
      'mode 660',
      `port ${MODEM_PORT}`,
      'refresh 0',
      'server 127.0.0.1',
      'peername example',
      'secret example',
      'codec ulaw',
      '',
    ].join('\n'),
  );
  modem = await startProgram('unshare', [
    ...['--net', 'sh', '-c', 'ip link set lo up && exec "$0" "$1"'],
    which.sync('iaxmodem'),
    path.relative('/etc/iaxmodem', configPath),
  ]);
  await waitUntil(() => existsSync(terminalPath));

  terminal = new tty.ReadStream(
    openSync(terminalPath, constants.O_RDWR | constants.O_NOCTTY),
  );
  execFileSync('stty', ['-F', terminalPath, 'raw', '-echo']);
  terminal.on('data', text => {
    terminalText += text;
  });
}

const sendModemCommand = command =>
  writeFileSync(terminalPath, `${command}\r`, {
    flag: constants.O_WRONLY | constants.O_NOCTTY,
  });

/** Repeats `command`, because the modem discards input while it starts. */
async function configureModem(command) {
  terminalText = '';
  const timer = setInterval(sendModemCommand, 300, command);
  await waitUntil(() => terminalText.includes('OK')).finally(() =>
    clearInterval(timer),
  );
}

function startClient() {
  writeWavFile(files.getPath('in.wav'), createTone(1000, 500));
  return startProgram('nsenter', [
    ...['--target', String(modem.pid), '--net', process.execPath],
    ...getHeadlessArguments({
      network: 'IAX',
      target: '1999',
      server: `127.0.0.1:${MODEM_PORT}`,
      callsign: 'N0CALL',
      username: 'example',
      password: 'example',
      'input-wav': files.getPath('in.wav'),
      'output-wav': files.getPath('out.wav'),
      'duration-sec': 6,
    }),
  ]);
}

beforeAll(async () => {
  await startModem();
  await configureModem('AT+FCLASS=1');
  await configureModem('AT+VCID=1');
  client = await startClient();
  await waitUntil(() => terminalText.includes('NAME'));
  sendModemCommand('ATA');
  await client.closed;
});

afterAll(async () => {
  terminal?.destroy();
  await Promise.all([client?.stop(), modem?.stop()]);
  files.remove();
});

test('iaxmodem reads the caller and the called node', () => {
  expect(terminalText).toContain('NAME=N0CALL');
  expect(terminalText).toContain('NDID=1999');
});

test('the call stays up through our transmission', async () => {
  expect(client.getOutput()).toContain('"TX"');
  expect(await client.closed).toBe(0);
});

test('we hear the answer tone', () => {
  expect(
    measureToneMs(readWavFile(files.getPath('out.wav')), FAX_ANSWER_TONE_HZ),
  ).toBeGreaterThan(500);
});
