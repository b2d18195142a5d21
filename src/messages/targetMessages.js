import {getNetwork} from '../radio/networks';
import {joinParts, joinSpokenParts} from '../utils/formatText';

export const PROXY_MODE_LABELS = {
  DIRECT: 'No proxy',
  PUBLIC: 'Public proxy',
  CUSTOM: 'My own proxy',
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
  return joinParts(...new Set([target.name, getShortTargetId(target)]));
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
