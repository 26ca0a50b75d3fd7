const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const NETWORK_APIS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
  'navigator',
];
const OFFLINE = 'Remate makes no network calls.';

/** The folders of src/, lowest first: each imports only from those before it. */
const RULE_LAYERS = ['chess', 'catalogue', 'training', 'storage'];
const SCREEN_LAYERS = [
  'state',
  'device',
  'sound',
  'theme',
  'i18n',
  'board',
  'components',
  'navigation',
  'features',
  'startup',
];
const LAYERS = [...RULE_LAYERS, ...SCREEN_LAYERS];

const importsFrom = (folders) => `^(\\.\\./)+(${folders.join('|')})(/|$)`;

function importRules(layer) {
  const above = LAYERS.includes(layer) ? LAYERS.slice(LAYERS.indexOf(layer) + 1) : [];
  const patterns = [
    {
      regex: '^((\\.\\.?/)+(dev|test|tools|e2e|bench)|chess\\.js|chessops)(/|$)',
      message: 'The app ships without it.',
    },
    { regex: '^expo(/fetch|-file-system)', message: OFFLINE },
    { regex: '^react-native$', importNames: ['Linking'], message: OFFLINE },
  ];
  if (above.length > 0) patterns.push({ regex: importsFrom(above), message: `It lies above ${layer}/.` });
  if (RULE_LAYERS.includes(layer)) {
    patterns.push({
      regex: '^(react|@?expo|zustand|@react-navigation)',
      message: 'Rules hold no React.',
    });
  }
  if (layer === 'board') {
    patterns.push({
      regex: `${importsFrom(['catalogue', 'training', 'storage', 'state'])}|/chess/(?!(piece|square)$)`,
      message: 'The board knows no rules.',
    });
  }
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = [
  { ignores: ['**/dist/', 'build/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  ...expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // A constant and its type may share a name; tsc reports real redeclarations.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TESTS,
    rules: {
      ...importRules(),
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportExpression', message: 'Only static imports are checked.' },
      ],
      'no-restricted-globals': ['error', ...NETWORK_APIS.map((name) => ({ name, message: OFFLINE }))],
      'no-restricted-properties': [
        'error',
        ...NETWORK_APIS.map((property) => ({ property, message: OFFLINE })),
      ],
    },
  },
  {
    files: ['src/features/*/feature.ts'],
    // A screen is required when it is first opened, and `typeof import` gives it its type back.
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^\\./screens/\\w+$'] }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  ...LAYERS.map((layer) => ({
    files: [`src/${layer}/**`],
    ignores: TESTS,
    rules: importRules(layer),
  })),
];
