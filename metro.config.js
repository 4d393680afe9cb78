const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// Expo otherwise replaces the global fetch with one that rejects the
// `{ uri, name, type }` form parts that photo uploads use.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Matches `directory` under the project root, and everything in it. */
function createDirectoryPattern(directory) {
  const escapedPath = path
    .join(__dirname, directory)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\].*)?$`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: ['server/target', 'build', 'test-results'].map(
      createDirectoryPattern
    ),
  },
});
