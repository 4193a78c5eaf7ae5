module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to single components, which keeps the unused ones out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
