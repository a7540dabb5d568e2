const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const tests = ['**/__tests__/**', 'e2e/**', 'scripts/screenshots/**'];

/** Each layer may import those after it, and no other. */
const layers = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['reducers'],
  ['constants'],
  ['core'],
].map((folders) => folders.map((folder) => `./src/${folder}`));

const zones = [
  ...layers.flatMap((target, index) =>
    layers
      .slice(0, index)
      .flat()
      // The route types are the one part of navigation that screens need.
      .map((from) => ({ target, from, except: ['./routes.ts'] })),
  ),
  { target: './src/services', from: layers.slice(0, -1).flat() },
  { target: [...layers.flat(), './App.tsx'], from: './src/services' },
  { target: ['./src', './App.tsx', './index.ts'], from: './dev' },
];

const deviceLibraries = {
  group: [
    'react-native-bluetooth-classic',
    '@react-native-async-storage/*',
    'expo-*',
    '!expo-status-bar',
  ],
  message: 'Only src/services touches the device.',
};

const modals = ['react-native', 'react-native-paper', 'react-native-modal'].map((name) => ({
  name,
  importNames: ['default', 'Modal', 'ReactNativeModal', 'Dialog'],
  message: 'Use Overlay: on Android, gestures in a modal need a root view of their own.',
}));

const plainTouchables = ['react-native', 'react-native-paper'].map((name) => ({
  name,
  importNames: ['Pressable', 'TouchableOpacity', 'TouchableRipple', 'Button', 'IconButton'],
  message: 'Use Tap: a finger on a control swallows ordinary touches.',
}));

const wholeLibrary = {
  name: 'date-fns',
  message:
    'Import one function, such as date-fns/format. The index puts all of them in the bundle.',
};

const restrictImports = (...paths) => ({
  'no-restricted-imports': ['error', { patterns: [deviceLibraries], paths }],
});

const browserOnlyProps = {
  selector:
    'JSXAttribute[name.name=/^(className|onClick|dominantBaseline|paintOrder|pathLength|shapeRendering|transformOrigin)$/]',
  message: 'Only a browser heeds this property.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expo,
  {
    files: ['*.{ts,tsx}', '{src,dev,examples,plugins,scripts}/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-restricted-imports': ['error', wholeLibrary],
    },
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/services/**', ...tests],
    rules: { ...restrictImports(...modals), 'no-restricted-syntax': ['error', browserOnlyProps] },
  },
  { files: ['src/components/common/Overlay.tsx'], rules: restrictImports() },
  {
    files: ['src/components/{Run,Canvas,items}/**'],
    rules: restrictImports(...modals, ...plainTouchables),
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react*', '@react*', 'expo*', '@expo/*'],
              message: 'core is plain TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    // The peers in bench/package.json are installed only by `npm run bench`.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
]);
