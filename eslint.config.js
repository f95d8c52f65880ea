const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**', 'playwright.config.ts'];
const SHIPPED = ['index.ts', 'src/**', 'editor/**'];

/** The folders of src/, top to bottom. Each imports only from those after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'modules',
  'components',
  'state',
  'lib',
  'theme',
  'domain',
];

const importsPointDown = LAYERS.flatMap((upper, index) =>
  LAYERS.slice(index + 1).map((lower) => ({
    target: `./src/${lower}`,
    from: `./src/${upper}`,
    ...(upper === 'navigation' && lower === 'modules' && { except: ['./routes.ts'] }),
  })),
);

const featuresStayApart = readdirSync(`${__dirname}/src/modules`).map((feature) => ({
  target: `./src/modules/${feature}`,
  from: './src/modules',
  except: [`./${feature}`],
  message: 'Features meet through navigation and the store.',
}));

const toolingStaysOut = { target: ['./index.ts', './src', './editor'], from: ['./dev', './test'] };

const OFFLINE = 'Doba makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const MISSING_IN_HERMES = ['toSorted', 'groupBy'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '.expo', 'android', 'ios', 'coverage', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(test)?/' },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      // Actions report their own failures, so a button may call one without awaiting it.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...importsPointDown, ...featuresStayApart, toolingStaysOut] },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: OFFLINE,
        })),
        ...MISSING_IN_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: OFFLINE },
        ...['lucide-react-native', 'date-fns', 'date-fns/locale', '@expo-google-fonts/inter'].map(
          (name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro does not tree-shake. Import the single file.',
          }),
        ),
      ],
    },
  },
  {
    files: ['src/modules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(services|database|repository)$/]',
          message: 'Screens call actions and queries.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,theme}/**', 'src/lib/{i18n,report}/**'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-native*', 'expo*', '@/lib/device/*', '@/lib/storage/*'],
              message: 'The desktop editor uses this code too.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take `now` as an argument.',
        },
      ],
    },
  },
]);
