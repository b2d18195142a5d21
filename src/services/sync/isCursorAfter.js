/** A cursor is `{serverMicros, id}`; null precedes every cursor. */
export function isCursorAfter(cursor, other) {
  if (!cursor || !other) {
    return Boolean(cursor);
  }
  return cursor.serverMicros === other.serverMicros
    ? cursor.id > other.id
    : cursor.serverMicros > other.serverMicros;
}
