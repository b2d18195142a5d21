import uuid from 'react-native-uuid';
import {compareBy} from '../../utils/compareBy';
import {deriveObservable} from '../../utils/deriveObservable';
import {omitEmptyFields} from '../../utils/omitEmptyFields';
import {planSchema} from '../../utils/schemas';
import {parseInput} from '../validation/parseInput';

/** A plan outlives its net's removal or change of day; `net` or `startsAt` is then null. */
export function createPlansService({collection, nets}) {
  const list = deriveObservable([collection, nets.state], () =>
    collection
      .getAll()
      .map(({id, netId, date, notes = ''}) => ({
        id,
        netId,
        date,
        notes,
        net: nets.getNet(netId),
        startsAt: nets.findOccurrence(netId, date)?.startsAt ?? null,
      }))
      .sort(
        compareBy(
          plan => plan.date,
          plan => plan.startsAt ?? 0,
        ),
      ),
  );

  return {
    list,
    remove: collection.remove,

    async save(input) {
      const id = input.id ?? uuid.v4();
      await collection.put(
        omitEmptyFields({id, ...parseInput(planSchema, input)}),
      );
      return id;
    },
  };
}
