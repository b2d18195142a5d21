import {LOOPBACK_HOST} from './constants';
import {startEmulators} from './startEmulators';

/** Starts the server side of the app. */
export function startBackend({ports, host = LOOPBACK_HOST}) {
  return startEmulators({host, ports, environment: {}});
}
