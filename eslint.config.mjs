import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const folders = (...names) => `(^|/)(${names.join('|')})(/|$)`;
const UI = ['screens', 'components', 'navigation'];
const BINDINGS = ['hooks', 'context'];

const noDevCode = {
  regex: `^\\..*${folders('dev', 'test')}`,
  message: 'The app never imports stand-ins or tests.',
};
const noReact = {
  regex: '^(react|react-native)$',
  message: 'This layer runs without a screen.',
};
const noAdapters = {
  regex: '/services/(?!(.+/)?types$)',
  message: 'Know services by interface. An entry point hands in adapters.',
};
const noEngineInternals = {
  regex: '/engine/(?!types$)|\\./storage/',
  message: 'Reach the engine through its context.',
};
const notFrom = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})/`,
  message: 'Imports run screens → hooks and context → engine → domain.',
});
const layer = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [noDevCode, ...patterns] }],
  },
});

export default tseslint.config(
  { ignores: ['android', 'ios', 'build', 'vendor', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: globals.node },
    rules: {
      ...reactHooks.configs.recommended.rules,
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // A log line could hold a key or a position.
      'no-console': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  layer(['index.js', 'src/**']),
  layer(
    ['App.tsx', `src/{${UI},helpers,theme}/**`],
    noAdapters,
    noEngineInternals
  ),
  layer(
    [`src/{${BINDINGS}}/**`],
    noAdapters,
    noEngineInternals,
    notFrom('screens')
  ),
  layer(['src/services/**'], notFrom(...UI, ...BINDINGS, 'engine')),
  layer(
    ['src/engine/**'],
    noReact,
    noAdapters,
    notFrom(...UI, ...BINDINGS, 'specs')
  ),
  layer(
    ['src/storage/**'],
    noReact,
    noAdapters,
    notFrom(...UI, ...BINDINGS, 'specs', 'engine')
  ),
  layer(
    ['src/domain/**'],
    noReact,
    notFrom(...UI, ...BINDINGS, 'specs', 'engine', 'storage', 'services')
  )
);
