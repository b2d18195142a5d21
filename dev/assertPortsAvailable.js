import {once} from 'node:events';
import net from 'node:net';
import {LOOPBACK_HOST} from './emulators/constants';
import {createBusyPortError} from './StartupError';

/** Throws a StartupError for the first of `tcpPorts` that is in use. */
export async function assertPortsAvailable(tcpPorts, host = LOOPBACK_HOST) {
  for (const port of tcpPorts) {
    const server = net.createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw error.code === 'EADDRINUSE' ? createBusyPortError(port) : error;
    }
    await once(server.close(), 'close');
  }
}
