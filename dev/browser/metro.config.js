// Takes the web app's transformer settings. The two projects lie equally deep, so they then share Metro's cache.
const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const projectOf = (manifest) => dirname(require.resolve(manifest));

module.exports = {
  ...getDefaultConfig(projectOf('./package.json')),
  transformer: getDefaultConfig(projectOf('@pedhi/web/package.json')).transformer,
};
