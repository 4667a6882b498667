module.exports = {
  presets: ["babel-preset-expo"],
  // Keeps the parts of Paper that are not used out of release bundles.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
