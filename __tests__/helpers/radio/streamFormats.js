import * as homebrew from '../../../src/radio/protocols/dmr/homebrew/streams';
import {createCall} from '../../../src/radio/protocols/dmr/linkControl';
import {createPacketBuilder} from '../../../src/radio/protocols/dmr/terminal/packets';
import * as terminal from '../../../src/radio/protocols/dmr/terminal/streams';
import {DCS} from '../../../src/radio/protocols/dstar/dcs';
import {DEXTRA} from '../../../src/radio/protocols/dstar/dextra';
import {DPLUS} from '../../../src/radio/protocols/dstar/dplus';
import * as dstar from '../../../src/radio/protocols/dstar/streams';
import * as p25 from '../../../src/radio/protocols/p25/streams';
import {createStreamReader as createFusionReader} from '../../../src/radio/protocols/ysf/createStreamReader';
import {createStreamWriter as createFusionWriter} from '../../../src/radio/protocols/ysf/createStreamWriter';
import {
  buildVoicePacket,
  parseVoicePacket,
} from '../../../src/radio/protocols/ysf/fcsPackets';
import {
  buildDataPacket,
  parseDataPacket,
} from '../../../src/radio/protocols/ysf/ysfPackets';

function createDstarFormat(name, protocol) {
  const route = {
    callsign: 'N0CALL',
    reflector: `${protocol.reflectorPrefix}001`,
    module: 'C',
  };
  return {
    name,
    codecId: 'ambe-dstar',
    namesStream: true,
    createReader: listener =>
      dstar.createStreamReader({protocol, route, listener}),
    createWriter: ({callsign}, send) =>
      dstar.createStreamWriter({
        protocol,
        route,
        callsign,
        message: 'Hello',
        send,
      }),
  };
}

function createFusionFormat(parsePacket, buildPacket) {
  return {
    codecId: 'ambe-ysf',
    createReader: listener => createFusionReader({listener, parsePacket}),
    createWriter({callsign}, send) {
      const names = {callsign, gateway: callsign};
      return createFusionWriter({
        ...names,
        sendFrame: fields => send(buildPacket({...names, ...fields})),
      });
    },
  };
}

/**
 * The stream functions of the DMR, Fusion, D-Star and P25 protocols. Without
 * `namesStream`, packets do not tell talkers apart, so the server must choose one.
 */
export const STREAM_FORMATS = [
  createDstarFormat('DPlus', DPLUS),
  createDstarFormat('DExtra', DEXTRA),
  createDstarFormat('DCS', DCS),
  {
    name: 'Homebrew',
    codecId: 'ambe-dmr',
    namesStream: true,
    createReader: listener =>
      homebrew.createStreamReader({listener, acceptCall: () => true}),
    createWriter: ({callsign, dmrId}, send) =>
      homebrew.createStreamWriter({
        call: createCall(dmrId, '91'),
        loginId: dmrId,
        alias: callsign,
        send,
      }),
  },
  {
    name: 'Open DMR Terminal',
    codecId: 'ambe-dmr',
    createReader: terminal.createStreamReader,
    createWriter({dmrId}, send) {
      const buildPacket = createPacketBuilder({isRealTime: true});
      return terminal.createStreamWriter({
        call: createCall(dmrId, '91'),
        sendPacket: (type, payload) => send(buildPacket(type, payload)),
      });
    },
  },
  {
    name: 'YSF',
    namesStream: true,
    ...createFusionFormat(parseDataPacket, buildDataPacket),
  },
  {
    name: 'FCS',
    ...createFusionFormat(parseVoicePacket, ({radioFrame}) =>
      buildVoicePacket(radioFrame, 'FCS00290'),
    ),
  },
  {
    name: 'P25',
    codecId: 'imbe',
    createReader: p25.createStreamReader,
    createWriter: (talker, send) =>
      p25.createStreamWriter({talker, talkgroup: 10200, send}),
  },
];
