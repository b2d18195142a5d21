import {Buffer} from 'buffer';
import {SOFTWARE_NAME} from '../../../constants';
import {concatFields, padText} from '../../packetFields';

export const HomebrewTag = {
  LOGIN: 'RPTL',
  KEY: 'RPTK',
  CONFIGURATION: 'RPTC',
  OPTIONS: 'RPTO',
  PING: 'RPTPING',
  LOGOUT: 'RPTCL',
  ACCEPT: 'RPTACK',
  PONG: 'MSTPONG',
  REFUSE: 'MSTNAK',
  SHUTDOWN: 'MSTCL',
};

export const LOGIN_ID_LENGTH = 4;
export const SALT_LENGTH = 4;

export function buildControlPacket(tag, loginId, payload = '') {
  const idField = Buffer.alloc(LOGIN_ID_LENGTH);
  idField.writeUInt32BE(loginId, 0);
  return concatFields(tag, idField, payload);
}

/** Describes a station without a transmitter or a published position. */
export function formatConfiguration(callsign) {
  const fields = {
    callsign: padText(callsign, 8),
    receiveHz: '000000000',
    transmitHz: '000000000',
    power: '00',
    colorCode: '01',
    latitude: '0.000000',
    longitude: '00.000000',
    height: '000',
    location: padText('', 20),
    description: padText('Software client', 19),
    slots: '4',
    url: padText('', 124),
    softwareId: padText(SOFTWARE_NAME, 40),
    packageId: padText(SOFTWARE_NAME, 40),
  };
  return Object.values(fields).join('');
}

/** Requests a static talkgroup on slot 2, in FreeDMR's syntax and then in DMR+'s. */
export function formatOptions(talkgroup) {
  return `TS2=${talkgroup};TS2_1=${talkgroup};`;
}
