module.exports = function configureBabel(api) {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports from Paper's index, so that only the components in use are bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
