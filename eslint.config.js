const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const UNIT_TESTS = '**/*.test.{ts,tsx}';

/** Directories of src/, highest layer first. A layer imports only itself and the layers below. */
const LAYERS = [
  ['shell'],
  ['navigation'],
  ['features'],
  ['api', 'components', 'db', 'hooks', 'i18n', 'services', 'stores', 'sync'],
  ['adapters'],
  ['lib', 'theme'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from higher layers to lower layers (docs/architecture.md).',
}));

const developmentZone = {
  target: ['./src', './index.ts'],
  from: ['./benchmark', './dev', './scripts', './server', './test'],
  message: 'The app must build without development, test and server code.',
};

const nativeImplementationPattern = {
  group: ['**/createNative*'],
  message: 'Only an entry point creates native adapters. Use useAdapters().',
};

const capabilityModulePattern = {
  regex:
    '^(@rnmapbox/|@react-native-async-storage/|@react-native-community/|expo-(application|camera|' +
    'clipboard|constants|crypto|device|document-picker|file-system|haptics|image-manipulator|' +
    'image-picker|linking|localization|location|notifications|print|secure-store|sharing|' +
    'splash-screen|sqlite)(/|$))',
  message: 'Only src/adapters imports a native capability module. Use useAdapters().',
};

const reactPattern = {
  regex: '^react(-native)?$',
  message: 'src/sync runs without React.',
};

const capabilityExports = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'Share'],
  message: 'Only src/adapters imports a native capability. Use useAdapters().',
};

const textExports = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: 'Use the components in src/components, which select the font for each script.',
};

function restrictImports(paths, extraPatterns = []) {
  const patterns = [nativeImplementationPattern, capabilityModulePattern, ...extraPatterns];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

const WORD = '/\\p{L}{2}/u';
const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(alt|aria-label|description|hint|label|message|placeholder|subtitle|' +
  'text|title|.+(Hint|Label|Message|Text|Title))$/]';
const TEXT_CONTAINER = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;

const literalTextRestrictions = [
  `JSXText[value=${WORD}]`,
  `${TEXT_ATTRIBUTE} > Literal[value=${WORD}]`,
  `${TEXT_CONTAINER} > Literal[raw=/^["']/][value=${WORD}]`,
  `${TEXT_CONTAINER} > :matches(ConditionalExpression, LogicalExpression) > Literal[raw=/^["']/][value=${WORD}]`,
  `${TEXT_CONTAINER} > TemplateLiteral > TemplateElement[value.cooked=${WORD}]`,
].map((selector) => ({ selector, message: 'Interface text must come from useTranslation().' }));

const COLOR = '/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\\b|\\b(rgb|hsl)a?\\(\\s*\\d/i';
const colorRestrictions = [`Literal[value=${COLOR}]`, `TemplateElement[value.raw=${COLOR}]`].map(
  (selector) => ({ selector, message: 'Colour literals belong in src/theme.' }),
);

module.exports = defineConfig([
  globalIgnores(['server/', 'src/api/generated/', '**/.expo/', '**/dist/', 'android/', 'ios/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      // The compiler makes these checks, and each rule parses every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|wasm)$'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'index.ts'],
    ignores: [UNIT_TESTS],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
      'no-restricted-syntax': ['error', ...literalTextRestrictions, ...colorRestrictions],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**', UNIT_TESTS],
    rules: restrictImports([capabilityExports, textExports]),
  },
  { files: ['src/components/**'], rules: restrictImports([capabilityExports]) },
  { files: ['src/sync/**'], rules: restrictImports([], [reactPattern]) },
]);
