// Expo otherwise replaces the global fetch with one that rejects React Native's {uri, name, type} file parts.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  presets: ['babel-preset-expo'],
};
