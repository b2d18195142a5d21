// Jest loads this `--filter` module without Babel, so it is CommonJS.

const needsBackend = testPath => /__tests__\/(emulator|e2e)\//.test(testPath);

/** Keeps the test files of the phase that OVERLINK_TEST_PHASE names. */
module.exports = function filterTestPaths(testPaths) {
  const isBackendPhase = process.env.OVERLINK_TEST_PHASE === 'backend';
  return {
    filtered: testPaths
      .filter(testPath => needsBackend(testPath) === isBackendPhase)
      .map(testPath => ({test: testPath})),
  };
};
module.exports.needsBackend = needsBackend;
