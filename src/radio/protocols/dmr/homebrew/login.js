import {CodedError} from '../../../../utils/CodedError';
import {ErrorCode} from '../../../constants';
import {hasTag, removeCallsignSuffix} from '../../packetFields';
import {computeLoginDigest} from '../computeLoginDigest';
import {
  HomebrewTag,
  SALT_LENGTH,
  buildControlPacket,
  formatConfiguration,
  formatOptions,
} from './controlPackets';

const {ACCEPT, CONFIGURATION, KEY, LOGIN, OPTIONS, REFUSE} = HomebrewTag;
/** A step times out before it would be repeated. */
const STEP_TIMING = {intervalMs: 4000, timeoutMs: 2000};
const MAX_ATTEMPT_COUNT = 4;
/** A server without options does not answer, so this delays its every login. */
const OPTIONS_TIMING = {intervalMs: 500, timeoutMs: 1500};

/** Returns the bytes after RPTACK, or null for another packet. Throws for MSTNAK. */
function parseReply(packet, stepTag) {
  if (hasTag(packet, REFUSE)) {
    // The configuration follows a password that the server has accepted.
    const code =
      stepTag === CONFIGURATION
        ? ErrorCode.LINK_REFUSED
        : ErrorCode.LOGIN_REFUSED;
    throw new CodedError(code, `The server answered ${stepTag} with MSTNAK`);
  }
  return hasTag(packet, ACCEPT)
    ? packet.slice(ACCEPT.length, ACCEPT.length + SALT_LENGTH)
    : null;
}

/**
 * A server answers a repeated step as it does a wrong password, so after a lost
 * packet the login starts over.
 */
export async function authenticateStation(
  link,
  loginId,
  station,
  attemptCount = 1,
) {
  const requestStep = (tag, payload) =>
    link.request(
      buildControlPacket(tag, loginId, payload),
      reply => parseReply(reply, tag),
      STEP_TIMING,
    );
  try {
    const salt = await requestStep(LOGIN);
    await requestStep(KEY, computeLoginDigest(salt, station.credential.secret));
    await requestStep(
      CONFIGURATION,
      formatConfiguration(removeCallsignSuffix(station.callsign)),
    );
  } catch (error) {
    if (
      error.code !== ErrorCode.NO_ANSWER ||
      attemptCount === MAX_ATTEMPT_COUNT
    ) {
      throw error;
    }
    await authenticateStation(link, loginId, station, attemptCount + 1);
  }
}

/** Resolves to whether the server acknowledged the request. */
export async function requestTalkgroup(link, loginId, talkgroup) {
  try {
    return await link.request(
      buildControlPacket(OPTIONS, loginId, formatOptions(talkgroup)),
      reply => hasTag(reply, ACCEPT),
      OPTIONS_TIMING,
    );
  } catch (error) {
    if (error.code === ErrorCode.NO_ANSWER) {
      return false;
    }
    throw error;
  }
}
