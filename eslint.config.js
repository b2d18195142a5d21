const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEVICE_LIBRARIES = {
  group: [
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sentry/*',
    'react-native-audio-api',
    'react-native-ble-plx',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-keyevent',
    'react-native-maps',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-share',
    'react-native-tcp-socket',
    'react-native-tts',
    'react-native-udp',
  ],
  message: 'Only src/platform/ imports a device library.',
};
const REACT = {
  regex: '^(react|react-native|react-redux)$',
  message: 'This layer does not use React.',
};
const FIREBASE = {
  regex: '^firebase/',
  message: 'Only src/services/ and src/platform/ use Firebase.',
};
const REDUX = {regex: '^@reduxjs/', message: 'This layer does not use Redux.'};
const SERVICE_INTERNALS = {
  regex: '^(\\.\\./)+(services|radio)/(?!networks$|(.+/)?constants$)',
  message: 'UI code reaches services through hooks.',
};

const forbidDirectories = (...directories) => ({
  regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`,
  message: 'Imports run one way; see docs/architecture.md.',
});

const restrictImports = (files, patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

const restrictAppImports = (files, patterns) =>
  restrictImports(files, [
    forbidDirectories('dev', 'desktop', 'platform'),
    DEVICE_LIBRARIES,
    ...patterns,
  ]);

const restrictUiImports = (files, higherLayers) =>
  restrictAppImports(files, [
    SERVICE_INTERNALS,
    FIREBASE,
    ...higherLayers.map(layer => forbidDirectories(layer)),
  ]);

const VIEW_LAYERS = ['navigation', 'screens', 'components', 'hooks'];
const UI_LAYERS = [...VIEW_LAYERS, 'context', 'theme'];
// Route names are the one part of navigation/ that lower layers read.
const NAVIGATORS = 'navigation(?!/constants$)';

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/']},
  ...reactNativeConfig,
  {
    languageOptions: {globals: {...globals.es2021, TextEncoder: 'readonly'}},
    rules: {
      // Packets, codecs and error correction are bit manipulation.
      'no-bitwise': 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'structuredClone', 'WebAssembly'].map(
          name => ({name, message: `Hermes has no ${name}.`}),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'withResolvers'].map(property => ({
          property,
          message: `Hermes has no ${property}.`,
        })),
      ],
    },
  },
  {
    files: ['{__tests__,bench,desktop,dev,functions}/**', '*.config.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['desktop/browser/**', 'dev/**'],
    languageOptions: {globals: {...globals.browser, ...globals.audioWorklet}},
  },
  {
    files: ['__tests__/**', 'bench/renders/**'],
    languageOptions: {globals: globals.jest},
  },

  restrictUiImports(['src/App.js', 'src/navigation/**'], []),
  restrictUiImports(['src/screens/**'], [NAVIGATORS]),
  restrictUiImports(
    ['src/{components,hooks,messages}/**'],
    [NAVIGATORS, 'screens'],
  ),
  restrictUiImports(['src/{context,store,theme}/**'], VIEW_LAYERS),
  restrictAppImports(
    ['src/services/**'],
    [REACT, forbidDirectories(...UI_LAYERS)],
  ),
  restrictAppImports(
    ['src/radio/**'],
    [
      REACT,
      FIREBASE,
      REDUX,
      forbidDirectories(...UI_LAYERS, 'store', 'services'),
    ],
  ),
  restrictAppImports(
    ['src/utils/**'],
    [
      REACT,
      FIREBASE,
      REDUX,
      forbidDirectories(...UI_LAYERS, 'store', 'services', 'radio'),
    ],
  ),
  restrictImports(['src/platform/**'], [forbidDirectories('dev', 'desktop')]),
  restrictImports(
    ['functions/**'],
    [forbidDirectories('dev', 'desktop', 'src')],
  ),
  restrictImports(['desktop/**'], [forbidDirectories('dev', 'platform')]),
];
