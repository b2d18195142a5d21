import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';
import {createUdpLink} from './createUdpLink';

const DEFAULT_MIN_BUFFER_MS = 60;
/** Allows for two lost keep-alives from the slowest server, which sends one every 10 s. */
const DEFAULT_SILENCE_TIMEOUT_MS = 35000;

/**
 * Creates the client of a protocol that logs in over one UDP socket and then
 * sends keep-alives: every `keepAliveIntervalMs`, or when `isKeepAliveRequest(packet)`.
 * `reader` and `createWriter(send)` are its stream functions.
 * `isDropNotice(packet)` is true if the server has ended the session.
 */
export function createUdpClient(
  {platform, endpoint, networkConfig, listener},
  {
    packetIntervalMs,
    minBufferMs = DEFAULT_MIN_BUFFER_MS,
    silenceTimeoutMs = DEFAULT_SILENCE_TIMEOUT_MS,
    keepAliveIntervalMs,
    logIn,
    buildKeepAlive,
    buildLogout,
    isKeepAliveRequest = () => false,
    isDropNotice = () => false,
    reader,
    createWriter,
  },
) {
  const link = createUdpLink({
    sockets: platform.sockets,
    endpoint,
    localAddress: networkConfig.localAddress,
    onPacket: handlePacket,
    onFailure: listener.onClose,
  });
  let writer = null;

  const sendKeepAlive = () => link.send(buildKeepAlive());

  function handlePacket(packet) {
    if (isDropNotice(packet)) {
      // Sent on a time-out or a restart, so reconnecting may succeed.
      listener.onClose(
        new CodedError(
          ErrorCode.CONNECTION_LOST,
          'The server ended the session',
        ),
      );
    } else if (isKeepAliveRequest(packet)) {
      sendKeepAlive();
    } else {
      reader.handlePacket(packet);
    }
  }

  return {
    packetIntervalMs,
    minBufferMs,

    async connect() {
      await link.open();
      await logIn(link);
      if (keepAliveIntervalMs) {
        link.startKeepAlive(keepAliveIntervalMs, sendKeepAlive);
      }
      link.startSilenceTimeout(silenceTimeoutMs);
    },

    disconnect() {
      reader.close();
      link.send(buildLogout());
      return link.close();
    },

    startTransmit() {
      writer = createWriter(link.send);
    },
    sendVoiceFrame: frame => writer.addFrame(frame),
    stopTransmit: () => writer.finish(),
  };
}
