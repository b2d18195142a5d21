import {Buffer} from 'buffer';

/** True if the ASCII text `tag` is at `offset` in `packet`. */
export function hasTag(packet, tag, offset = 0) {
  for (let index = 0; index < tag.length; index++) {
    if (packet[offset + index] !== tag.charCodeAt(index)) {
      return false;
    }
  }
  return true;
}

/** Returns views of the `frameCount` consecutive frames at `offset`. */
export function sliceFrames(packet, offset, bytesPerFrame, frameCount) {
  const frames = [];
  for (let index = 0; index < frameCount; index++) {
    const byteOffset = packet.byteOffset + offset + index * bytesPerFrame;
    frames.push(new Uint8Array(packet.buffer, byteOffset, bytesPerFrame));
  }
  return frames;
}

export function writeFrames(packet, offset, frames) {
  frames.forEach((frame, index) =>
    packet.set(frame, offset + index * frame.length),
  );
}

/** Returns the text from `offset` up to the first NUL or the end of `packet`. */
export function readTerminatedText(packet, offset = 0) {
  return packet.toString('latin1', offset).split('\0')[0];
}

/** Returns a stream ID or call number from 1 to `maxValue`. */
export function createRandomId(maxValue) {
  return 1 + Math.floor(Math.random() * maxValue);
}

/** Networks register a callsign without its portable suffix, such as `/P`. */
export function removeCallsignSuffix(callsign) {
  return callsign.split('/')[0];
}

/** Joins byte arrays and Latin-1 strings into a packet. */
export function concatFields(...fields) {
  return Buffer.concat(
    fields.map(field =>
      typeof field === 'string'
        ? Buffer.from(field, 'latin1')
        : Buffer.from(field),
    ),
  );
}

/** Pads or truncates `text` to exactly `length` characters. */
export function padText(text, length, padding = ' ') {
  return text.slice(0, length).padEnd(length, padding);
}

/** Reads a text field without its padding; unprintable bytes count as spaces. */
export function readPaddedText(packet, offset, length) {
  return packet
    .toString('latin1', offset, offset + length)
    .replace(/[^ -~]/g, ' ')
    .trim();
}

/**
 * Reads the callsign that starts a text field, without a device suffix such as
 * `-ND` or ` B`. Returns null for a blank field or a placeholder such as `*****`.
 */
export function readCallsign(packet, offset, length) {
  const text = readPaddedText(packet, offset, length).toUpperCase();
  return /^[A-Z0-9]+(\/[A-Z0-9]+)*/.exec(text)?.[0] ?? null;
}
