import {once} from 'node:events';
import http from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {PROVIDER_URLS} from '../../functions/config';
import {LOOPBACK_HOST} from '../emulators/constants';
import {getLocalEndpoint} from '../reflectors/localServers';
import {createDirectoryRoutes} from './createDirectoryRoutes';
import {createFakeQrzLogbook} from './createFakeQrzLogbook';
import {LOOKUP_ROUTES} from './lookupRoutes';
import {startFakeDns} from './startFakeDns';

/** The first path segment names the provider's URL setting. A route returns text, JSON data or undefined. */
async function handleRequest(routes, request, response) {
  const {pathname, searchParams} = new URL(request.url, 'http://localhost');
  const [, urlName, ...segments] = pathname.split('/').map(decodeURIComponent);
  const form = new URLSearchParams(await readText(request));
  const body = routes[urlName]?.({segments, searchParams, form});
  response.statusCode = body === undefined ? 404 : 200;
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
}

/**
 * Serves every external API of functions/ in its real format. `environment`
 * holds the settings that point the functions here.
 */
export async function startFakeApis({ports, reflectorHost = LOOPBACK_HOST}) {
  const getReflector = (network, targetId) =>
    getLocalEndpoint(
      {network, targetId},
      {host: reflectorHost, portBase: ports.reflectors},
    );
  const routes = {
    ...createDirectoryRoutes({host: reflectorHost, getReflector}),
    ...LOOKUP_ROUTES,
    QRZ_LOGBOOK_URL: createFakeQrzLogbook(),
  };
  const dns = await startFakeDns({
    port: ports.dns,
    service: getReflector('ASL'),
  });
  const server = http.createServer((request, response) =>
    handleRequest(routes, request, response).catch(error =>
      response.writeHead(500).end(error.stack),
    ),
  );
  await once(server.listen(ports.apis, LOOPBACK_HOST), 'listening');
  const origin = `http://${LOOPBACK_HOST}:${server.address().port}`;

  return {
    environment: {
      // Every URL is replaced, so a provider without a route gets a 404 and is never contacted.
      ...Object.fromEntries(
        Object.keys(PROVIDER_URLS).map(name => [name, `${origin}/${name}`]),
      ),
      DNS_SERVER: dns.address,
      no_proxy: LOOPBACK_HOST,
    },
    async stop() {
      server.close().closeAllConnections();
      await Promise.all([once(server, 'close'), dns.stop()]);
    },
  };
}
