import moment from 'moment-timezone';
import {getNetwork} from '../../radio/networks';
import {compareBy} from '../../utils/compareBy';
import {DAY_MS, getUtcDayStart, MINUTE_MS} from '../../utils/durations';
import {createSearchKey} from '../../utils/search';

// How long a net without a stated duration counts as on the air.
const DEFAULT_DURATION_MIN = 60;
// A zone's offset and a net's duration are each at most one day.
const SEARCH_MARGIN_MS = 2 * DAY_MS;

function getTargetWords({network, targetId}) {
  const {label, family} = getNetwork(network);
  return [label, family, targetId];
}

function createOccurrence(net, startsAt, endsAt, deviceTimeZone) {
  const deviceStart = moment.tz(startsAt, deviceTimeZone);
  const utcStart = moment.utc(startsAt);
  const targetWords = [net, ...(net.alternateTargets ?? [])].flatMap(
    getTargetWords,
  );
  return {
    id: `${net.id}@${startsAt}`,
    net,
    startsAt,
    endsAt,
    date: deviceStart.format('YYYY-MM-DD'),
    dayOfWeek: utcStart.day(),
    startUtc: utcStart.format('HH:mm'),
    searchKey: createSearchKey([
      net.name,
      deviceStart.format('dddd'),
      ...targetWords,
    ]),
  };
}

function listNetOccurrences(net, {from, until, deviceTimeZone}) {
  const [hour, minute] = net.localTime.split(':').map(Number);
  const durationMs = (net.durationMin ?? DEFAULT_DURATION_MIN) * MINUTE_MS;
  const occurrences = [];
  for (
    let time = getUtcDayStart(from) - SEARCH_MARGIN_MS;
    time < until + SEARCH_MARGIN_MS;
    time += DAY_MS
  ) {
    // A calendar date in the net's own zone.
    const date = new Date(time);
    if (net.weekdays.includes(date.getUTCDay())) {
      const parts = [
        date.getUTCFullYear(),
        date.getUTCMonth(),
        date.getUTCDate(),
        hour,
        minute,
      ];
      const startsAt = moment.tz(parts, net.timeZone).valueOf();
      const endsAt = startsAt + durationMs;
      if (endsAt > from && startsAt < until) {
        occurrences.push(
          createOccurrence(net, startsAt, endsAt, deviceTimeZone),
        );
      }
    }
  }
  return occurrences;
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
