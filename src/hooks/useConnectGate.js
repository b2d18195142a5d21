import {useServices} from '../context/ServicesContext';
import {describeGateReason} from '../messages/gateMessages';
import {useObservable} from './useObservable';

/** Describes what the user still lacks in order to connect to `target`, or returns null. */
export function useConnectGate(target) {
  const {radio, account, credentials, servers} = useServices();
  // The gate reads these three.
  useObservable(account.state);
  useObservable(credentials.state);
  useObservable(servers.list);

  const gateReason = radio.getConnectGateReason(target);
  return gateReason && {gateReason, ...describeGateReason(gateReason, target)};
}
