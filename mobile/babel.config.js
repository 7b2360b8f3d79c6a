module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports so that a release bundles only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
