import {getNetwork} from '../../radio/networks';
import {removeStationSuffix} from '../../utils/callsign';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {HOUR_MS, SECOND_MS} from '../../utils/durations';
import {
  MAX_CONTACT_LENGTHS,
  STATION_CALLSIGN_PATTERN,
} from '../../utils/schemas';
import {createContact} from './applyContactEdit';

// A station that speaks again on the same target within a long net is one contact.
const SAME_CONTACT_WINDOW_MS = 3 * HOUR_MS;

const getCallsign = entry => removeStationSuffix(entry.callsign ?? '');
const truncateToSecond = time => Math.floor(time / SECOND_MS) * SECOND_MS;

function isContactOf(entry, contact) {
  return (
    contact.network === entry.network &&
    contact.targetId === entry.targetId &&
    contact.callsign === getCallsign(entry) &&
    Math.abs(contact.qsoStart - entry.startedAt) <= SAME_CONTACT_WINDOW_MS
  );
}

function getContactInput(entry) {
  const {network, targetId, name, startedAt, durationSec} = entry;
  return {
    callsign: getCallsign(entry),
    qsoStart: truncateToSecond(startedAt),
    qsoEnd: durationSec
      ? truncateToSecond(startedAt + durationSec * SECOND_MS)
      : null,
    mode: getNetwork(network).mode,
    network,
    targetId,
    name: name?.slice(0, MAX_CONTACT_LENGTHS.name),
  };
}

/** Turns heard entries into contacts. */
export function createHeardLogger({
  logbook,
  lookup,
  getProfile,
  diagnosticLog,
}) {
  const enqueueTask = createTaskQueue();

  function isLogged(entry) {
    return logbook
      .getContactsBetween(
        entry.startedAt - SAME_CONTACT_WINDOW_MS,
        entry.startedAt + SAME_CONTACT_WINDOW_MS,
      )
      .some(contact => isContactOf(entry, contact));
  }

  /** Fills only the fields that are still empty when each look-up returns. */
  async function fillFromLookup(contacts) {
    for (const {id, callsign} of contacts) {
      const {name, grid} = await lookup.lookUpCallsign(callsign);
      const current = logbook.getContact(id);
      if (
        current?.callsign === callsign &&
        ((name && !current.name) || (grid && !current.grid))
      ) {
        await logbook.save({
          id,
          name: current.name ?? name,
          grid: current.grid ?? grid,
        });
      }
    }
  }

  async function logEntries(entries) {
    await logbook.load();
    const contacts = [];
    for (const entry of entries) {
      const isNew =
        !isLogged(entry) &&
        !contacts.some(contact => isContactOf(entry, contact));
      if (isNew && STATION_CALLSIGN_PATTERN.test(getCallsign(entry))) {
        contacts.push(createContact(getContactInput(entry), getProfile()));
      }
    }
    await logbook.addContacts(contacts);
    fillFromLookup(contacts).catch(error =>
      diagnosticLog.record('logbook', 'Filling in a contact failed', error),
    );
    return contacts;
  }

  return {
    isLogged,
    /** Resolves to the new contacts. Entries without a callsign are left out. */
    logHeardEntries: entries => enqueueTask(() => logEntries(entries)),
  };
}
