module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro and Vite handle import() themselves. Jest needs it turned into require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  overrides: [
    // This library ships static class blocks, which React Native's preset does not read.
    {
      test: file => !!file?.includes('svg-path-properties'),
      plugins: ['@babel/plugin-transform-class-static-block'],
    },
  ],
};
