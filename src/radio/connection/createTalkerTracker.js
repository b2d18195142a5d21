import {ConnectionEvent} from '../constants';

/** Until then, a different callsign corrects the talker; later it replaces them. */
const IDENTIFICATION_PERIOD_MS = 1000;

const UNKNOWN_TALKER = {
  callsign: null,
  dmrId: null,
  name: null,
  message: null,
  position: null,
};

/** Holds the current talker and reports each change through `emit`. */
export function createTalkerTracker(emit) {
  let talker = null;

  const getDurationMs = () => Math.max(0, Date.now() - talker.startedAt);

  function end() {
    if (talker) {
      const endedTalker = {...talker, durationMs: getDurationMs()};
      talker = null;
      emit(ConnectionEvent.TALKER_END, endedTalker);
    }
  }

  function start(fields) {
    end();
    talker = {...UNKNOWN_TALKER, ...fields, startedAt: Date.now()};
    emit(ConnectionEvent.TALKER_START, talker);
  }

  function isAnotherStation({callsign}) {
    return (
      Boolean(callsign && talker.callsign) &&
      callsign !== talker.callsign &&
      getDurationMs() > IDENTIFICATION_PERIOD_MS
    );
  }

  function update(fields) {
    if (!talker) {
      return;
    }
    if (isAnotherStation(fields)) {
      start(fields);
    } else if (Object.keys(fields).some(key => fields[key] !== talker[key])) {
      talker = {...talker, ...fields};
      emit(ConnectionEvent.TALKER_UPDATE, talker);
    }
  }

  return {getTalker: () => talker, start, update, end};
}
