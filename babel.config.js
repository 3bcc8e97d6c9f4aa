module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@dev': './dev'}}],
    [
      'transform-inline-environment-variables',
      {include: ['AISLEWAY_API_URL', 'AISLEWAY_SUPPORT_EMAIL']},
    ],
    'react-native-worklets/plugin',
  ],
};
