import {Buffer} from 'buffer';
import {createCrc16} from '../../fec/crc16';
import {padText, readCallsign, readPaddedText} from '../packetFields';

export const HEADER_LENGTH = 41;
export const HEADER_CRC_OFFSET = 39;
export const CALLSIGN_LENGTH = 8;
export const GATEWAY_MODULE = 'G';

const RPT2_OFFSET = 3;
const RPT1_OFFSET = 11;
const MY_OFFSET = 27;
const SUFFIX_LENGTH = 4;
const GENERAL_CALL = 'CQCQCQ';

const computeCrc = createCrc16({
  polynomial: 0x8408,
  initialValue: 0xffff,
  isReflected: true,
  finalXor: 0xffff,
});

const computeHeaderCrc = header =>
  computeCrc(header.slice(0, HEADER_CRC_OFFSET));

/** The module letter is the eighth character of a callsign field. */
export function appendModule(callsign, module) {
  return padText(callsign, CALLSIGN_LENGTH - 1) + module;
}

/** A `/suffix` in `callsign` moves to the header's suffix field. */
export function buildHeader({rpt2, rpt1, callsign}) {
  const [baseCallsign, suffix = ''] = callsign.split('/');
  const callsignFields = [rpt2, rpt1, GENERAL_CALL, baseCallsign]
    .map(text => padText(text, CALLSIGN_LENGTH))
    .join('');
  const header = Buffer.alloc(HEADER_LENGTH);
  header.write(
    callsignFields + padText(suffix, SUFFIX_LENGTH),
    RPT2_OFFSET,
    'latin1',
  );
  header.writeUInt16LE(computeHeaderCrc(header), HEADER_CRC_OFFSET);
  return header;
}

/** Does not check the CRC, which reflectors leave stale when they rename RPT2. */
export function parseHeader(header) {
  return {
    rpt2: readPaddedText(header, RPT2_OFFSET, CALLSIGN_LENGTH),
    rpt1: readPaddedText(header, RPT1_OFFSET, CALLSIGN_LENGTH),
    callsign: readCallsign(header, MY_OFFSET, CALLSIGN_LENGTH),
  };
}

export function hasValidCrc(header) {
  return header.readUInt16LE(HEADER_CRC_OFFSET) === computeHeaderCrc(header);
}
