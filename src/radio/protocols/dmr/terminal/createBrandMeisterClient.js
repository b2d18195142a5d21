import {CodedError} from '../../../../utils/CodedError';
import {ErrorCode} from '../../../constants';
import {createUdpClient} from '../../createUdpClient';
import {computeLoginDigest} from '../computeLoginDigest';
import {createCall} from '../linkControl';
import {
  PacketType,
  buildKeepAlivePayload,
  buildSubscriptionPayload,
  createPacketBuilder,
  parsePacket,
} from './packets';
import {createStreamReader, createStreamWriter} from './streams';

const {AUTHENTICATION, CHALLENGE, CLOSE, KEEP_ALIVE, SUBSCRIPTION} = PacketType;
/** The parrot answers only private calls. */
const PARROT_ID = '9990';
/** A repeated keep-alive also draws a new challenge, so one is not a refusal. */
const MAX_CHALLENGE_COUNT = 3;
const LOGIN_TIMING = {intervalMs: 2000, timeoutMs: 8000};

const createRefusal = problem =>
  new CodedError(ErrorCode.LOGIN_REFUSED, `The master ${problem}`);

function parseReply(packet) {
  const reply = parsePacket(packet);
  if (reply?.type === CLOSE) {
    throw createRefusal('closed the session');
  }
  return reply;
}

export function createBrandMeisterClient(options) {
  const {
    target: {targetId},
    station,
    listener,
  } = options;
  const call = createCall(
    station.dmrId,
    targetId === PARROT_ID ? `${PARROT_ID}#` : targetId,
  );
  const buildControlPacket = createPacketBuilder({isRealTime: false});
  const buildCallPacket = createPacketBuilder({isRealTime: true});
  const buildKeepAlive = () =>
    buildControlPacket(KEEP_ALIVE, buildKeepAlivePayload(station.dmrId));

  /** The protocol has no refusal: a wrong password draws another challenge. */
  function authenticate(link) {
    let challengeCount = 0;

    function handleReply(packet) {
      const reply = parseReply(packet);
      if (reply?.type === CHALLENGE) {
        if (++challengeCount > MAX_CHALLENGE_COUNT) {
          throw createRefusal(`rejected ${MAX_CHALLENGE_COUNT} responses`);
        }
        const digest = computeLoginDigest(
          reply.payload,
          station.credential.secret,
        );
        link.send(buildControlPacket(AUTHENTICATION, digest));
      }
      return reply?.type === KEEP_ALIVE;
    }

    return link.request(buildKeepAlive(), handleReply, LOGIN_TIMING);
  }

  async function logIn(link) {
    await authenticate(link);
    // A terminal receives the private calls to its ID without a subscription.
    if (!call.isPrivate) {
      await link.request(
        buildControlPacket(
          SUBSCRIPTION,
          buildSubscriptionPayload(call.destinationId),
        ),
        packet => parseReply(packet)?.type === SUBSCRIPTION,
      );
    }
  }

  return createUdpClient(options, {
    packetIntervalMs: 60,
    keepAliveIntervalMs: 5000,
    logIn,
    buildKeepAlive,
    buildLogout: () => buildControlPacket(CLOSE),
    isDropNotice: packet =>
      [CLOSE, CHALLENGE].includes(parsePacket(packet)?.type),
    reader: createStreamReader(listener),
    createWriter: send =>
      createStreamWriter({
        call,
        sendPacket: (type, payload) => send(buildCallPacket(type, payload)),
      }),
  });
}
