import {randomBytes} from 'node:crypto';
import {computeLoginDigest} from '../../../src/radio/protocols/dmr/computeLoginDigest';
import {SALT_LENGTH} from '../../../src/radio/protocols/dmr/homebrew/controlPackets';

export function createChallenge(password) {
  const salt = randomBytes(SALT_LENGTH);
  const expectedHex = computeLoginDigest(salt, password).toString('hex');
  return {
    salt,
    isValidDigest: digest => digest.toString('hex') === expectedHex,
  };
}
