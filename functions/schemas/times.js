import {z} from 'zod';

const DATE_MESSAGE = 'Enter the date as year-month-day, such as 2027-01-31.';
const TIME_MESSAGE = 'Enter a 24-hour time, such as 19:30.';
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.]?([0-5]\d)$/;

/** Accepts 2027-01-31, 2027/01/31 and 20270131. The output is YYYY-MM-DD. */
export const dateSchema = z
  .string(DATE_MESSAGE)
  .trim()
  .transform(text =>
    text.replace(/^(\d{4})[/.]?(\d{2})[/.]?(\d{2})$/, '$1-$2-$3'),
  )
  .pipe(z.iso.date(DATE_MESSAGE));

/** Accepts 19:30, 9.30 and 1930. The output is HH:mm. */
export const timeOfDaySchema = z
  .string(TIME_MESSAGE)
  .trim()
  .regex(TIME_PATTERN, TIME_MESSAGE)
  .transform(text => text.replace(TIME_PATTERN, '$1:$2').padStart(5, '0'));
