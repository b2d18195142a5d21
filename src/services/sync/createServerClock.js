/** Device time corrected to the server's. The offset is stored for offline use. */
export function createServerClock({remote, storedOffset, getDeviceTime}) {
  let offsetMs = 0;
  let measurement = null;

  async function measureOffset() {
    try {
      offsetMs = (await remote.fetchServerTime()) - getDeviceTime();
      await storedOffset.write(offsetMs);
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
    invalidate() {
      measurement = null;
    },
  };
}
