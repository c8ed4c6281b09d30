const { projects, testTimeout } = require('../../jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'native'),
  rootDir: '../..',
  testMatch: ['<rootDir>/test/profile/*.profile.tsx'],
  testTimeout,
};
