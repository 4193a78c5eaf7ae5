const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const BASE = ['domain', 'utils', 'data', 'types'];

/** For each source directory, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'components', 'hooks', 'redux', ...BASE],
  screens: ['components', 'hooks', 'redux', ...BASE],
  components: BASE,
  hooks: ['redux', ...BASE],
  redux: BASE,
  lib: ['modules', ...BASE],
  domain: ['utils', 'data', 'types'],
  utils: ['data', 'types'],
  data: ['types'],
  types: [],
  modules: [],
  dev: ['app', 'lib', 'components', ...BASE],
};
const SOURCE_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);

function createImportZone(target, allowedDirectories) {
  const forbiddenDirectories = [...SOURCE_DIRECTORIES, 'test', 'scripts'].filter(
    (directory) => directory !== target && !allowedDirectories.includes(directory),
  );
  return { target, from: forbiddenDirectories };
}

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-print',
  'expo-sharing',
  'react-native-webview',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const HERMES_PROPERTY_BANS = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((ban) => ({ ...ban, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_BAN = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"]' +
    '[property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/]',
  message: HERMES_MESSAGE,
};

const COLOR_PATTERN = String.raw`/#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})\b|(rgb|hsl)a?\(|^(white|black|red|green|blue|gr[ae]y|orange)$/i`;

const COLOR_LITERAL_BAN = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Colour literals belong in components/theme or data/palette.ts.',
};

const SOURCE_FILES = ['index.ts', ...SOURCE_DIRECTORIES.map((name) => `${name}/**/*.{ts,tsx}`)];

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', 'test-results', '**/.expo']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript reports unknown imports, and these rules parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: SOURCE_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            createImportZone('index.ts', ['app', 'lib']),
            ...Object.entries(ALLOWED_IMPORTS).map((entry) => createImportZone(...entry)),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': ['error', ...HERMES_PROPERTY_BANS],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_BAN, COLOR_LITERAL_BAN],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: ['lib/**', 'dev/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_PACKAGES] },
  },
  {
    files: ['components/theme/**', 'data/palette.ts'],
    rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER_BAN] },
  },
]);
