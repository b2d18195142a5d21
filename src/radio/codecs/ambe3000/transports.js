// A transport opener takes {onPacket, onError} and resolves to {write, close}.
import {CodedError} from '../../../utils/CodedError';
import {AmbeErrorCode, CodecSetting, DEFAULT_AMBE_PORT} from './constants';
import {MAX_PACKET_LENGTH, createPacketReader, parsePacket} from './packets';

const BAUD_RATES = [460800, 230400];

async function openSerialTransport(serialPort, baudRate, {onPacket, onError}) {
  const port = await serialPort.open({
    baudRate,
    onData: createPacketReader(onPacket),
    onError,
  });
  // Completes any partial packet in the chip, such as one read at the wrong rate.
  port.write(new Uint8Array(MAX_PACKET_LENGTH));
  return port;
}

async function openServerTransport(
  {sockets, dns},
  {host, port},
  {onPacket, onError},
) {
  const address = await dns.resolveHost(host).catch(error => {
    throw new CodedError(
      AmbeErrorCode.AMBE_UNKNOWN_HOST,
      `Cannot resolve ambeHost ${host}: ${error.message}`,
      {host},
    );
  });
  const socket = await sockets.openUdpSocket({
    onMessage(bytes, sender) {
      const packet = parsePacket(bytes);
      if (packet && sender.address === address && sender.port === port) {
        onPacket(packet);
      }
    },
    onError,
  });
  return {
    write: bytes => socket.send(bytes, {address, port}),
    close: () => socket.close(),
  };
}

/** Returns the transport openers to try, in order, for the device in the settings. */
export function listTransportOpeners(platform, {codec, ambeHost, ambePort}) {
  if (codec === CodecSetting.AMBE_SERVER && ambeHost) {
    const server = {host: ambeHost, port: ambePort ?? DEFAULT_AMBE_PORT};
    return [listener => openServerTransport(platform, server, listener)];
  }
  if (codec !== CodecSetting.AMBE_USB) {
    throw new CodedError(
      AmbeErrorCode.AMBE_NOT_CONFIGURED,
      `codec ${codec} with ambeHost ${ambeHost} names no device`,
    );
  }
  if (!platform.serialPort) {
    throw new CodedError(
      AmbeErrorCode.AMBE_PORT_UNAVAILABLE,
      'The platform has no serialPort',
    );
  }
  return BAUD_RATES.map(
    baudRate => listener =>
      openSerialTransport(platform.serialPort, baudRate, listener),
  );
}
