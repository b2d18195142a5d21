import {z} from 'zod';
import {normalizeTypedText} from './fields.js';

const DATE_MESSAGE = 'Enter the date as year-month-day, such as 2027-01-31.';
const TIME_MESSAGE = 'Enter a 24-hour time, such as 19:30.';
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
// The years that an ADIF file can hold.
const YEAR_PATTERN = /^(19|2\d)/;
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;
const TWELVE_HOUR_PATTERN =
  /^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d))? ?([ap])\.?m\.?$/i;
const NOON_HOUR = 12;

const formatDate = text =>
  text
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(/[-/.]/)
    .map(part => part.padStart(2, '0'))
    .join('-');

const convertTo24Hour = text =>
  text.replace(TWELVE_HOUR_PATTERN, (match, hour, minute = '00', period) => {
    const hourOffset = period.toLowerCase() === 'p' ? NOON_HOUR : 0;
    return `${(Number(hour) % NOON_HOUR) + hourOffset}:${minute}`;
  });

/** Accepts 2027-01-31, 2027/1/31 and 20270131. The output is YYYY-MM-DD. */
export const dateSchema = z
  .string(DATE_MESSAGE)
  .overwrite(normalizeTypedText)
  .regex(YEAR_PATTERN, DATE_MESSAGE)
  .transform(formatDate)
  .pipe(z.iso.date(DATE_MESSAGE));

/** Accepts 19:30, 9.30, 1930 and 7:30 pm. The output is HH:mm. */
export const timeOfDaySchema = z
  .string(TIME_MESSAGE)
  .overwrite(normalizeTypedText)
  .overwrite(convertTo24Hour)
  .regex(TIME_PATTERN, TIME_MESSAGE)
  .transform(text => text.replace(TIME_PATTERN, '$1:$2').padStart(5, '0'));

/** Also accepts 1930Z and 19:30 UTC. */
export const utcTimeOfDaySchema = z
  .string(TIME_MESSAGE)
  .overwrite(text => text.trim().replace(/(z|utc)$/i, ''))
  .pipe(timeOfDaySchema);
