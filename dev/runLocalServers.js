import {nodeSockets} from '../desktop/host/nodeSockets';
import {startBackend} from './emulators/startBackend';
import {LOCAL_PASSWORD} from './reflectors/localServers';
import {startLocalReflectors} from './reflectors/startLocalReflectors';
import {TEST_LOGINS} from './seed/logins';
import {seedAccounts} from './seed/seedAccounts';
import {startAmbeServer} from './servers/ambeServer';
import {createBusyPortError} from './StartupError';

function printSummary(instructions, {host, ports}) {
  const loginLines = Object.entries(TEST_LOGINS).map(
    ([role, {email, password}]) =>
      `  ${role.padEnd(12)}${email.padEnd(25)}${password}`,
  );
  console.log(
    [
      '',
      `Overlink is ready. ${instructions}`,
      '',
      'Test logins:',
      ...loginLines,
      '',
      `Every local network accepts the password ${LOCAL_PASSWORD}. M17-M17 module E echoes your voice.`,
      `A stand-in AMBE server listens on ${host}, port ${ports.ambeServer}.`,
      'Press Ctrl-C to stop.',
    ].join('\n'),
  );
}

/**
 * Runs the reflectors, the seeded emulators and a client until Ctrl-C.
 * `startClient` resolves to `{instructions, close}`.
 */
export async function runLocalServers({host, ports, startClient}) {
  const startups = [];

  function trackStartup(startup) {
    startups.push(startup);
    return startup;
  }

  async function stopServers() {
    const results = await Promise.allSettled(startups);
    await Promise.all(results.map(({value: server}) => server?.close()));
  }

  const handleSignal = () => stopServers().then(() => process.exit(0));
  process
    .on('SIGINT', handleSignal)
    .on('SIGTERM', handleSignal)
    .on('SIGHUP', handleSignal);

  try {
    const client = await trackStartup(startClient());
    await trackStartup(
      startLocalReflectors({host, portBase: ports.reflectors}),
    );
    await trackStartup(
      startAmbeServer({sockets: nodeSockets, host, port: ports.ambeServer}),
    );
    console.log('Starting the Firebase emulators. This can take a minute.');
    await trackStartup(
      startBackend({host, ports}).then(({stop}) => ({close: stop})),
    );
    console.log('Adding sample data.');
    await seedAccounts({host, ports});
    printSummary(client.instructions, {host, ports});
  } catch (error) {
    await stopServers();
    throw error.code === 'EADDRINUSE' ? createBusyPortError(error.port) : error;
  }
}
