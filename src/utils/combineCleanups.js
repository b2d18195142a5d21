/** Returns one function that calls each of `cleanups`, skipping absent ones. */
export function combineCleanups(...cleanups) {
  return () => cleanups.forEach(cleanup => cleanup?.());
}
