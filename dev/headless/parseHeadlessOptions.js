import {isIPv4} from 'node:net';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {NETWORKS, getNetwork} from '../../src/radio/networks';
import {PROTOCOLS} from '../../src/radio/protocols';
import {parseServerAddress} from '../../src/utils/serverAddress';

export const USAGE = `Usage: npm run -s headless -- --network NAME --target ID --duration-sec N
  --server HOST[:PORT]            the server (for EchoLink, optional with a directory)
  --callsign CALLSIGN             omit to listen on M17
  --dmr-id N, --dmr-id-suffix N
  --username NAME, --password SECRET
  --auth-url URL                  the AllStarLink AppAuth service
  --directory-server HOST[:PORT]  the EchoLink directory
  --proxy HOST[:PORT], --proxy-password SECRET    an EchoLink proxy
  --local-address ADDRESS         the address that UDP sockets bind
  --local-port N                  the EchoLink audio port: 5198, or 0 for any
  --input-wav PATH                8 kHz mono linear PCM, transmitted once
  --output-wav PATH               receives what is heard`;

const OPTION_NAMES = [...new Set(USAGE.match(/(?<=--)[a-z][a-z-]+/g))];
const CALLSIGN_PATTERN =
  /^([A-Z0-9]{3,9}(\/[A-Z0-9]{1,4})?|[A-Z0-9]{3,7}-[A-Z0-9])$/;
const MAX_DURATION_SEC = 7 * 24 * 3600;
const MAX_DMR_ID = 0xffffff;
const MAX_DMR_ID_SUFFIX = 99;
const MAX_USERNAME_LENGTH = 80;
const MAX_LOCAL_PORT = 65534;

function parseInteger(text, minValue, maxValue) {
  const value = /^\d+$/.test(text) ? Number(text) : NaN;
  return value >= minValue && value <= maxValue ? value : null;
}

function parseDuration(text) {
  const value = Number(text);
  return value > 0 && value <= MAX_DURATION_SEC ? value : null;
}

const parseCallsign = text =>
  CALLSIGN_PATTERN.exec(text.toUpperCase())?.[0] ?? null;

// The default port depends on the service, so any valid one stands in here.
const validateServer = text => parseServerAddress(text, 1) && text;

const validateHttpUrl = text =>
  /^https?:\/\//.test(text) && URL.canParse(text) ? text : null;

function assertConsistentOptions({callsign, inputWavPath, outputWavPath}) {
  if (inputWavPath && !callsign) {
    throw new Error('--input-wav needs --callsign: a listener cannot transmit');
  }
  if (
    inputWavPath &&
    outputWavPath &&
    path.resolve(inputWavPath) === path.resolve(outputWavPath)
  ) {
    throw new Error('--output-wav would overwrite --input-wav');
  }
}

/** Throws an Error that names the first missing or invalid option. */
export function parseHeadlessOptions(args) {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      OPTION_NAMES.map(name => [name, {type: 'string'}]),
    ),
  });
  if (positionals.length > 0) {
    // The argument is not quoted, because it may be the rest of a password.
    throw new Error('An argument has no option; quote values that have spaces');
  }

  function readOption(name, parse, expectation, isRequired = false) {
    if (values[name] === undefined) {
      if (isRequired) {
        throw new Error(`--${name} is required`);
      }
      return undefined;
    }
    const value = parse(values[name]) ?? null;
    if (value === null) {
      throw new Error(
        `--${name} must be ${expectation}, got "${values[name]}"`,
      );
    }
    return value;
  }

  const readServer = (name, isRequired) =>
    readOption(name, validateServer, 'HOST or HOST:PORT', isRequired);
  const readInteger = (name, minValue, maxValue) =>
    readOption(
      name,
      text => parseInteger(text, minValue, maxValue),
      `an integer from ${minValue} to ${maxValue}`,
    );

  const networkIds = NETWORKS.map(({id}) => id).join(', ');
  const network = readOption(
    'network',
    getNetwork,
    `one of ${networkIds}`,
    true,
  );
  const directoryServer = readServer('directory-server');
  const hasDirectory = directoryServer && PROTOCOLS[network.id].hasOwnDirectory;
  const options = {
    network: network.id,
    targetId: readOption(
      'target',
      network.parseTargetId,
      `like "${network.targetExample}"`,
      true,
    ),
    server: readServer('server', !hasDirectory),
    durationSec: readOption(
      'duration-sec',
      parseDuration,
      `above 0 and at most ${MAX_DURATION_SEC}`,
      true,
    ),
    callsign: readOption('callsign', parseCallsign, 'a callsign'),
    dmrId: readInteger('dmr-id', 1, MAX_DMR_ID),
    dmrIdSuffix: readInteger('dmr-id-suffix', 1, MAX_DMR_ID_SUFFIX),
    username: readOption(
      'username',
      text => (text.length <= MAX_USERNAME_LENGTH ? text : null),
      `at most ${MAX_USERNAME_LENGTH} characters`,
    ),
    password: values.password,
    authUrl: readOption(
      'auth-url',
      validateHttpUrl,
      'an HTTP or HTTPS URL',
      network.id === 'ASL',
    ),
    directoryServer,
    proxy: readServer('proxy'),
    proxyPassword: values['proxy-password'],
    localAddress: readOption(
      'local-address',
      text => (isIPv4(text) ? text : null),
      'an IPv4 address',
    ),
    localPort: readInteger('local-port', 0, MAX_LOCAL_PORT),
    inputWavPath: values['input-wav'],
    outputWavPath: values['output-wav'],
  };
  assertConsistentOptions(options);
  return options;
}
