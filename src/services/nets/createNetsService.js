import moment from 'moment-timezone';
import uuid from 'react-native-uuid';
import {getNetwork} from '../../radio/networks';
import {deriveObservable} from '../../utils/deriveObservable';
import {DAY_MS} from '../../utils/durations';
import {omitEmptyFields} from '../../utils/omitEmptyFields';
import {netSchema} from '../../utils/schemas';
import {filterByQuery} from '../../utils/search';
import {getListedId} from '../directory/getListedId';
import {createInputError, parseInput} from '../validation/parseInput';
import {getDeviceTimeZone} from './getDeviceTimeZone';
import {listOccurrences} from './occurrences';

// A week that ends daylight saving time is an hour longer than 7 days.
const NEXT_OCCURRENCE_DAY_COUNT = 8;

const isSupportedNet = net =>
  getNetwork(net.network) && moment.tz.zone(net.timeZone);

function parseOwnNet(input) {
  const net = parseInput(netSchema, input);
  const {parseTargetId, targetNoun, targetExample} = getNetwork(net.network);
  const targetId = parseTargetId(net.targetId);
  if (!targetId) {
    throw createInputError(
      'targetId',
      `Enter a ${targetNoun} such as ${targetExample}.`,
    );
  }
  if (!moment.tz.zone(net.timeZone)) {
    throw createInputError(
      'timeZone',
      'Choose a time zone such as America/New_York.',
    );
  }
  return {...net, targetId};
}

/** A target without a module matches the nets on any of its modules. */
function isHeldAt(net, target) {
  return [net, ...(net.alternateTargets ?? [])].some(
    ({network, targetId}) =>
      network === target.network &&
      [targetId, getListedId(targetId)].includes(target.targetId),
  );
}

function keepFirstOfEachNet(occurrences) {
  const seenNets = new Set();
  return occurrences.filter(({net}) => !seenNets.has(net) && seenNets.add(net));
}

/** The listed nets together with the user's own, and their occurrences. */
export function createNetsService({netList, collection}) {
  const state = deriveObservable([netList.state, collection], () => {
    const listState = netList.state.getValue();
    const nets = [
      ...listState.nets.map(net => ({...net, isOwn: false})),
      ...collection.getAll().map(net => ({...net, isOwn: true})),
    ];
    return {...listState, nets: nets.filter(isSupportedNet)};
  });

  const getNet = netId =>
    state.getValue().nets.find(net => net.id === netId) ?? null;

  function listMatches(
    isIncluded,
    {now = Date.now(), dayCount = 7, query = ''} = {},
  ) {
    const range = {
      from: now,
      until: now + dayCount * DAY_MS,
      deviceTimeZone: getDeviceTimeZone(),
    };
    return filterByQuery(
      listOccurrences(state.getValue().nets.filter(isIncluded), range),
      query,
    );
  }

  const listNextMatches = (isIncluded, options) =>
    keepFirstOfEachNet(
      listMatches(isIncluded, {
        ...options,
        dayCount: NEXT_OCCURRENCE_DAY_COUNT,
      }),
    );
  const listNetOccurrences = (netId, options) =>
    listMatches(net => net.id === netId, options);

  return {
    state,
    getNet,
    getDeviceTimeZone,
    listNetOccurrences,
    refresh: netList.refresh,
    listOccurrences: options => listMatches(() => true, options),
    searchNets: options => listNextMatches(() => true, options),
    listNetsAtTarget: (target, options) =>
      listNextMatches(net => isHeldAt(net, target), options),

    /** Returns the net's occurrence on `date` in the device's zone, or null. */
    findOccurrence(netId, date) {
      const now = moment.tz(date, getDeviceTimeZone()).valueOf();
      return (
        listNetOccurrences(netId, {now, dayCount: 2}).find(
          occurrence => occurrence.date === date,
        ) ?? null
      );
    },

    async saveOwnNet(input) {
      const id = input.id ?? uuid.v4();
      await collection.put(omitEmptyFields({id, ...parseOwnNet(input)}));
      return id;
    },

    removeOwnNet: collection.remove,
  };
}
