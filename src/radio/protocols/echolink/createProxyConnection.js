import {Buffer} from 'buffer';
import {CodedError} from '../../../utils/CodedError';
import {ErrorCode} from '../../constants';
import {createProxySockets} from './createProxySockets';
import {
  GREETING_LENGTH,
  ProxyMessageType,
  SystemCode,
  buildProxyLogin,
  buildProxyMessage,
  parseProxyMessages,
} from './proxyMessages';

const GREETING_TIMEOUT_MS = 5000;

/**
 * The TCP connection to one EchoLink proxy. A proxy does not confirm a login, so
 * `open()` resolves once it is sent, and a refusal goes to `onFailure`.
 */
export function createProxyConnection({
  platform,
  proxy: {host, port, password},
  callsign,
  onFailure,
}) {
  const tunnel = createProxySockets(message =>
    socket?.write(buildProxyMessage(message)),
  );
  let socket = null;
  let received = Buffer.alloc(0);
  let pendingOpen = null;
  let greetingTimer = null;
  let isClosed = false;

  const createError = (problem, code = ErrorCode.PROXY_UNAVAILABLE) =>
    new CodedError(code, `Proxy ${host}:${port}: ${problem}`, {host});

  function close(error = createError('closed')) {
    isClosed = true;
    clearTimeout(greetingTimer);
    pendingOpen?.reject(error);
    tunnel.close();
    socket?.close();
    socket = null;
  }

  function fail(problem, code) {
    if (!isClosed) {
      const error = createError(problem, code);
      close(error);
      if (!pendingOpen) {
        onFailure(error);
      }
    }
  }

  function handleMessage(message) {
    if (message.type !== ProxyMessageType.SYSTEM) {
      tunnel.handleMessage(message);
    } else if (message.data[0] === SystemCode.BAD_PASSWORD) {
      fail('bad password', ErrorCode.PROXY_LOGIN_REFUSED);
    } else {
      fail('access denied', ErrorCode.PROXY_ACCESS_DENIED);
    }
  }

  /** The greeting may arrive before or after `openTcpSocket` resolves. */
  function answerGreeting() {
    if (socket && received.length >= GREETING_LENGTH) {
      const greeting = received.toString('latin1', 0, GREETING_LENGTH);
      received = received.slice(GREETING_LENGTH);
      socket.write(buildProxyLogin({callsign, password, greeting}));
      clearTimeout(greetingTimer);
      pendingOpen.resolve();
      pendingOpen = null;
    }
  }

  function handleData(bytes) {
    received = Buffer.concat([received, bytes]);
    if (pendingOpen) {
      answerGreeting();
      return;
    }
    const parsed = parseProxyMessages(received);
    if (!parsed) {
      fail('malformed message');
      return;
    }
    received = parsed.remainder;
    parsed.messages.forEach(handleMessage);
  }

  async function openSocket() {
    socket = await platform.sockets.openTcpSocket({
      address: await platform.dns.resolveHost(host),
      port,
      timeoutMs: GREETING_TIMEOUT_MS,
      onData: handleData,
      // A proxy that is in use closes without a greeting.
      onClose: error => fail(error?.message ?? 'closed by the proxy'),
    });
    if (isClosed) {
      close();
    } else {
      answerGreeting();
    }
  }

  return {
    sockets: tunnel.sockets,
    close: () => close(),

    open: () =>
      new Promise((resolve, reject) => {
        pendingOpen = {resolve, reject};
        greetingTimer = setTimeout(
          () => fail('no greeting'),
          GREETING_TIMEOUT_MS,
        );
        openSocket().catch(error => fail(error.message));
      }),
  };
}
