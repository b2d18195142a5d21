import {randomBytes} from 'node:crypto';
import {
  GREETING_LENGTH,
  ProxyMessageType,
  SystemCode,
  buildProxyLogin,
  buildProxyMessage,
  parseProxyMessages,
} from '../../../src/radio/protocols/echolink/proxyMessages';

const {TCP_OPEN, TCP_DATA, TCP_CLOSE, TCP_STATUS, UDP_AUDIO, UDP_CONTROL} =
  ProxyMessageType;
const DIGEST_LENGTH = 16;

/** Forwards one client's messages to the local directory and stations only. */
async function openTunnel({transport, host, directoryPort, stationPort}, send) {
  const openUdpSocket = type =>
    transport.openUdpSocket({
      localAddress: host,
      onMessage: (data, {address}) => send({type, address, data}),
      onError: error => console.error(`EchoLink proxy: ${error.message}`),
    });
  const audioSocket = await openUdpSocket(UDP_AUDIO);
  const controlSocket = await openUdpSocket(UDP_CONTROL);
  let directorySocket = null;

  async function openDirectorySocket() {
    directorySocket?.close();
    directorySocket = await transport.openTcpSocket({
      address: host,
      port: directoryPort,
      timeoutMs: 5000,
      onData: data => send({type: TCP_DATA, data}),
      onClose: () => send({type: TCP_CLOSE}),
    });
    send({type: TCP_STATUS, data: [0, 0, 0, 0]});
  }

  const handlers = {
    [TCP_OPEN]: openDirectorySocket,
    [TCP_DATA]: data => directorySocket?.write(data),
    [TCP_CLOSE]: () => directorySocket?.close(),
    [UDP_AUDIO]: data =>
      audioSocket.send(data, {address: host, port: stationPort}),
    [UDP_CONTROL]: data =>
      controlSocket.send(data, {address: host, port: stationPort + 1}),
  };

  return {
    handleMessage: ({type, data}) => handlers[type]?.(data),
    close() {
      [audioSocket, controlSocket, directorySocket].forEach(socket =>
        socket?.close(),
      );
    },
  };
}

function acceptClient(options, client) {
  const greeting = randomBytes(GREETING_LENGTH / 2).toString('hex');
  const send = message => client.write(buildProxyMessage(message));
  let received = Buffer.alloc(0);
  let tunnelOpened = null;

  function readLogin() {
    const callsignLength = received.indexOf('\n');
    const loginLength = callsignLength + 1 + DIGEST_LENGTH;
    if (callsignLength === -1 || received.length < loginLength) {
      return;
    }
    const login = received.subarray(0, loginLength);
    const callsign = login.toString('latin1', 0, callsignLength);
    received = received.subarray(loginLength);
    const isValid = options.passwords.some(password =>
      login.equals(buildProxyLogin({callsign, password, greeting})),
    );
    if (isValid) {
      tunnelOpened = openTunnel(options, send);
    } else {
      send({type: ProxyMessageType.SYSTEM, data: [SystemCode.BAD_PASSWORD]});
      client.close();
    }
  }

  function forwardMessages() {
    const parsed = parseProxyMessages(received);
    if (!parsed) {
      client.close();
      return;
    }
    received = parsed.remainder;
    tunnelOpened
      .then(tunnel => Promise.all(parsed.messages.map(tunnel.handleMessage)))
      .catch(() => client.close());
  }

  client.write(Buffer.from(greeting));
  return {
    onData(bytes) {
      received = Buffer.concat([received, bytes]);
      if (!tunnelOpened) {
        readLogin();
      }
      if (tunnelOpened) {
        forwardMessages();
      }
    },
    onClose: () => tunnelOpened?.then(tunnel => tunnel.close()),
  };
}

/** Accepts any of `passwords`, so that it serves as a public and a private proxy. */
export function startEchoLinkProxy(options) {
  const {transport, host, port} = options;
  return transport.listenTcp({
    host,
    port,
    acceptClient: client => acceptClient(options, client),
  });
}

/** The proxy finder's reply, listing the proxy at `host` and `port`. */
export function formatProxyList({host, port}) {
  return (
    `<proxylist><proxy><address>${host}</address><port>${port}</port>` +
    '<status>Ready</status><public>true</public><distance>0</distance>' +
    '</proxy></proxylist>'
  );
}
