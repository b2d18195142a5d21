// Directory rows are cached and sent as arrays of these columns, in this order.
// `idRank` is the row's index when the list is sorted by `targetId`.
const COLUMNS = [
  'idRank',
  'sourceIndex',
  'targetId',
  'name',
  'description',
  'activeCount',
  'modules',
  'host',
  'port',
];

export function encodeDirectoryRow(row) {
  const values = COLUMNS.map(column => row[column] ?? null);
  return values.slice(0, values.findLastIndex(value => value !== null) + 1);
}

export function decodeDirectoryRow(values) {
  const row = {};
  for (let index = 0; index < values.length; index++) {
    if (values[index] !== null) {
      row[COLUMNS[index]] = values[index];
    }
  }
  return row;
}
