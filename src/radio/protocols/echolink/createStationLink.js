import {CodedError} from '../../../utils/CodedError';
import {ErrorCode, NoticeCode, SOFTWARE_NAME} from '../../constants';
import {createUdpLink} from '../createUdpLink';
import {
  ControlType,
  buildByePacket,
  buildSdesPacket,
  parseControlPacket,
} from './controlPackets';
import {createStreamReader, createStreamWriter} from './streams';
import {buildInfoPacket, parseTextPacket} from './textPackets';

/** A station ignores the first SDES while it looks the caller up. */
const HANDSHAKE_TIMING = {intervalMs: 1500, timeoutMs: 15000};
const KEEP_ALIVE_INTERVAL_MS = 10000;
const SILENCE_TIMEOUT_MS = 50000;
/** SvxLink refuses a caller by answering, explaining and then sending BYE. */
const REFUSAL_PERIOD_MS = 8000;

const isConference = callsign => callsign?.startsWith('*') ?? false;

/** The exchange with one station or conference, on its audio and control ports. */
export function createStationLink({
  sockets,
  endpoint,
  localAddress,
  localPort,
  identity,
  targetId,
  listener,
}) {
  const audioLink = createUdpLink({
    sockets,
    endpoint,
    localAddress,
    localPort,
    onPacket: handleAudioPortPacket,
    onFailure: listener.onClose,
  });
  const controlLink = createUdpLink({
    sockets,
    endpoint: {address: endpoint.address, port: endpoint.port + 1},
    localAddress,
    localPort: localPort === 0 ? 0 : localPort + 1,
    onPacket: handleControlPacket,
    onFailure: listener.onClose,
  });
  const reader = createStreamReader(listener, getTalker);
  const writer = createStreamWriter(audioLink.send);
  let peer = {};
  let announcedTalker = null;
  let lastChatText = null;
  let connectedAt = Infinity;

  function getTalker() {
    // The status that named us during our own transmission may still stand.
    if (announcedTalker && announcedTalker.callsign !== identity.callsign) {
      return announcedTalker;
    }
    return isConference(peer.callsign) ? {} : peer;
  }

  function handleText({chat, info, talker}) {
    if (chat) {
      lastChatText = chat.text;
      listener.onNotice({code: NoticeCode.TEXT_MESSAGE, details: chat});
      return;
    }
    announcedTalker = talker;
    listener.onStationInfo(info || null);
    if (talker && reader.isReceiving()) {
      listener.onTalker(talker);
    }
  }

  function handleAudioPortPacket(packet) {
    const textFields = parseTextPacket(packet);
    if (textFields) {
      handleText(textFields);
    } else {
      reader.handlePacket(packet);
    }
  }

  function createByeError(byeReason) {
    const isRefusal = Date.now() - connectedAt < REFUSAL_PERIOD_MS;
    const code = isRefusal ? ErrorCode.LINK_REFUSED : ErrorCode.CLOSED_BY_PEER;
    const reason = byeReason ?? (isRefusal ? lastChatText : null);
    return new CodedError(code, `${targetId} sent BYE`, {reason});
  }

  function parseHandshakeReply(packet) {
    const fields = parseControlPacket(packet);
    if (fields?.type === ControlType.BYE) {
      throw createByeError(fields.reason);
    }
    // Recorded here, because a greeting can follow before `connect` resumes.
    peer = fields?.station ?? peer;
    return fields;
  }

  function handleControlPacket(packet) {
    const fields = parseControlPacket(packet);
    if (fields?.type === ControlType.BYE) {
      listener.onClose(createByeError(fields.reason));
    }
  }

  /** Also opens the audio port in a NAT router, and keeps it open. */
  function sendInfo() {
    audioLink.send(
      buildInfoPacket([
        `Station ${identity.callsign}`,
        `Connected to ${targetId} with ${SOFTWARE_NAME}`,
      ]),
    );
  }

  return {
    sendVoiceFrame: writer.addFrame,
    stopTransmit: writer.finish,

    async connect() {
      await Promise.all([audioLink.open(), controlLink.open()]);
      await controlLink.request(
        buildSdesPacket(identity),
        parseHandshakeReply,
        HANDSHAKE_TIMING,
      );
      connectedAt = Date.now();
      sendInfo();
      controlLink.startSilenceTimeout(SILENCE_TIMEOUT_MS);
      controlLink.startKeepAlive(KEEP_ALIVE_INTERVAL_MS, () => {
        controlLink.send(buildSdesPacket(identity));
        sendInfo();
      });
    },

    async disconnect() {
      reader.close();
      controlLink.send(buildByePacket());
      await Promise.all([audioLink.close(), controlLink.close()]);
    },
  };
}
