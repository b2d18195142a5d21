import fc from 'fast-check';
import {createTimeline} from '../../../../src/services/logbook/createTimeline';
import {compareBy} from '../../../../src/utils/compareBy';

test('agrees with a sorted array after any insertions, replacements and removals', () => {
  const operations = fc.array(
    fc.record({key: fc.nat(400), shouldRemove: fc.boolean()}),
    {minLength: 500, maxLength: 600},
  );
  const property = fc.property(operations, steps => {
    const timeline = createTimeline();
    const entriesById = new Map();
    for (const {key, shouldRemove} of steps) {
      const entry = {id: String(key), time: key % 20};
      if (shouldRemove && entriesById.delete(entry.id)) {
        timeline.remove(entry.time, entry.id);
      } else {
        entriesById.set(entry.id, entry);
        timeline.set(entry);
      }
    }

    const expected = [...entriesById.values()].sort(
      compareBy(
        ({time}) => time,
        ({id}) => id,
      ),
    );
    expect(timeline.getAll()).toEqual(expected);
    expect(timeline.getRange(5, 9)).toEqual(
      expected.filter(({time}) => time >= 5 && time <= 9),
    );
  });

  fc.assert(property, {seed: 73, numRuns: 20});
});
