import {createOtherDmrClient, createTgifClient} from './dmr/homebrew/clients';
import {createBrandMeisterClient} from './dmr/terminal/createBrandMeisterClient';
import {createDstarClient} from './dstar/createDstarClient';
import {createEchoLinkClient} from './echolink/createEchoLinkClient';
import {createAllStarClient, createIaxDirectClient} from './iax2/clients';
import {createM17Client} from './m17/createM17Client';
import {createP25Client} from './p25/createP25Client';
import {createFcsClient} from './ysf/createFcsClient';
import {createYsfClient} from './ysf/createYsfClient';

/**
 * The protocol of each network in networks.js. `hasOwnDirectory` marks a client
 * that finds a target's address itself unless the target names a server.
 * docs/radio-engine.md describes the client interface.
 */
export const PROTOCOLS = {
  ASL: {createClient: createAllStarClient},
  DMR_BM: {createClient: createBrandMeisterClient},
  DMR_OTHER: {createClient: createOtherDmrClient},
  DMR_TGIF: {createClient: createTgifClient},
  DSTAR: {createClient: createDstarClient},
  ECHOLINK: {createClient: createEchoLinkClient, hasOwnDirectory: true},
  FCS: {createClient: createFcsClient},
  IAX: {createClient: createIaxDirectClient},
  M17: {createClient: createM17Client},
  P25: {createClient: createP25Client},
  YSF: {createClient: createYsfClient},
};
