import {Buffer} from 'buffer';

export const META_LENGTH = 14;

// Specification 2.0 and later.
const VALIDITY_OFFSET = 1;
const POSITION_VALID_FLAG = 0x80;
const LATITUDE_OFFSET = 3;
const LONGITUDE_OFFSET = 6;
const COORDINATE_LENGTH = 3;
const COORDINATE_FULL_SCALE = 0x7fffff;

// Earlier specifications: whole degrees, then a 16-bit fraction.
const LEGACY_STATION_TYPE_OFFSET = 1;
const LEGACY_MAX_STATION_TYPE = 2;
const LEGACY_LATITUDE_OFFSET = 2;
const LEGACY_LONGITUDE_OFFSET = 5;
const LEGACY_FLAGS_OFFSET = 8;
const LEGACY_SOUTH_FLAG = 0x01;
const LEGACY_WEST_FLAG = 0x02;

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

function readCoordinates(meta) {
  const readFraction = offset =>
    meta.readIntBE(offset, COORDINATE_LENGTH) / COORDINATE_FULL_SCALE;
  return {
    latitude: MAX_LATITUDE * readFraction(LATITUDE_OFFSET),
    longitude: MAX_LONGITUDE * readFraction(LONGITUDE_OFFSET),
  };
}

function readLegacyCoordinates(meta) {
  const readDegrees = (offset, negativeFlag) =>
    (meta[LEGACY_FLAGS_OFFSET] & negativeFlag ? -1 : 1) *
    (meta[offset] + meta.readUInt16BE(offset + 1) / 0xffff);
  return {
    latitude: readDegrees(LEGACY_LATITUDE_OFFSET, LEGACY_SOUTH_FLAG),
    longitude: readDegrees(LEGACY_LONGITUDE_OFFSET, LEGACY_WEST_FLAG),
  };
}

/** Radios without a fix send zeros. */
function isPlausible({latitude, longitude}) {
  return (
    Math.abs(latitude) <= MAX_LATITUDE &&
    Math.abs(longitude) <= MAX_LONGITUDE &&
    (latitude !== 0 || longitude !== 0)
  );
}

/**
 * Returns `{latitude, longitude}` from a GNSS META field, or null. Nothing flags
 * the layout, but the valid values of byte 1 differ between the two.
 */
export function parsePosition(meta) {
  let position = null;
  if (meta[VALIDITY_OFFSET] & POSITION_VALID_FLAG) {
    position = readCoordinates(meta);
  } else if (meta[LEGACY_STATION_TYPE_OFFSET] <= LEGACY_MAX_STATION_TYPE) {
    position = readLegacyCoordinates(meta);
  }
  return position && isPlausible(position) ? position : null;
}

export function buildPositionMeta({latitude, longitude}) {
  const meta = Buffer.alloc(META_LENGTH);
  const writeFraction = (fraction, offset) =>
    meta.writeIntBE(
      Math.round(fraction * COORDINATE_FULL_SCALE),
      offset,
      COORDINATE_LENGTH,
    );
  meta[VALIDITY_OFFSET] = POSITION_VALID_FLAG;
  writeFraction(latitude / MAX_LATITUDE, LATITUDE_OFFSET);
  writeFraction(longitude / MAX_LONGITUDE, LONGITUDE_OFFSET);
  return meta;
}
