import {
  createStreamReader,
  createStreamWriter,
} from '../../../src/radio/protocols/dstar/streams';

/** Returns what `rooms.join` needs for one client on one module. */
export function createStreamFunctions({protocol, reflector, module, send}) {
  const route = {callsign: 'LOCAL', reflector, module};
  return {
    createReader: listener => createStreamReader({protocol, route, listener}),
    createWriter: ({callsign, message, name}) =>
      createStreamWriter({
        protocol,
        route,
        callsign: callsign ?? '',
        message: message ?? name ?? '',
        send,
      }),
  };
}
