module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // Listed here for its option: a browser has no UI thread to hand each worklet's source to.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: isWeb }]],
    // Bundles only the parts of Paper that are used.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
