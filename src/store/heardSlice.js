import {createSlice} from '@reduxjs/toolkit';
import {getTargetKey} from '../radio/networks';

const MAX_ENTRY_COUNT = 300;

const findEntry = (heard, stationKey) =>
  heard.entries.find(entry => entry.stationKey === stationKey);

/**
 * `entries` has one row per station, latest first. `talker` is the transmission
 * in progress; its `stationKey` is null while the network names nobody.
 */
export const heardSlice = createSlice({
  name: 'heard',
  initialState: {target: null, talker: null, entries: []},
  reducers: {
    setHeardTarget(heard, {payload: target}) {
      if (
        !heard.target ||
        getTargetKey(heard.target) !== getTargetKey(target)
      ) {
        heard.entries = [];
      }
      heard.target = target;
    },

    setTalker(heard, {payload: talker}) {
      heard.talker = talker;
      if (talker.stationKey === null) {
        return;
      }
      const {network, targetId} = heard.target;
      const entry = {
        ...findEntry(heard, talker.stationKey),
        message: null,
        ...talker,
        network,
        targetId,
        durationSec: null,
      };
      const otherEntries = heard.entries.filter(
        ({stationKey}) => stationKey !== talker.stationKey,
      );
      heard.entries = [entry, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
    },

    endTalker(heard, {payload: durationSec}) {
      heard.talker = null;
      heard.entries
        .filter(entry => entry.durationSec === null)
        .forEach(entry => {
          entry.durationSec = durationSec;
        });
    },

    addStationDetails(heard, {payload: {stationKey, details}}) {
      const entry = findEntry(heard, stationKey);
      if (entry) {
        Object.assign(entry, details);
      }
    },
  },
  selectors: {
    selectHeardTarget: heard => heard.target,
    selectHeardEntries: heard => heard.entries,
    selectLastHeardEntry: heard => heard.entries[0] ?? null,
    selectTalker: heard =>
      heard.talker &&
      (findEntry(heard, heard.talker.stationKey) ?? heard.talker),
  },
});

export const {setHeardTarget, setTalker, endTalker, addStationDetails} =
  heardSlice.actions;
export const {
  selectHeardTarget,
  selectHeardEntries,
  selectLastHeardEntry,
  selectTalker,
} = heardSlice.selectors;
