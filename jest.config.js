const UNCOMPILED = ['(jest-)?react-native', '@react-native', '@react-navigation', 'expo', '@expo'];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/mobile'],
  setupFiles: ['<rootDir>/mobile/testing/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
