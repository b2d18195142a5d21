import {getNetwork} from '../radio/networks';
import {ProxyMode} from '../services/radio/constants';
import {joinParts, joinSpokenParts} from '../utils/formatText';

export const PROXY_MODE_LABELS = {
  [ProxyMode.DIRECT]: 'No proxy',
  [ProxyMode.PUBLIC]: 'Public proxy',
  [ProxyMode.CUSTOM]: 'My own proxy',
};

export function describeTargetId({network, targetId}) {
  return getNetwork(network).describeTargetId(targetId);
}

export function getShortTargetId(target) {
  return getNetwork(target.network).hasModules
    ? target.targetId
    : describeTargetId(target);
}

/** The name and ID of `target`, once only if it is named by its ID. */
export function describeNamedTarget(target) {
  const targetIdText = getShortTargetId(target);
  return targetIdText.includes(target.name)
    ? targetIdText
    : joinParts(target.name, targetIdText);
}

/** The line beside a network badge. It names the network where the badge and ID do not. */
export function describeTarget(target) {
  const {label, family} = getNetwork(target.network);
  const targetIdText = describeTargetId(target);
  const isNetworkEvident =
    label.startsWith(family) || targetIdText.startsWith(label);
  return joinParts(!isNetworkEvident && label, targetIdText);
}

export function getSpokenTarget(target) {
  return joinSpokenParts(
    target.name,
    getNetwork(target.network).family,
    describeTarget(target),
  );
}
