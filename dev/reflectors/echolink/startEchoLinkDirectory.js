import {randomUUID} from 'node:crypto';
import {computeMd5} from '../../../src/radio/protocols/computeMd5';
import {
  LIST_REQUEST,
  parseNamedFields,
} from '../../../src/radio/protocols/echolink/directoryMessages';

const PLAIN_LOGIN_PATTERN = /^l[^\xac]+\xac\xac([^\r]*)\r[^\r]*\r[^\r]*\r/;
const CHALLENGE_LOGIN_PATTERN = /^-LOGIN\n[^]*\n\n/;
const LOCATION_WIDTH = 27;
const REFUSAL_RECORD = [' ', 'INCORRECT PASSWORD', '0000', '127.0.0.1'];

function formatRecord({callsign, location, isBusy, nodeNumber, address}) {
  const status = `[${isBusy ? 'BUSY' : 'ON'} 12:00]`;
  return [
    callsign,
    location.padEnd(LOCATION_WIDTH) + status,
    nodeNumber,
    address,
  ];
}

function formatList(records) {
  return ['@@@', records.length, ...records.flat(), '+++'].join('\n');
}

/** Accepts any callsign with `password`, and lists `stations`. */
export function startEchoLinkDirectory({
  transport,
  host,
  port,
  password,
  stations,
}) {
  const challenge = randomUUID();
  const expectedHash = computeMd5(password.toUpperCase() + challenge);
  // A wrong plain login is answered OK, and refused in the list that follows.
  const isRefusedByAddress = new Map();

  function answerChallengeLogin(request) {
    const hash = parseNamedFields(request)['hashed-password'];
    if (!hash) {
      return `LOGIN-RESULT\nresult: challenge\nchallenge: ${challenge}\n\n`;
    }
    const isValid = hash === expectedHash.toString('hex');
    return `LOGIN-RESULT\nresult: ${isValid ? 'success' : 'bad-password'}\n\n`;
  }

  /** Returns null while `request` is incomplete. */
  function answerRequest(request, address) {
    const plainLogin = PLAIN_LOGIN_PATTERN.exec(request);
    if (plainLogin) {
      isRefusedByAddress.set(address, plainLogin[1] !== password);
      return 'OK';
    }
    if (CHALLENGE_LOGIN_PATTERN.test(request)) {
      isRefusedByAddress.delete(address);
      return answerChallengeLogin(request);
    }
    if (request === LIST_REQUEST) {
      const isRefused = isRefusedByAddress.get(address);
      return formatList(
        isRefused ? [REFUSAL_RECORD] : stations.map(formatRecord),
      );
    }
    return null;
  }

  function acceptClient(client) {
    let request = '';
    return {
      onData(bytes) {
        request += bytes.toString('latin1');
        const reply = answerRequest(request, client.address);
        if (reply) {
          client.write(Buffer.from(reply, 'latin1'));
          client.close();
        }
      },
    };
  }

  return transport.listenTcp({host, port, acceptClient});
}
