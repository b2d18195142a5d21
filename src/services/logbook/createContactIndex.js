import {getNetwork} from '../../radio/networks';
import {getUtcDayStart} from '../../utils/durations';
import {createSearchKey, filterByQuery} from '../../utils/search';
import {createTimeline} from './createTimeline';

const AWARD_GRID_LENGTH = 4;

function createEntry(contact) {
  const searchKey = createSearchKey([
    contact.callsign,
    contact.name,
    contact.country,
    contact.grid,
    contact.mode,
    contact.band,
    getNetwork(contact.network)?.label,
    contact.targetId,
    contact.notes,
  ]);
  return {id: contact.id, time: contact.qsoStart, contact, searchKey};
}

function addToCount(countsByKey, key, increment) {
  if (key === undefined) {
    return;
  }
  const count = (countsByKey.get(key) ?? 0) + increment;
  if (count === 0) {
    countsByKey.delete(key);
  } else {
    countsByKey.set(key, count);
  }
}

/** Lists the contacts of `entries` newest first, with a header before each UTC day. */
function groupByDay(entries) {
  const items = [];
  let header = {dayStart: Infinity};
  for (let index = entries.length - 1; index >= 0; index--) {
    const {time, contact} = entries[index];
    if (time < header.dayStart) {
      const dayStart = getUtcDayStart(time);
      header = {
        isDayHeader: true,
        id: `day-${dayStart}`,
        dayStart,
        contactCount: 0,
      };
      items.push(header);
    }
    header.contactCount += 1;
    items.push(contact);
  }
  return items;
}

/** The logbook's order, search keys and totals, updated one contact at a time. */
export function createContactIndex() {
  const timeline = createTimeline();
  const countsByGrid = new Map();
  const countsByDxccCode = new Map();
  let contactCount = 0;
  // Null after the farthest contact changed, until it is needed again.
  let maxDistanceKm = 0;

  function countContact(contact, increment) {
    contactCount += increment;
    addToCount(
      countsByGrid,
      contact.grid?.slice(0, AWARD_GRID_LENGTH),
      increment,
    );
    addToCount(countsByDxccCode, contact.dxccCode, increment);
  }

  function updateMaxDistance(previousKm = 0, currentKm = 0) {
    const hasShrunk = previousKm === maxDistanceKm && currentKm < previousKm;
    maxDistanceKm =
      hasShrunk || maxDistanceKm === null
        ? null
        : Math.max(maxDistanceKm, currentKm);
  }

  return {
    applyChange({previous, record}) {
      if (previous) {
        countContact(previous, -1);
        if (previous.qsoStart !== record?.qsoStart) {
          timeline.remove(previous.qsoStart, previous.id);
        }
      }
      if (record) {
        countContact(record, 1);
        timeline.set(createEntry(record));
      }
      updateMaxDistance(previous?.distanceKm, record?.distanceKm);
    },

    getTotals() {
      maxDistanceKm ??= timeline
        .getAll()
        .reduce((max, {contact}) => Math.max(max, contact.distanceKm ?? 0), 0);
      return {
        contactCount,
        countryCount: countsByDxccCode.size,
        gridCount: countsByGrid.size,
        maxDistanceKm,
      };
    },

    /** Oldest first. */
    getContacts: () => timeline.getAll().map(entry => entry.contact),
    getContactsBetween: (fromTime, toTime) =>
      timeline.getRange(fromTime, toTime).map(entry => entry.contact),

    search(query = '') {
      const entries = filterByQuery(timeline.getAll(), query);
      return {items: groupByDay(entries), contactCount: entries.length};
    },
  };
}
