// Pi-Star's host files.

import {cleanText, isNumeric, splitLines} from '../text.js';
import {hasHost, hasHostAndPort} from './addresses.js';

const UNNAMED_FCS_ROOM = 'nn';

/** Lines of name and address. Names without `prefix` are gateways or another list's reflectors. */
export function parseDstarHosts(text, prefix) {
  const namePattern = new RegExp(`^${prefix}[A-Z0-9]{3}$`);
  return splitLines(text, /\s+/)
    .filter(([name]) => namePattern.test(name))
    .map(([name, host]) => ({targetId: name, name, host}))
    .filter(hasHost);
}

export function parseFcsRooms(text) {
  return splitLines(text, ';')
    .filter(([id, name]) => /^FCS\d{5}$/.test(id) && name !== UNNAMED_FCS_ROOM)
    .map(([id, name]) => ({
      targetId: id,
      name: cleanText(name),
      description: `${id.slice(0, -2)} · room ${id.slice(-2)}`,
    }));
}

export function parseYsfHosts(text) {
  return splitLines(text, ';')
    .filter(([id]) => isNumeric(id))
    .map(([id, name, description, host, port]) => ({
      targetId: id,
      name: cleanText(name),
      description: cleanText(description),
      host,
      port: Number(port),
    }))
    .filter(hasHostAndPort);
}

export function parseP25Hosts(text) {
  return splitLines(text, /\s+/)
    .filter(([id]) => isNumeric(id))
    .map(([id, host, port]) => ({
      targetId: id,
      name: `Talkgroup ${id}`,
      host,
      port: Number(port),
    }))
    .filter(hasHostAndPort);
}
