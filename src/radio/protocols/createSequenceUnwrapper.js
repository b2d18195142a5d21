/**
 * Returns a function from a sequence number that wraps at `modulus` to its
 * distance from the first one seen. A number up to a third of the cycle behind
 * the highest so far is late; any other is ahead, since loss is more common.
 * With `isAfterGap`, every number is ahead.
 */
export function createSequenceUnwrapper(modulus) {
  const maxLateness = Math.floor(modulus / 3);
  let highestNumber = null;
  let highestIndex = 0;

  return (sequenceNumber, {isAfterGap = false} = {}) => {
    highestNumber ??= sequenceNumber;
    const lateness = (highestNumber - sequenceNumber + modulus) % modulus;
    if (lateness <= maxLateness && !isAfterGap) {
      return highestIndex - lateness;
    }
    highestNumber = sequenceNumber;
    highestIndex += modulus - lateness;
    return highestIndex;
  };
}
