/** Records leave out an optional field that has no value, on the device and in Firestore. */
export function omitEmptyFields(fields) {
  const record = {};
  for (const name in fields) {
    const value = fields[name];
    if (value !== null && value !== undefined && value !== '') {
      record[name] = value;
    }
  }
  return record;
}
