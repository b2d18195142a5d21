import {z} from 'zod';

export const NETWORK_IDS = [
  'ASL',
  'ECHOLINK',
  'DMR_BM',
  'DMR_TGIF',
  'DMR_OTHER',
  'YSF',
  'FCS',
  'DSTAR',
  'P25',
  'M17',
  'IAX',
];

export const GRID_PATTERN = /^[A-R]{2}\d{2}([A-X]{2}(\d{2}([A-X]{2})?)?)?$/i;
/** Any station's callsign as it appears on the air: F/HB9XYZ, GB100RSGB, W1AW-R. */
export const STATION_CALLSIGN_PATTERN = /^(?=.*[A-Z])[A-Z0-9][A-Z0-9/-]{2,31}$/;

const HOST_PATTERN = /^[a-z0-9]([a-z0-9._-]{0,251}[a-z0-9])?$/;
const MAX_PORT = 65535;
const MAX_DMR_ID = 0xffffff;

// Zero-width and direction marks, which text copied from a web page can hold.
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060]/g;

/** Also converts the full-width characters of East Asian keyboards, and no-break spaces. */
export const normalizeTypedText = text =>
  text.normalize('NFKC').replace(INVISIBLE_PATTERN, '').trim();

const removeSpaces = text => normalizeTypedText(text).replace(/\s/g, '');

function parseDigits(value) {
  const digits = typeof value === 'string' ? removeSpaces(value) : '';
  return /^\d+$/.test(digits) ? Number(digits) : value;
}

const isBlank = value =>
  value === undefined || (typeof value === 'string' && value.trim() === '');

/** Turns a missing or blank value into null. */
export const allowBlank = schema =>
  z
    .preprocess(value => (isBlank(value) ? null : value), schema.nullable())
    .default(null);

const createTextSchema = maxLength =>
  z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);

export const createRequiredTextSchema = (maxLength, message) =>
  z.string(message).trim().min(1, message).pipe(createTextSchema(maxLength));

export const createOptionalTextSchema = maxLength =>
  allowBlank(createTextSchema(maxLength));

/** Accepts a number, or its digits as typed into a text field. */
export const createIntegerSchema = ({min, max}, message) =>
  z.preprocess(parseDigits, z.int(message).min(min, message).max(max, message));

/** Writes a grid square in its conventional case, such as FN31pr. */
export const formatGrid = grid =>
  grid.slice(0, 4).toUpperCase() + grid.slice(4).toLowerCase();

/** Operators also write zero as Ø. */
export const formatCallsign = text =>
  text.trim().toUpperCase().replaceAll('Ø', '0');

export const formatTypedCallsign = text =>
  formatCallsign(normalizeTypedText(text)).replace(/ ?\/ ?/g, '/');

export const documentIdSchema = z.string().regex(/^[\w-]{1,128}$/);
export const networkSchema = z.enum(NETWORK_IDS, 'Choose a network.');
export const targetIdSchema = createRequiredTextSchema(
  32,
  'Enter a node, talkgroup or reflector.',
);
export const portSchema = createIntegerSchema(
  {min: 1, max: MAX_PORT},
  `Enter a port from 1 to ${MAX_PORT}.`,
);
export const dmrIdSchema = createIntegerSchema(
  {min: 1, max: MAX_DMR_ID},
  'Enter your 7-digit DMR ID from radioid.net, without a hotspot suffix.',
);

export const nodeNumberSchema = z
  .string()
  .overwrite(removeSpaces)
  .regex(/^\d{1,10}$/, 'Enter the node number in digits.');

export const hostSchema = z
  .string('Enter a host name or IP address.')
  .overwrite(normalizeTypedText)
  .toLowerCase()
  .regex(
    HOST_PATTERN,
    'Enter a host name or IP address, without http:// or a port.',
  );

export const gridSchema = z
  .string()
  .overwrite(removeSpaces)
  .regex(GRID_PATTERN, 'Enter a grid square such as FN31 or FN31pr.')
  .transform(formatGrid);

export const stationCallsignSchema = z
  .string('Enter a callsign.')
  .overwrite(formatTypedCallsign)
  .regex(
    STATION_CALLSIGN_PATTERN,
    'Enter a callsign such as W1AW or F/HB9XYZ.',
  );
