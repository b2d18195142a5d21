/** Device time corrected to the server's. The offset is stored for offline use. */
export function createServerClock({remote, storedOffset, getDeviceTime}) {
  let offsetMs = 0;
  let measurement = null;
  let isClosed = false;

  async function measureOffset() {
    try {
      // A Firestore timestamp can hold microseconds, and updatedAt must be an integer.
      offsetMs = Math.round(await remote.fetchServerTime()) - getDeviceTime();
      if (!isClosed) {
        await storedOffset.write(offsetMs);
      }
    } catch (error) {
      measurement = null;
      throw error;
    }
  }

  return {
    async load() {
      offsetMs = (await storedOffset.read()) ?? 0;
    },
    getTime: () => getDeviceTime() + offsetMs,
    /** Measures the offset once, until `invalidate` is called. */
    calibrate: () => (measurement ??= measureOffset()),
    close() {
      isClosed = true;
    },
    invalidate() {
      measurement = null;
    },
  };
}
