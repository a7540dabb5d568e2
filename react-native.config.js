module.exports = {
  dependencies: {
    // iOS can't reach classic serial modules, and the library's start-up there force-casts an
    // Info.plist key.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
  },
};
