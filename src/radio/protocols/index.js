import {createDstarClient} from './dstar/createDstarClient';
import {createEchoLinkClient} from './echolink/createEchoLinkClient';
import {createAllStarClient, createIaxDirectClient} from './iax2/clients';
import {createM17Client} from './m17/createM17Client';

/**
 * The protocol of each network in networks.js. `hasOwnDirectory` marks a client
 * that finds a target's address itself unless the target names a server.
 * docs/radio-engine.md describes the client interface.
 */
export const PROTOCOLS = {
  ASL: {createClient: createAllStarClient},
  DSTAR: {createClient: createDstarClient},
  ECHOLINK: {createClient: createEchoLinkClient, hasOwnDirectory: true},
  IAX: {createClient: createIaxDirectClient},
  M17: {createClient: createM17Client},
};
