const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2', 'bcmap');
// A DOM component compiles to its absolute path, so two checkouts must not share a cache.
config.cacheVersion = __dirname;

module.exports = config;
