import {HOUR_MS, MINUTE_MS} from '../../utils/durations';
import {getComparableMode} from './adif/modes';

const DUPLICATE_WINDOW_MS = 2 * MINUTE_MS;
const HASH_MULTIPLIER = 47;
const HASH_MASK = 0x3fffffff;

const getHour = time => Math.floor(time / HOUR_MS);

/** A small integer, which a Map finds much faster than a concatenated string. */
function hashCallsignAndHour(callsign, hour) {
  let hash = hour;
  for (let index = 0; index < callsign.length; index++) {
    hash = (hash * HASH_MULTIPLIER + callsign.charCodeAt(index)) & HASH_MASK;
  }
  return hash;
}

const isDuplicate = (first, second) =>
  first.callsign === second.callsign &&
  Math.abs(first.qsoStart - second.qsoStart) <= DUPLICATE_WINDOW_MS &&
  getComparableMode(first.mode) === getComparableMode(second.mode);

/** Finds contacts with the same callsign and mode that start at most 2 minutes apart. */
export function createDuplicateIndex() {
  // Bucketed by hour, so that a check stays cheap for a station worked thousands of times.
  const contactsByHash = new Map();

  function hasDuplicateInHour(contact, hour) {
    const bucket = contactsByHash.get(
      hashCallsignAndHour(contact.callsign, hour),
    );
    return bucket?.some(other => isDuplicate(contact, other)) ?? false;
  }

  return {
    add(contact) {
      const hash = hashCallsignAndHour(
        contact.callsign,
        getHour(contact.qsoStart),
      );
      const bucket = contactsByHash.get(hash);
      if (bucket) {
        bucket.push(contact);
      } else {
        contactsByHash.set(hash, [contact]);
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
