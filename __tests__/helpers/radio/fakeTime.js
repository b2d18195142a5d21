/** Gives every test of the calling file a fresh fake clock. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Advances fake time until `isDone()`, and throws after `timeoutMs` of it. */
export async function advanceUntil(isDone, timeoutMs = 60000) {
  const deadline = Date.now() + timeoutMs;
  await advanceTime(0);
  while (!isDone()) {
    if (Date.now() >= deadline) {
      throw new Error(`Not true after ${timeoutMs} ms: ${isDone}`);
    }
    await advanceTime(10);
  }
}

/** Advances fake time until `promise` settles, and returns it. */
export async function advanceUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  await advanceUntil(() => isSettled);
  return promise;
}

/** Makes timers fire as Android's do: on the first display frame after they are due. */
export function alignTimersToFrames(frameMs) {
  const setExactTimeout = global.setTimeout;
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs, ...args) => {
      const latenessMs = frameMs - ((Date.now() + delayMs) % frameMs);
      return setExactTimeout(callback, delayMs + latenessMs, ...args);
    });
}
