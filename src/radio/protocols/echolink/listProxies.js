import {XMLParser} from 'fast-xml-parser';
import {CodedError} from '../../../utils/CodedError';
import {parseServerAddress} from '../../../utils/serverAddress';
import {ErrorCode} from '../../constants';
import {PROXY_PORT, PUBLIC_PROXY_PASSWORD} from './constants';

const MAX_PUBLIC_PROXY_COUNT = 5;

function isAvailable(entry) {
  const {status = 'Ready', public: isPublic = true} = entry;
  return /^ready$/i.test(status) && isPublic !== false;
}

function parseProxyList(xml) {
  const parser = new XMLParser({
    processEntities: false,
    isArray: tagName => tagName === 'proxy',
  });
  const entries = parser.parse(xml).proxylist?.proxy ?? [];
  return entries
    .filter(entry => entry.address && isAvailable(entry))
    .sort((first, second) => first.distance - second.distance || 0)
    .map(({address, port = PROXY_PORT}) =>
      parseServerAddress(`${address}:${port}`),
    )
    .filter(Boolean);
}

async function findPublicProxies(http, url) {
  try {
    const {body} = await http.request({method: 'GET', url});
    return parseProxyList(body).slice(0, MAX_PUBLIC_PROXY_COUNT);
  } catch (error) {
    throw new CodedError(ErrorCode.NO_PUBLIC_PROXY, `${url}: ${error.message}`);
  }
}

/**
 * Resolves to the `{host, port, password, isPublic}` proxies to try for the
 * `echoLinkProxy` setting: the user's own, or the nearest free public ones.
 */
export async function listProxies({setting, http, finderUrl}) {
  const servers = setting.isPublic
    ? await findPublicProxies(http, finderUrl)
    : [parseServerAddress(setting.server, PROXY_PORT)].filter(Boolean);
  const password =
    (!setting.isPublic && setting.password) || PUBLIC_PROXY_PASSWORD;
  // A public proxy stays public when the user types its address.
  const isPublic = password.toUpperCase() === PUBLIC_PROXY_PASSWORD;
  return servers.map(server => ({...server, password, isPublic}));
}
