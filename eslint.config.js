const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', '**/*.test.{ts,tsx}', 'e2e/jest/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-location',
  'expo-secure-store',
  'expo-sharing',
  'react-native-quick-crypto',
  '**/modules/*',
];

const DEV_IMPORTS = {
  group: ['**/dev/*', '**/__tests__/*', '**/e2e/*'],
  message: 'Production code imports nothing from dev/ or from tests.',
};

const NATIVE_IMPORTS = {
  group: [...NATIVE_ONLY_LIBRARIES, '**/device/*'],
  message: 'Only src/services/device imports native-only libraries.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'contexts'];
const STATE_LAYERS = ['reducers', 'selectors', 'store'];

/** Returns a config that forbids `files` to import from `upperLayers`. */
function restrictImports(files, upperLayers) {
  const layerImports = upperLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}(/|$)`,
    message: 'Imports point one way: screens, state, services, lib, types.',
  }));
  const patterns = [DEV_IMPORTS, NATIVE_IMPORTS, ...layerImports];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const TEXT_PROPS =
  '/^(label|title|message|note|placeholder|accessibilityLabel|accessibilityHint)$/';
const LITERAL_TEXT_SELECTORS = [
  'JSXText[value=/[A-Za-z]/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  `JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/[A-Za-z]/]`,
];

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and they parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  restrictImports(['App.tsx', 'src/**'], []),
  restrictImports(['src/components/**'], ['screens']),
  restrictImports(['src/reducers/**', 'src/selectors/**'], UI_LAYERS),
  restrictImports(['src/services/**'], [...UI_LAYERS, ...STATE_LAYERS]),
  restrictImports(
    ['src/lib/**', 'src/types/**'],
    [...UI_LAYERS, ...STATE_LAYERS, 'services'],
  ),
  {
    files: ['index.ts', 'src/services/device/**', 'modules/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  { files: ['App.tsx', 'src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map(selector => ({
          selector,
          message: 'User-visible text belongs in src/locales.',
        })),
      ],
    },
  },
]);
