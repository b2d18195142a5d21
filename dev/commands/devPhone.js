// `npm run dev:phone [-- --host LAN_ADDRESS]`

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs/promises';
import {networkInterfaces} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {LOOPBACK_HOST} from '../emulators/constants';
import {assertPortsAvailable} from '../assertPortsAvailable';
import {
  BUILD_DIRECTORY,
  REACT_NATIVE_CLI_PATH,
  ROOT_DIRECTORY,
} from '../phone/constants';
import {getPorts} from '../ports';
import {runLocalServers} from '../runLocalServers';
import {exitWithError, StartupError} from '../StartupError';

const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const INSTRUCTIONS = [
  'In another terminal, run one of:',
  '  OVERLINK_DEBUG_ENTRY=dev/phone/index npm run android -- --no-packager',
  '  OVERLINK_DEBUG_ENTRY=dev/phone/index npm run ios -- --no-packager',
].join('\n');

function parseHost() {
  try {
    return parseArgs({
      options: {host: {type: 'string', default: LOOPBACK_HOST}},
    }).values.host;
  } catch (error) {
    throw new StartupError(error.message);
  }
}

function assertOwnAddress(host) {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({family}) => family === 'IPv4')
    .map(({address}) => address);
  if (!addresses.includes(host)) {
    throw new StartupError(
      `--host ${host} is not one of this computer's IPv4 addresses: ${addresses.join(', ')}`,
    );
  }
}

async function startMetro({host, ports}) {
  await assertPortsAvailable([METRO_PORT]).catch(() => {
    throw new StartupError(
      `Port ${METRO_PORT} is in use. Stop the program that uses it, or set RCT_METRO_PORT to another port.`,
    );
  });
  await fs.mkdir(BUILD_DIRECTORY, {recursive: true});
  await fs.writeFile(
    path.join(BUILD_DIRECTORY, 'local-servers.json'),
    JSON.stringify({host, ports}),
  );

  // An iPhone reaches Metro over the LAN, and an Android phone through adb on loopback.
  const metroHost = host === LOOPBACK_HOST ? host : '0.0.0.0';
  const metro = spawn(
    process.execPath,
    [
      REACT_NATIVE_CLI_PATH,
      'start',
      '--no-interactive',
      `--host=${metroHost}`,
      `--port=${METRO_PORT}`,
    ],
    {cwd: ROOT_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit']},
  );
  const exit = once(metro, 'exit');
  return {
    instructions: INSTRUCTIONS,
    async close() {
      metro.kill();
      await exit;
    },
  };
}

async function runPhoneServers() {
  const servers = {host: parseHost(), ports: getPorts()};
  assertOwnAddress(servers.host);
  await runLocalServers({...servers, startClient: () => startMetro(servers)});
}

runPhoneServers().catch(exitWithError);
