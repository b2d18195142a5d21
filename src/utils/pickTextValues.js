/** Returns the `fieldNames` of `record` as text for a form, with '' for absent ones. */
export function pickTextValues(record, fieldNames) {
  return Object.fromEntries(
    fieldNames.map(name => [name, String(record?.[name] ?? '')]),
  );
}
