const MAX_PORT = 65535;
const SERVER_ADDRESS_PATTERN =
  /^([a-z0-9](?:[a-z0-9._-]{0,251}[a-z0-9])?)(?::(\d{1,5}))?$/;

/**
 * Parses `host` or `host:port`. Returns null if `text` is neither, or if it has
 * no port and there is no `defaultPort`.
 */
export function parseServerAddress(text, defaultPort) {
  const match = SERVER_ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const port = match[2] === undefined ? defaultPort : Number(match[2]);
  return port >= 1 && port <= MAX_PORT ? {host: match[1], port} : null;
}

export function formatServerAddress({host, port}) {
  return port ? `${host}:${port}` : host;
}
