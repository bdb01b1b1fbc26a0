const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// The web build inlines the servers' addresses, which differ between development and the tests.
config.cacheVersion = JSON.stringify(require('./app.config').extra);

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
