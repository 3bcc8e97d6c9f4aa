module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@dev': './dev'}}],
    [
      'transform-inline-environment-variables',
      {include: ['AISLEWAY_API_URL', 'AISLEWAY_SUPPORT_EMAIL']},
    ],
    // htmlparser2 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
