import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';
import {getConnectGateReason} from './gateReasons';
import {getNetwork} from '../networks';
import {resolveAddress} from '../protocols/resolveAddress';

/** Directories, nets and synced favorites supply targets that no form has checked. */
function parseTarget(target) {
  const targetId = getNetwork(target.network).parseTargetId(target.targetId);
  if (!targetId) {
    throw new CodedError(
      ErrorCode.UNKNOWN_TARGET,
      `targetId ${JSON.stringify(target.targetId)} is invalid on ${target.network}`,
    );
  }
  return {...target, targetId};
}

/**
 * Returns `openLink`, which makes one attempt to reach a target: gate, address
 * lookup, then the protocol's login. It calls `onConnected(client)` on success,
 * and `onFailure(error)` if the attempt fails or the link later drops. After
 * `close()` it calls neither.
 */
export function createLinkOpener({
  platform,
  protocols,
  networkConfig,
  resolveEndpoint,
  getStation,
  getSettings,
}) {
  // A link may need the local ports of the one before it.
  let previousLinksClosed = Promise.resolve();

  function reportUnexpectedError(error) {
    platform.crashReporting?.captureError(error);
    return new CodedError(ErrorCode.INTERNAL_ERROR, error.message);
  }

  async function findEndpoint(target) {
    let endpoint;
    try {
      endpoint = await resolveEndpoint(target);
    } catch (error) {
      const code = ErrorCode[error.code] ?? ErrorCode.ADDRESS_UNAVAILABLE;
      throw new CodedError(code, error.message, error.details);
    }
    const address = await resolveAddress(platform.dns, endpoint.host);
    return {...endpoint, address};
  }

  return function openLink({
    target,
    receiver,
    onStationInfo,
    onNotice,
    onConnected,
    onFailure,
  }) {
    let client = null;
    let isClosed = false;

    function handleFailure(error) {
      if (!isClosed) {
        onFailure(
          error instanceof CodedError ? error : reportUnexpectedError(error),
        );
      }
    }

    const listener = {
      onStreamStart: stream => receiver.startStream(stream, client),
      onTalker: receiver.updateTalker,
      onPosition: position => receiver.updateTalker({position}),
      onVoiceFrame: receiver.addFrame,
      onStreamEnd: receiver.endStream,
      onStationInfo,
      onNotice,
      onClose: handleFailure,
    };

    function getAdmittedStation() {
      const station = getStation(target);
      const gateReason = getConnectGateReason(target, station);
      if (gateReason) {
        throw new CodedError(gateReason, `${target.network}: ${gateReason}`);
      }
      return station;
    }

    async function connect() {
      getAdmittedStation();
      const {createClient, hasOwnDirectory} = protocols[target.network];
      const clientTarget = hasOwnDirectory ? target : parseTarget(target);
      const needsEndpoint = !hasOwnDirectory || Boolean(target.server);
      const [endpoint] = await Promise.all([
        needsEndpoint ? findEndpoint(target) : null,
        previousLinksClosed,
      ]);
      if (isClosed) {
        return;
      }
      client = createClient({
        platform,
        target: clientTarget,
        endpoint,
        // Read again, because the station may have changed during the lookup.
        station: getAdmittedStation(),
        settings: getSettings(),
        networkConfig,
        listener,
      });
      await client.connect();
      if (!isClosed) {
        onConnected(client);
      }
    }

    return {
      settled: connect().catch(handleFailure),

      /** Resolves once this link and every earlier one have closed. */
      close() {
        isClosed = true;
        const closed = client?.disconnect().catch(reportUnexpectedError);
        previousLinksClosed = previousLinksClosed.then(() => closed);
        return previousLinksClosed;
      },
    };
  };
}
