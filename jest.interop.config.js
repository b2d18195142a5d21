const {projects, testTimeout} = require('./jest.config');

module.exports = {
  ...projects.find(project => project.displayName === 'node'),
  displayName: 'interop',
  testMatch: ['<rootDir>/__tests__/interop/**/*.test.js'],
  testTimeout,
};
