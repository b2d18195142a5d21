import {randomInt} from 'node:crypto';
import {computeMd5} from '../../../src/radio/protocols/computeMd5';
import {
  APP_AUTH_USER,
  CauseCode,
  ControlSubclass,
  FrameType,
  IaxSubclass,
  KEYING_HANDSHAKE_TEXT,
  LINK_LIST_PREFIX,
  MD5_AUTH_METHOD,
  ULAW_FORMAT,
} from '../../../src/radio/protocols/iax2/constants';
import {createCallLeg} from '../../../src/radio/protocols/iax2/createCallLeg';
import {createStreamReader} from '../../../src/radio/protocols/iax2/createStreamReader';
import {
  buildFullFrame,
  isIaxFrame,
  parseFrame,
} from '../../../src/radio/protocols/iax2/frames';
import {
  buildElements,
  parseElements,
} from '../../../src/radio/protocols/iax2/informationElements';
import {startUdpServer} from '../startUdpServer';

const CALL_TOKEN = 'local-node-call-token';
const CALL_TOKEN_SOURCE_CALL = 1;
const LINKED_NODES = 'T2001,T2002,R2003';
const LAG_REQUEST_INTERVAL_MS = 10000;
const REFUSAL_DELAY_MS = 1500;
const CLIENT_TIMEOUT_MS = 32000;

function buildCallTokenFrame(newFrame) {
  return buildFullFrame({
    sourceCall: CALL_TOKEN_SOURCE_CALL,
    destinationCall: newFrame.sourceCall,
    timestamp: newFrame.timestamp,
    outboundSequence: 0,
    inboundSequence: 1,
    type: FrameType.IAX,
    subclass: IaxSubclass.CALLTOKEN,
    payload: buildElements({callToken: CALL_TOKEN}),
  });
}

/** `findNode(callerElements)` returns the node to attach to, or null to refuse. */
function createSession({rooms, user, findNode}, {send, end}) {
  const leg = createCallLeg({send, onFrame: handleFrame, onLost: end});
  const challenge = String(randomInt(1e9));
  let caller = {};
  let membership = null;
  let lagTimer = null;
  let refusalTimer = null;

  function createWriter() {
    leg.startVoiceStream();
    return {
      addFrame: leg.sendVoice,
      finish: () => leg.sendControl(ControlSubclass.RADIO_UNKEY),
    };
  }

  function attachCaller(node) {
    membership = rooms.join(node, {
      createWriter,
      createReader: createStreamReader,
    });
    leg.sendText(KEYING_HANDSHAKE_TEXT);
    leg.sendText(LINK_LIST_PREFIX + LINKED_NODES);
    lagTimer = setInterval(
      () => leg.sendIax(IaxSubclass.LAGRQ),
      LAG_REQUEST_INTERVAL_MS,
    );
  }

  function handleAuthReply({md5Result}) {
    const expectedResult = computeMd5(challenge + user.secret).toString('hex');
    if (caller.username !== user.username || md5Result !== expectedResult) {
      leg.sendIax(IaxSubclass.REJECT, {
        cause: 'No authority found',
        causeCode: CauseCode.NOT_SUBSCRIBED,
      });
      return;
    }
    leg.sendIax(IaxSubclass.ACCEPT, {format: ULAW_FORMAT});
    leg.sendControl(ControlSubclass.RINGING);
    leg.sendControl(ControlSubclass.ANSWER);
    const node = findNode(caller);
    if (node) {
      attachCaller(node);
    } else {
      refusalTimer = setTimeout(() => leg.hangUp().then(end), REFUSAL_DELAY_MS);
    }
  }

  function handleFrame(frame) {
    if (isIaxFrame(frame, IaxSubclass.HANGUP)) {
      end();
    } else if (membership) {
      membership.reader.handleFrame(frame);
    } else if (isIaxFrame(frame, IaxSubclass.NEW)) {
      caller = parseElements(frame.payload);
      leg.sendIax(IaxSubclass.AUTHREQ, {
        authMethods: MD5_AUTH_METHOD,
        challenge,
      });
    } else if (isIaxFrame(frame, IaxSubclass.AUTHREP)) {
      handleAuthReply(parseElements(frame.payload));
    }
  }

  return {
    handlePacket(packet) {
      const frame = parseFrame(packet);
      const lacksCallToken =
        frame &&
        isIaxFrame(frame, IaxSubclass.NEW) &&
        parseElements(frame.payload).callToken !== CALL_TOKEN;
      if (lacksCallToken) {
        send(buildCallTokenFrame(frame));
      } else {
        leg.handlePacket(packet);
      }
    },

    close() {
      clearInterval(lagTimer);
      clearTimeout(refusalTimer);
      leg.close();
      membership?.leave();
    },
  };
}

function startIax2Node({rooms, ...address}, dialPlan) {
  return startUdpServer({
    ...address,
    timeoutMs: CLIENT_TIMEOUT_MS,
    createSession: client => createSession({rooms, ...dialPlan}, client),
  });
}

export function startAllStarNode({appAuth, ...options}) {
  return startIax2Node(options, {
    user: APP_AUTH_USER,
    findNode: ({callingName, callingNumber}) =>
      appAuth.redeemToken(callingName) ? callingNumber : null,
  });
}

export function startIaxDirectNode({credential, ...options}) {
  return startIax2Node(options, {
    user: credential,
    findNode: ({calledNumber}) => calledNumber,
  });
}
