const MAX_REMEMBERED_COUNT = 8;

/**
 * Numbers the audio packets of one call consecutively. They share a sequence
 * counter with the call's other packets, which would otherwise count as lost audio.
 */
export function createAudioNumbering() {
  let otherNumbers = [];
  let latest = null;

  return {
    addOtherPacket(sequenceNumber) {
      // The audio after a late packet has its index already.
      const isInOrder = sequenceNumber > (latest?.sequenceNumber ?? -1);
      if (isInOrder && !otherNumbers.includes(sequenceNumber)) {
        otherNumbers = [...otherNumbers, sequenceNumber].slice(
          -MAX_REMEMBERED_COUNT,
        );
      }
    },

    getAudioIndex(sequenceNumber) {
      latest ??= {sequenceNumber, index: 0};
      const distance = sequenceNumber - latest.sequenceNumber;
      const low = Math.min(sequenceNumber, latest.sequenceNumber);
      const high = Math.max(sequenceNumber, latest.sequenceNumber);
      const otherCount = otherNumbers.filter(
        number => number > low && number < high,
      ).length;
      const index = latest.index + distance - Math.sign(distance) * otherCount;
      if (distance > 0) {
        latest = {sequenceNumber, index};
      }
      return index;
    },
  };
}
