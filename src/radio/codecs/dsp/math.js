export function clamp(value, minimum, maximum) {
  if (value < minimum) {
    return minimum;
  }
  return value > maximum ? maximum : value;
}

/** Returns the sum of `samples[n] * samples[n + lag]` for `count` values of n from `start`. */
export function correlate(samples, start, lag, count) {
  const end = start + count;
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += samples[index] * samples[index + lag];
  }
  return sum;
}

/** Returns the index of the entry of `levels` that is nearest to `value`. */
export function findNearestIndex(levels, value) {
  const levelCount = levels.length;
  let nearestIndex = 0;
  let minSquaredError = Infinity;
  for (let index = 0; index < levelCount; index++) {
    const error = levels[index] - value;
    if (error * error < minSquaredError) {
      minSquaredError = error * error;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

/** Returns `count` numbers from `start`, `step` apart. */
export function createRange(start, count, step = 1) {
  return Array.from({length: count}, (_, index) => start + index * step);
}

/** Reads `values` at a fractional `position`, holding the first and last entry. */
export function interpolateAt(values, count, position) {
  if (position <= 0) {
    return values[0];
  }
  if (position >= count - 1) {
    return values[count - 1];
  }
  const index = position | 0;
  const lowerValue = values[index];
  return lowerValue + (position - index) * (values[index + 1] - lowerValue);
}

export function computeMean(values, count) {
  let sum = 0;
  for (let index = 0; index < count; index++) {
    sum += values[index];
  }
  return sum / count;
}
