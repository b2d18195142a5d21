import {sha256} from '@noble/hashes/sha2.js';
import {Buffer} from 'buffer';

/** Answers the login challenge of both Homebrew and Open DMR Terminal. */
export function computeLoginDigest(salt, password) {
  return Buffer.from(sha256(Uint8Array.of(...salt, ...Buffer.from(password))));
}
