const {getDefaultConfig} = require('expo/metro-config');

// The `@/` alias comes from `paths` in tsconfig.json.
module.exports = getDefaultConfig(__dirname);
