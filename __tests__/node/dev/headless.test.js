import {writeFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {parseHeadlessOptions} from '../../../dev/headless/parseHeadlessOptions';
import {readInputWav} from '../../../dev/headless/readInputWav';
import {readWavFile} from '../../../dev/readWavFile';
import {
  LOCAL_PASSWORD,
  PORT_OFFSETS,
  getLocalNetworkConfig,
} from '../../../dev/reflectors/localServers';
import {
  formatArguments,
  getHeadlessArguments,
  parseReports,
  writeWavFile,
} from '../../helpers/radio/headlessCommand';
import {
  createTemporaryDirectory,
  startProgram,
  waitUntil,
} from '../../helpers/radio/peerPrograms';
import {createTone, measureToneMs} from '../../helpers/radio/signals';
import {startReflectorsOnFreePorts} from '../../helpers/radio/startReflectorsOnFreePorts';

describe('command', () => {
  let directory;
  let reflectors;

  beforeAll(async () => {
    directory = createTemporaryDirectory();
    reflectors = await startReflectorsOnFreePorts();
  });

  afterAll(async () => {
    await reflectors.close();
    directory.remove();
  });

  const callEchoNode = options =>
    startProgram(
      process.execPath,
      getHeadlessArguments({
        network: 'ASL',
        target: '1998',
        server: `127.0.0.1:${reflectors.portBase + PORT_OFFSETS.allStar}`,
        'auth-url': getLocalNetworkConfig(reflectors).allStarAuthUrl,
        callsign: 'N0CALL',
        password: LOCAL_PASSWORD,
        'duration-sec': 40,
        ...options,
      }),
    );

  test('transmits the input file and records the answer', async () => {
    const [inputPath, outputPath] = ['in.wav', 'out.wav'].map(
      directory.getPath,
    );
    writeWavFile(inputPath, createTone(1000, 500));

    const client = await callEchoNode({
      'input-wav': inputPath,
      'output-wav': outputPath,
    });
    await waitUntil(() => /"RX"[^]*"CONNECTED"/.test(client.getOutput()));

    expect(await client.stop('SIGINT')).toBe(0);
    expect(
      parseReports(client.getOutput())
        .map(({state}) => state)
        .join(' '),
    ).toBe('CONNECTING CONNECTED TX CONNECTED RX CONNECTED DISCONNECTING IDLE');
    expect(measureToneMs(readWavFile(outputPath), 1000)).toBeGreaterThanOrEqual(
      500,
    );
  });

  test('exits non-zero on ERROR', async () => {
    const client = await callEchoNode({password: 'wrong'});

    expect(await client.closed).toBe(1);
    expect(parseReports(client.getOutput()).pop()).toMatchObject({
      state: 'ERROR',
      error: {code: 'LOGIN_REFUSED'},
    });
  });
});

test.each([
  [{network: 'CB'}, '--network must be one of ASL, '],
  [{target: '91'}, '--target must be like "M17-M17 C", got "91"'],
  [{server: undefined}, '--server is required'],
  [{'duration-sec': 'soon'}, '--duration-sec must be above 0'],
  [{network: 'ASL', target: '1999'}, '--auth-url is required'],
  [
    {server: undefined, 'directory-server': '127.0.0.1'},
    '--server is required',
  ],
  [{callsign: 'N0CALLXYZ-ABCD'}, '--callsign must be a callsign'],
  [{'auth-url': 'localhost:80'}, '--auth-url must be an HTTP or HTTPS URL'],
  [{'local-address': 'here'}, '--local-address must be an IPv4 address'],
  [{'input-wav': 'a.wav'}, '--input-wav needs --callsign'],
  [
    {callsign: 'N0CALL', 'input-wav': 'a.wav', 'output-wav': './a.wav'},
    '--output-wav would overwrite --input-wav',
  ],
  [{username: 'u'.repeat(81)}, '--username must be at most 80 characters'],
])('rejects the options %j', (options, message) => {
  const args = formatArguments({
    network: 'M17',
    target: 'M17-ABC C',
    server: '127.0.0.1',
    'duration-sec': 1,
    ...options,
  });

  expect(() => parseHeadlessOptions(args)).toThrow(message);
});

test('does not print the rest of an unquoted password', () => {
  expect(() => parseHeadlessOptions(['--password', 'my', 'secret'])).toThrow(
    /^An argument has no option; quote values that have spaces$/,
  );
});

describe('input file', () => {
  const directory = createTemporaryDirectory();
  afterAll(directory.remove);

  function createWavBytes(sampleRate, bitDepth, samples) {
    const file = new WaveFile();
    file.fromScratch(1, sampleRate, bitDepth, samples);
    return file.toBuffer();
  }

  test.each([
    ['text', Buffer.from('hello'), 'must be a WAV file with linear PCM'],
    [
      'µ-law',
      createWavBytes(8000, '8m', [1, 2]),
      'must be a WAV file with linear PCM',
    ],
    ['48 kHz', createWavBytes(48000, '16', [1, 2]), 'must be 8000 Hz mono'],
    ['empty', createWavBytes(8000, '16', []), 'must last above 0'],
  ])('is refused if it is %s', (name, bytes, message) => {
    const filePath = directory.getPath(`${name}.wav`);
    writeFileSync(filePath, bytes);

    expect(() => readInputWav(filePath)).toThrow(`${filePath} ${message}`);
  });
});
