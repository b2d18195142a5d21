import {
  getUtcDayStart,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../utils/durations';
import {memoize} from '../../../utils/memoize';

// Logs that passed through a spreadsheet have separators, or lose a leading zero.
const DATE_PATTERN =
  /^((?:19|2\d)\d\d)[-/.]?(0[1-9]|1[0-2])[-/.]?(0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN = /^([01]?\d|2[0-3]):?([0-5]\d)(?::?([0-5]\d))?$/;

/** Returns the start of the UTC day, or NaN if `text` is not a date. */
export const parseAdifDate = memoize(text => {
  const match = DATE_PATTERN.exec(text);
  if (!match) {
    return NaN;
  }
  const day = Number(match[3]);
  const time = Date.UTC(Number(match[1]), Number(match[2]) - 1, day);
  return new Date(time).getUTCDate() === day ? time : NaN;
});

/** Returns milliseconds since midnight, or NaN if `text` is not a time. */
export function parseAdifTime(text) {
  const match = TIME_PATTERN.exec(text);
  return match
    ? Number(match[1]) * HOUR_MS +
        Number(match[2]) * MINUTE_MS +
        Number(match[3] ?? 0) * SECOND_MS
    : NaN;
}

const formatDate = memoize(dayStart =>
  new Date(dayStart).toISOString().slice(0, 10).replaceAll('-', ''),
);

/** Returns `date` as YYYYMMDD and `time` as HHMMSS. */
export function formatAdifDateTime(epochMs) {
  const date = new Date(epochMs);
  const timeDigits =
    date.getUTCHours() * 10_000 +
    date.getUTCMinutes() * 100 +
    date.getUTCSeconds();
  return {
    date: formatDate(getUtcDayStart(epochMs)),
    time: String(timeDigits).padStart(6, '0'),
  };
}
