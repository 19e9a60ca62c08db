const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
// expo-sqlite runs on WebAssembly in a browser, and the demo share has MKV clips.
config.resolver.assetExts.push('wasm', 'mkv');
config.resolver.blockList = [
  config.resolver.blockList ?? [],
  ['.cache', 'server', 'modules/smb/core'].map(
    (directory) =>
      new RegExp(`^${path.join(repositoryRoot, directory, '/').replace(/\W/g, '\\$&')}`),
  ),
].flat();

module.exports = config;
