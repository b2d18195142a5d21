import {deriveObservable} from '../../utils/deriveObservable';
import {settingsSchema} from '../../utils/schemas';
import {parseInput} from '../validation/parseInput';
import {DEFAULT_SETTINGS} from './constants';

/**
 * The settings that follow the user. Each is a record of its own, so devices
 * that change different settings offline keep both changes.
 */
export function createSettingsService({collection}) {
  const values = deriveObservable([collection], () => ({
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(
      collection.getAll().map(({id, value}) => [id, value]),
    ),
  }));

  return {
    values,

    async update(changes) {
      const mask = Object.fromEntries(
        Object.keys(changes).map(name => [name, true]),
      );
      const edits = Object.entries(
        parseInput(settingsSchema.pick(mask), changes),
      )
        .filter(([name, value]) => value !== values.getValue()[name])
        .map(([id, value]) => ({id, value}));
      await collection.putMany(edits);
    },
  };
}
