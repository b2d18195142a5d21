import {md5} from '@noble/hashes/legacy.js';
import {Buffer} from 'buffer';

/** Returns the digest of the UTF-8 `text`, as IAX2 and EchoLink logins require. */
export function computeMd5(text) {
  return Buffer.from(md5(Uint8Array.from(Buffer.from(text))));
}
