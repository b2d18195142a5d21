import {FRAMES_PER_PACKET} from '../../../src/radio/protocols/echolink/audioPackets';
import {
  ControlType,
  buildSdesPacket,
  parseControlPacket,
} from '../../../src/radio/protocols/echolink/controlPackets';
import {
  createStreamReader,
  createStreamWriter,
} from '../../../src/radio/protocols/echolink/streams';
import {
  buildInfoPacket,
  parseTextPacket,
} from '../../../src/radio/protocols/echolink/textPackets';
import {startServers} from '../startServers';
import {startUdpServer} from '../startUdpServer';
import {STATIONS} from '../stations';

// Real stations and their callers each have an IP address of their own. Here
// they share one, so the caller's station info tells who is calling whom.
const CALLER_INFO_PATTERN = /^Station (\S+)\nConnected to (\S+)/;
const SERVER_IDENTITY = {callsign: '*LOCAL*', name: 'CONF'};
const CLIENT_TIMEOUT_MS = 50000;

function buildStatusPacket(targetId, talker) {
  const formatStation = ({callsign, name}) => `${callsign} ${name ?? ''}`;
  const listeners = STATIONS.filter(
    ({callsign}) => callsign !== talker?.callsign,
  );
  return buildInfoPacket([
    `${targetId} (local test server)`,
    '',
    ...(talker ? [`->${formatStation(talker)}`] : []),
    ...listeners.map(formatStation),
  ]);
}

function createAudioSession({rooms, sessionEnders}, {send, end}) {
  const writer = createStreamWriter(send);
  let membership = null;

  function joinRoom([, callsign, targetId]) {
    sessionEnders.set(callsign, end);
    send(buildStatusPacket(targetId, null));
    return rooms.join(targetId, {
      createReader: listener =>
        createStreamReader(listener, () => ({callsign})),
      createWriter(talker) {
        // Like a real conference, the status follows the first audio packet.
        let frameCount = 0;
        return {
          addFrame(frame) {
            writer.addFrame(frame);
            if (++frameCount === FRAMES_PER_PACKET) {
              send(buildStatusPacket(targetId, talker));
            }
          },
          finish() {
            writer.finish();
            send(buildStatusPacket(targetId, null));
          },
        };
      },
    });
  }

  return {
    handlePacket(packet) {
      if (membership) {
        membership.reader.handlePacket(packet);
        return;
      }
      const match = CALLER_INFO_PATTERN.exec(parseTextPacket(packet)?.info);
      membership = match && joinRoom(match);
    },
    close: () => membership?.leave(),
  };
}

function createControlSession({sessionEnders}, {send, end}) {
  let callsign = null;
  return {
    handlePacket(packet) {
      const control = parseControlPacket(packet);
      if (control?.type === ControlType.SDES) {
        callsign = control.station.callsign;
        send(buildSdesPacket(SERVER_IDENTITY));
      } else if (control?.type === ControlType.BYE) {
        sessionEnders.get(callsign)?.();
        sessionEnders.delete(callsign);
        end();
      }
    },
    close() {},
  };
}

/** Answers for every listed station, on `port` (audio) and the next (control). */
export function startEchoLinkStations({rooms, transport, host, port}) {
  const shared = {rooms, sessionEnders: new Map()};
  return startServers(
    [createAudioSession, createControlSession].map(
      (createSession, index) => () =>
        startUdpServer({
          transport,
          host,
          port: port + index,
          timeoutMs: CLIENT_TIMEOUT_MS,
          createSession: client => createSession(shared, client),
        }),
    ),
  );
}
