// The block product turbo codes of DMR (ETSI TS 102 361-1, annex B).
import {gatherBits, packFields, scatterBits, unpackFields} from './bits';
import {encodeCyclic} from './cyclicCode';
import {createHammingCode} from './hamming';

const listIndices = (length, getIndex) =>
  Array.from({length}, (_, index) => getIndex(index));

// BPTC(196,96). Three zero bits precede the data in the first row.
const HAMMING_GENERATOR = 0b10011;
const ROW_WIDTHS = [8, 11, 11, 11, 11, 11, 11, 11, 11];
const ROW_COUNT = 13;
const COLUMN_COUNT = 15;
const BIT_COUNT = 196;
const INTERLEAVE_STEP = 181;

// The code of embedded signalling. Each short row ends in one checksum bit.
const EMBEDDED_ROW_WIDTHS = [11, 11, 10, 10, 10, 10, 10];
const EMBEDDED_FULL_ROW_COUNT = 2;
const EMBEDDED_ROW_COUNT = 8;
const EMBEDDED_COLUMN_COUNT = 16;
const CHECKSUM_MODULUS = 31;
const EMBEDDED_ROW_BITS = listIndices(EMBEDDED_ROW_COUNT, row =>
  listIndices(
    EMBEDDED_COLUMN_COUNT,
    column => column * EMBEDDED_ROW_COUNT + row,
  ),
);
const hamming16 = createHammingCode(11, [0x7ac, 0x3d6, 0x1eb, 0x759, 0x537]);

/** Encodes 12 bytes as 196 interleaved bits. */
export function encodeBptc196(bytes) {
  const dataRows = [];
  unpackFields(bytes, ROW_WIDTHS, dataRows);
  const rows = dataRows.map(row => encodeCyclic(row, HAMMING_GENERATOR));
  const encoded = new Uint8Array(Math.ceil(BIT_COUNT / 8));
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const shift = COLUMN_COUNT - 1 - column;
    const columnData = rows.reduce(
      (data, row) => (data << 1) | ((row >> shift) & 1),
      0,
    );
    // One reserved bit precedes the matrix.
    const bitIndices = listIndices(
      ROW_COUNT,
      row => ((1 + row * COLUMN_COUNT + column) * INTERLEAVE_STEP) % BIT_COUNT,
    );
    scatterBits(
      encoded,
      bitIndices,
      encodeCyclic(columnData, HAMMING_GENERATOR),
    );
  }
  return encoded;
}

function arrangeEmbeddedRows(bytes) {
  const checksum =
    bytes.reduce((sum, byte) => sum + byte, 0) % CHECKSUM_MODULUS;
  const rows = [];
  unpackFields(bytes, EMBEDDED_ROW_WIDTHS, rows);
  return rows.map((row, index) =>
    index < EMBEDDED_FULL_ROW_COUNT
      ? row
      : (row << 1) | ((checksum >> (rows.length - 1 - index)) & 1),
  );
}

/** Encodes 9 bytes as 16. */
export function encodeEmbeddedBptc(bytes) {
  const rows = arrangeEmbeddedRows(bytes).map(hamming16.encode);
  const parityRow = rows.reduce((parity, row) => parity ^ row);
  const encoded = new Uint8Array(EMBEDDED_COLUMN_COUNT);
  [...rows, parityRow].forEach((row, index) =>
    scatterBits(encoded, EMBEDDED_ROW_BITS[index], row),
  );
  return encoded;
}

/** Corrects one error in each row. Returns null if the result fails its checks. */
export function decodeEmbeddedBptc(encoded) {
  const rows = listIndices(EMBEDDED_ROW_WIDTHS.length, index =>
    hamming16.decode(gatherBits(encoded, EMBEDDED_ROW_BITS[index])),
  );
  const bytes = packFields(
    rows.map(({data}, index) =>
      index < EMBEDDED_FULL_ROW_COUNT ? data : data >> 1,
    ),
    EMBEDDED_ROW_WIDTHS,
  );
  const isValid = arrangeEmbeddedRows(bytes).every(
    (data, index) => rows[index].isValid && rows[index].data === data,
  );
  return isValid ? bytes : null;
}
