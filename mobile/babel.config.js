// Rewrites imports so that a release bundles, and a test loads, only the Paper components in use.
const paperImports = { plugins: ['react-native-paper/babel'] };

module.exports = {
  presets: ['babel-preset-expo'],
  env: { production: paperImports, test: paperImports },
};
