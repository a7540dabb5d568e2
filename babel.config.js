module.exports = {
  presets: ['babel-preset-expo'],
  // This plugin leaves the unused components of Paper out of the bundle.
  plugins: ['react-native-paper/babel'],
};
