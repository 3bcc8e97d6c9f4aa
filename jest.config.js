const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'htmlparser2|entities|domhandler|domutils|domelementtype|dom-serializer',
  'supercluster|kdbush|lineclip',
  'fast-check|pure-rand',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
  testTimeout: 120_000,
  transform: {
    // Jest runs CommonJS, in which `import()` needs an experimental Node flag.
    'Tileset\\.ts$': [
      'babel-jest',
      {plugins: ['@babel/plugin-transform-dynamic-import']},
    ],
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  workerIdleMemoryLimit: '1500MB',
};
