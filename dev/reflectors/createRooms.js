import {getNetwork} from '../../src/radio/networks';
import {FRAME_MS, encodeClip, playFrames} from './playback';

const FIRST_TURN_DELAY_MS = 1500;
const PAUSE_BETWEEN_TURNS_MS = 6000;
const ECHO_DELAY_MS = 600;
const MAX_ECHO_FRAME_COUNT = 60000 / FRAME_MS;

// A member is a function from a talker to a stream writer, `{addFrame, finish}`,
// that sends to one client. A room's `openStream(talker, sender)` returns such a
// writer too, or null while somebody else talks.

/** Relays one talker at a time, and lets `stations` take turns in the pauses. */
function createRelayRoom({codecId, stations}) {
  const members = new Set();
  let isBusy = false;
  let turnCount = 0;
  let turnTimer = null;
  let stopPlayback = null;

  function scheduleTurn(delayMs) {
    if (stations.length > 0) {
      turnTimer = setTimeout(playTurn, delayMs);
    }
  }

  function playTurn() {
    const station = stations[turnCount++ % stations.length];
    const frames = encodeClip(station.callsign, codecId);
    stopPlayback = playFrames(frames, openStream(station));
  }

  function openStream(talker, sender) {
    if (isBusy) {
      return null;
    }
    isBusy = true;
    clearTimeout(turnTimer);
    const writers = new Map();
    return {
      addFrame(frame) {
        members.forEach(member => {
          if (member !== sender && !writers.has(member)) {
            writers.set(member, member(talker));
          }
          writers.get(member)?.addFrame(frame);
        });
      },
      finish() {
        members.forEach(member => writers.get(member)?.finish());
        isBusy = false;
        scheduleTurn(PAUSE_BETWEEN_TURNS_MS);
      },
    };
  }

  scheduleTurn(FIRST_TURN_DELAY_MS);
  return {
    members,
    openStream,
    close() {
      clearTimeout(turnTimer);
      stopPlayback?.();
    },
  };
}

/** Repeats each transmission to its one member. */
function createEchoRoom() {
  let echoTimer = null;
  let stopPlayback = null;

  function stopEcho() {
    clearTimeout(echoTimer);
    stopPlayback?.();
  }

  function openStream(talker, sender) {
    stopEcho();
    const frames = [];
    return {
      addFrame(frame) {
        if (frames.length < MAX_ECHO_FRAME_COUNT) {
          frames.push(frame);
        }
      },
      finish() {
        echoTimer = setTimeout(() => {
          stopPlayback = playFrames(frames, sender(talker));
        }, ECHO_DELAY_MS);
      },
    };
  }

  return {members: new Set(), openStream, close: stopEcho};
}

/** Passes what a protocol's stream reader hears from `member` into `room`. */
function createMemberListener(room, member) {
  let talker = null;
  let writer = null;
  return {
    onStreamStart(stream) {
      talker = {...stream.talker};
      writer = room.openStream(talker, member);
    },
    onTalker: fields => Object.assign(talker, fields),
    onPosition: position => Object.assign(talker, {position}),
    onVoiceFrame: (frameIndex, frame) => writer?.addFrame(frame),
    onStreamEnd() {
      writer?.finish();
      writer = null;
    },
  };
}

/** The targets of one row of LOCAL_SERVERS, independent of its protocol. */
export function createRooms(
  {network, echoTargetId, quietTargetId},
  scriptedStations,
) {
  const {codecId} = getNetwork(network);
  const relayRooms = new Map();

  function openRoom(targetId) {
    if (targetId === echoTargetId) {
      return createEchoRoom();
    }
    if (!relayRooms.has(targetId)) {
      const stations = targetId === quietTargetId ? [] : scriptedStations;
      relayRooms.set(targetId, createRelayRoom({codecId, stations}));
    }
    return relayRooms.get(targetId);
  }

  return {
    /**
     * Adds a client. `createWriter(talker)` and `createReader(listener)` are its
     * protocol's stream functions. Returns `{reader, leave}`.
     */
    join(targetId, {createWriter, createReader}) {
      const room = openRoom(targetId);
      const member = talker => createWriter(talker);
      const reader = createReader(createMemberListener(room, member));
      room.members.add(member);
      return {
        reader,
        leave() {
          reader.close();
          if (room.members.delete(member) && room.members.size === 0) {
            room.close();
            relayRooms.delete(targetId);
          }
        },
      };
    },
  };
}
