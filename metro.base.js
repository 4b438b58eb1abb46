const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { escapeRegExp } = require('lodash');

const UNWATCHED_DIRECTORIES = ['server', '.data', 'test-results'];

/** Returns the Metro configuration that the production root and `dev/` share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The web QR decoder is served as an app asset instead of from a CDN.
  config.resolver.assetExts.push('wasm');
  config.resolver.blockList = [
    config.resolver.blockList,
    UNWATCHED_DIRECTORIES.map(
      (directory) => new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}([\\\\/]|$)`),
    ),
  ].flat();
  return config;
}

module.exports = { createMetroConfig };
