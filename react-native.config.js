module.exports = {
  dependencies: {
    // iOS has no serial profile for ordinary devices, and the library crashes there without an accessory protocol key.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
  },
};
