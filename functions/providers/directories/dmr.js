import {parse} from 'node-html-parser';
import {cleanText, isNumeric, splitLines} from '../text.js';
import {hasHost, hasHostAndPort} from './addresses.js';
import {getCountryName} from './countryName.js';

// Pi-Star's own gateways, and the networks that have their own place in the app.
const EXCLUDED_SERVER_PATTERN = /^(DMRGateway$|DMR2|BM_|TGIF_)/;
// This master is reachable only inside HAMNET, the amateur IP network.
const HAMNET_MASTER_ID = 2001;

function createTalkgroups(entries) {
  return entries
    .filter(([id]) => isNumeric(id))
    .map(([id, name, description]) => ({
      targetId: String(id),
      name: cleanText(name) || `Talkgroup ${id}`,
      description: cleanText(description),
    }));
}

export function createServerRows(servers) {
  return servers
    .filter(
      server =>
        hasHostAndPort(server) && !EXCLUDED_SERVER_PATTERN.test(server.name),
    )
    .map(server => ({
      ...server,
      targetId: `${server.host.toLowerCase()}:${server.port}`,
      name: cleanText(server.name).replaceAll('_', ' '),
    }));
}

export function parseBrandMeisterTalkgroups(json) {
  return createTalkgroups(Object.entries(JSON.parse(json)));
}

export function parseBrandMeisterMasters(json) {
  return JSON.parse(json)
    .filter(({id}) => id !== HAMNET_MASTER_ID)
    .map(({id, country, address}) => ({
      targetId: String(id),
      name: cleanText(getCountryName(country)),
      host: address,
    }))
    .filter(hasHost);
}

/** A description is Base64 of HTML. */
export function parseTgifTalkgroups(json) {
  const decodeDescription = base64 =>
    parse(Buffer.from(base64 ?? '', 'base64').toString()).rawText;
  return createTalkgroups(
    JSON.parse(json).map(({id, name, description}) => [
      id,
      name,
      decodeDescription(description),
    ]),
  );
}

export function parseFreeDmrTalkgroups(html) {
  return createTalkgroups(
    parse(html)
      .querySelectorAll('li.talkgroup-entry')
      .map(item => [
        item.querySelector('strong')?.text.replace('TG', '').trim(),
        item.querySelector('bdi')?.rawText,
        'FreeDMR',
      ]),
  );
}

/** Lines of name, id, host, password and port. The password is not passed on. */
export function parseDmrHosts(text) {
  return createServerRows(
    splitLines(text, /\s+/).map(([name, , host, , port]) => ({
      name,
      host,
      port: Number(port),
    })),
  );
}
