const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const defaultConfig = getDefaultConfig(__dirname);

function matchDirectory(name) {
  const directory = path.join(__dirname, name) + path.sep;
  return new RegExp(`^${escapeRegExp(directory)}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the address, so a transform that was cached for another address is stale.
  cacheVersion: `api-url=${process.env.GOLDCREST_API_URL ?? ''}`,
  resolver: {
    // Metro would otherwise crawl and watch the server's packages and the build output.
    blockList: [
      defaultConfig.resolver.blockList,
      matchDirectory('server'),
      matchDirectory('output'),
    ].flat(),
  },
});
