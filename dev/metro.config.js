const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '..');
config.watchFolders = [repositoryRoot];
// The browser build of expo-sqlite imports SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
