import {Buffer} from 'buffer';

const PRESSED_FLAG = 0x01;
const ELET_PREFIX_LENGTH = 5;
const ELET_STATES = {ELET1: true, ELET2: false};

const expandUuid = shortUuid => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

// Longer values on these characteristics are text, such as a battery report.
const parseFlagByte = bytes =>
  bytes.length === 1 ? (bytes[0] & PRESSED_FLAG) !== 0 : null;

const parseEletText = bytes =>
  ELET_STATES[Buffer.from(bytes).toString('latin1', 0, ELET_PREFIX_LENGTH)] ??
  null;

/** `parseValue` returns true for a press, false for a release and null for anything else. */
export const BUTTON_PROFILES = [
  // Pryme BTH microphones
  {
    serviceUuid: '28393551-5345-5209-fd67-45287c0bdac5',
    characteristicUuid: expandUuid('ffe1'),
    parseValue: parseFlagByte,
  },
  // Aina
  {
    serviceUuid: '127face1-cb21-11e5-93d0-0002a5d5c51b',
    characteristicUuid: '127fbeef-cb21-11e5-93d0-0002a5d5c51b',
    parseValue: parseFlagByte,
  },
  // Zello-style buttons: PTT-Z, HM-10, Pryme BT-PTT-Z
  {
    serviceUuid: expandUuid('ffe0'),
    characteristicUuid: expandUuid('ffe1'),
    parseValue: parseFlagByte,
  },
  // Anytone BP-02
  {
    serviceUuid: expandUuid('ff01'),
    characteristicUuid: expandUuid('ff02'),
    parseValue: parseEletText,
  },
];
