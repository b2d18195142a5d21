/** Keeps printable ASCII only, so that `text` cannot end a field or start a line. */
export function sanitizeField(text, maxLength) {
  return text
    .replace(/[^ -~]/g, '?')
    .trim()
    .slice(0, maxLength);
}

/** Returns the local time as HH:MM. */
export function formatLocalTime(date = new Date()) {
  return [date.getHours(), date.getMinutes()]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

/** Splits `N0CALL   Name` into `{callsign, name}`; either may be null. */
export function parseStationName(text) {
  const [callsign, ...nameWords] = text.trim().split(/\s+/);
  return {callsign: callsign || null, name: nameWords.join(' ') || null};
}
