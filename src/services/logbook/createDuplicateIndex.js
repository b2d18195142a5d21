import {HOUR_MS, MINUTE_MS} from '../../utils/durations';
import {getComparableMode} from './adif/modes';

const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;

const getHour = time => Math.floor(time / HOUR_MS);

/** Finds contacts with the same callsign and mode that start at most 2 minutes apart. */
export function createDuplicateIndex() {
  // Bucketed by hour, so that a check stays cheap for a station worked thousands of times.
  const contactsByKey = new Map();
  const getKey = (callsign, hour) => `${callsign} ${hour}`;

  function hasDuplicateInHour(contact, hour) {
    return (
      contactsByKey
        .get(getKey(contact.callsign, hour))
        ?.some(
          other =>
            Math.abs(other.qsoStart - contact.qsoStart) <=
              DUPLICATE_WINDOW_MS &&
            getComparableMode(other.mode) === getComparableMode(contact.mode),
        ) ?? false
    );
  }

  return {
    add(contact) {
      const key = getKey(contact.callsign, getHour(contact.qsoStart));
      const bucket = contactsByKey.get(key);
      if (bucket) {
        bucket.push(contact);
      } else {
        contactsByKey.set(key, [contact]);
      }
    },

    hasDuplicate(contact) {
      const firstHour = getHour(contact.qsoStart - DUPLICATE_WINDOW_MS);
      const lastHour = getHour(contact.qsoStart + DUPLICATE_WINDOW_MS);
      return (
        hasDuplicateInHour(contact, firstHour) ||
        (lastHour !== firstHour && hasDuplicateInHour(contact, lastHour))
      );
    },
  };
}
