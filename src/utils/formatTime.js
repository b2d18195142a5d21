import moment from 'moment';
import {formatCount} from './formatText';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

const padTwoDigits = value => String(value).padStart(2, '0');

/** Formats a timer as 0:14 or 1:02:03. */
export function formatTimer(durationSec) {
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const seconds = padTwoDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0
    ? `${hours}:${padTwoDigits(totalMinutes % MINUTES_PER_HOUR)}:${seconds}`
    : `${totalMinutes}:${seconds}`;
}

/** Formats a length of time as 30 s, 3 min or 1 h 20 min. */
export function formatDuration(durationSec) {
  const duration = moment.duration(Math.round(durationSec), 'seconds');
  const parts = [
    [Math.floor(duration.asHours()), 'h'],
    [duration.minutes(), 'min'],
    [duration.seconds(), 's'],
  ].filter(([count]) => count > 0);
  return parts.flat().join(' ') || '0 s';
}

export function formatMinutes(durationMin) {
  return formatDuration(durationMin * SECONDS_PER_MINUTE);
}

/** Formats the time until `timestamp`, rounded up to whole minutes. */
export function formatTimeUntil(timestamp, currentTime) {
  return formatMinutes(
    Math.ceil(moment(timestamp).diff(currentTime, 'minutes', true)),
  );
}

export function formatTimeAgo(timestamp, currentTime) {
  const minutes = moment(currentTime).diff(timestamp, 'minutes');
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes} min ago`;
  }
  if (minutes < MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ago`;
  }
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} ago`;
}

export const formatLocalTime = timestamp => moment(timestamp).format('HH:mm');

export const formatUtcTime = timestamp =>
  moment.utc(timestamp).format('HH:mm [UTC]');

export const formatLongDate = timestamp =>
  moment(timestamp).format('D MMMM YYYY');

export const formatShortDate = timestamp =>
  moment(timestamp).format('ddd D MMM');

export const formatDateTime = timestamp =>
  moment(timestamp).format('ddd D MMM, HH:mm');
