const path = require('node:path');

const KEYS_FILE = path.join(__dirname, 'src', 'config', 'keys.ts');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod re-exports namespaces, which the preset leaves as they are.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // The plugin also writes in any process.env.NAME that it meets, so it
      // sees this one file and no library's.
      test: filename => filename === KEYS_FILE,
      plugins: [
        [
          'module:react-native-dotenv',
          { path: path.join(__dirname, '.env'), safe: true },
        ],
      ],
    },
  ],
};
