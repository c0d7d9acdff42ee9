const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root, and Metro sees only the directories that it watches.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
