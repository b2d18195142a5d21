/** One search through `text` skips every row before the next occurrence of `term`. */
function findMatches({text, offsets}, {indexes, rows}, term) {
  const matchingIndexes = [];
  const matchingRows = [];
  let matchCount = 0;
  let matchOffset = -1;
  for (let position = 0; position < indexes.length; position++) {
    const index = indexes[position];
    if (matchOffset < offsets[index]) {
      matchOffset = text.indexOf(term, offsets[index]);
      if (matchOffset < 0) {
        break;
      }
    }
    if (matchOffset < offsets[index + 1]) {
      matchingIndexes[matchCount] = index;
      matchingRows[matchCount++] = rows[position];
    }
  }
  return {term, indexes: matchingIndexes, rows: matchingRows};
}

/**
 * Returns `filterRows(terms)`, which keeps the `rows` whose `searchKey` contains
 * every term. The keys are searched as one string, and the matches of the last
 * terms are remembered, so a keystroke searches only for the term that changed.
 */
export function createRowFilter(rows) {
  const searchKeys = [];
  const indexes = [];
  const offsets = [0];
  for (let index = 0; index < rows.length; index++) {
    searchKeys[index] = rows[index].searchKey;
    indexes[index] = index;
    offsets[index + 1] = offsets[index] + searchKeys[index].length + 1;
  }
  const joinedKeys = {text: searchKeys.join('\n'), offsets};
  const steps = [];

  function applyTerm(candidates, term, stepIndex) {
    if (steps[stepIndex]?.term !== term) {
      steps.length = stepIndex;
      steps.push(findMatches(joinedKeys, candidates, term));
    }
    return steps[stepIndex];
  }

  return terms => terms.reduce(applyTerm, {indexes, rows}).rows;
}
