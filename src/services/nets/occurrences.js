import moment from 'moment-timezone';
import {getNetwork} from '../../radio/networks';
import {compareBy} from '../../utils/compareBy';
import {
  DAY_MS,
  getUtcDayStart,
  HOUR_MS,
  MINUTE_MS,
} from '../../utils/durations';
import {memoize} from '../../utils/memoize';
import {createSearchKey} from '../../utils/search';

// How long a net without a stated duration counts as on the air.
const DEFAULT_DURATION_MIN = 60;
// A zone's offset and a net's duration are each at most one day.
const SEARCH_MARGIN_MS = 2 * DAY_MS;

// A wall time is a zone's date and time of day, encoded as if the zone were UTC.
const convertToWallTime = (time, zone) =>
  time - zone.utcOffset(time) * MINUTE_MS;
const convertFromWallTime = (wallTime, zone) =>
  wallTime + zone.parse(wallTime) * MINUTE_MS;

const describeDay = memoize(dayStart => {
  const day = moment.utc(dayStart);
  return {
    date: day.format('YYYY-MM-DD'),
    dayOfWeek: day.day(),
    searchKey: createSearchKey([day.format('dddd')]),
  };
});
const formatTimeOfDay = memoize(timeOfDayMs =>
  moment.utc(timeOfDayMs).format('HH:mm'),
);

function createNetSearchKey(net) {
  const targetWords = [net, ...(net.alternateTargets ?? [])].flatMap(
    ({network, targetId}) => {
      const {label, family} = getNetwork(network);
      return [label, family, targetId];
    },
  );
  return createSearchKey([net.name, ...targetWords]);
}

/** Includes some starts just outside the range. */
function listStartTimes({localTime, weekdays, timeZone}, {from, until}) {
  const [hour, minute] = localTime.split(':').map(Number);
  const timeOfDayMs = hour * HOUR_MS + minute * MINUTE_MS;
  const zone = moment.tz.zone(timeZone);
  const startTimes = [];
  for (
    let dayStart = getUtcDayStart(from) - SEARCH_MARGIN_MS;
    dayStart < until + DAY_MS;
    dayStart += DAY_MS
  ) {
    if (weekdays.includes(describeDay(dayStart).dayOfWeek)) {
      startTimes.push(convertFromWallTime(dayStart + timeOfDayMs, zone));
    }
  }
  return startTimes;
}

function listNetOccurrences(net, range) {
  const durationMs = (net.durationMin ?? DEFAULT_DURATION_MIN) * MINUTE_MS;
  const deviceZone = moment.tz.zone(range.deviceTimeZone);
  const netSearchKey = createNetSearchKey(net);
  return listStartTimes(net, range)
    .filter(
      startsAt => startsAt + durationMs > range.from && startsAt < range.until,
    )
    .map(startsAt => {
      const utcDayStart = getUtcDayStart(startsAt);
      const deviceDay = describeDay(
        getUtcDayStart(convertToWallTime(startsAt, deviceZone)),
      );
      return {
        id: `${net.id}@${startsAt}`,
        net,
        startsAt,
        endsAt: startsAt + durationMs,
        date: deviceDay.date,
        dayOfWeek: describeDay(utcDayStart).dayOfWeek,
        startUtc: formatTimeOfDay(startsAt - utcDayStart),
        searchKey: `${netSearchKey} ${deviceDay.searchKey}`,
      };
    });
}

/**
 * Lists, by start time, the occurrences of `nets` that end after `range.from`
 * and start before `range.until`. Each `date` is in `range.deviceTimeZone`.
 */
export function listOccurrences(nets, range) {
  return nets
    .flatMap(net => listNetOccurrences(net, range))
    .sort(
      compareBy(
        ({startsAt}) => startsAt,
        ({net}) => net.name,
      ),
    );
}
