const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const JEST_FILES = ['test/**', '**/__tests__/**'];
const NODE_FILES = ['**/*.config.js', 'scripts/**', 'plugins/**', 'e2e/**', 'bench/**', 'dev/*.js'];
const DEVELOPMENT_FILES = [...JEST_FILES, ...NODE_FILES, 'dev/**'];

// NativeWind drops these classes on a phone, or applies them without their condition.
const BROWSER_ONLY_CLASSES = [
  'grid',
  'block',
  'inline(-\\w+)?',
  'fixed',
  'sticky',
  'truncate',
  'outline(-\\S+)?',
  '(backdrop-)?blur(-\\S+)?',
  '(grid|space|divide|whitespace|object|bg-gradient)-\\S+',
  'overflow-([xy]-)?(auto|scroll)',
  '[wh]-(fit|min|max)',
  'max-w-prose',
  'tabular-nums',
  'text-(start|end|ellipsis)',
  '\\S+\\[calc\\S+',
  '(first|last|odd|even|hover):\\S+',
];
const TYPOGRAPHY_CLASSES = ['font-\\w+', 'italic', 'text-(xs|sm|base|lg|\\d?xl)'];
const CLASS_NAME_SCOPE =
  ':matches(JSXAttribute[name.name=/[cC]lassName$/], CallExpression[callee.name=/^(cva|mergeClassNames)$/], VariableDeclarator[id.name=/class_?name/i])';

const RESTRICTED_PATHS = [
  {
    name: 'react-native',
    importNames: ['Modal', 'Alert'],
    message: 'It draws above the app lock. Use Dialog or BottomSheet.',
  },
  {
    name: 'react-native-screens',
    importNames: ['FullWindowOverlay'],
    message: 'It draws above the app lock. Use Overlay.',
  },
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'zod', message: 'Import zod/v3, which is less than half the size.' },
];
const UNSCALED_TEXT_PATH = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  message: 'Use the component in components/ui, which applies the text size setting.',
};
const DEVELOPMENT_IMPORTS = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|e2e|bench|scripts)/',
  message: 'App code must not import development code.',
};

const UNSUPPORTED_PROPERTIES = [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'toSorted',
  'groupBy',
].map((property) => ({ property, message: 'Hermes may lack it.' }));
const LOCK_BYPASS_PROPERTIES = [
  {
    object: 'BackHandler',
    property: 'addEventListener',
    message: 'It runs behind the app lock. Use useHardwareBack.',
  },
  ...['announceForAccessibility', 'announceForAccessibilityWithOptions'].map((property) => ({
    property,
    message: 'It speaks behind the app lock. Use useAnnouncement or announceMessage.',
  })),
];

function restrictClasses(classPatterns, message) {
  const pattern = `/(^|[\\s:])(${classPatterns.join('|')})(\\s|$)/`;
  return {
    selector: `${CLASS_NAME_SCOPE} :matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`,
    message,
  };
}

function restrictImports({ paths = [...RESTRICTED_PATHS, UNSCALED_TEXT_PATH], patterns = [] }) {
  return {
    'no-restricted-imports': ['error', { paths, patterns: [DEVELOPMENT_IMPORTS, ...patterns] }],
  };
}

function defineBoundary(files, regex, message) {
  return { files, ignores: JEST_FILES, rules: restrictImports({ patterns: [{ regex, message }] }) };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    ignores: DEVELOPMENT_FILES,
    rules: {
      ...restrictImports({}),
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
      ],
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES, ...LOCK_BYPASS_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        restrictClasses(BROWSER_ONLY_CLASSES, 'This class works only in a browser.'),
        restrictClasses(TYPOGRAPHY_CLASSES, 'Use the variant and weight props of Text.'),
      ],
    },
  },
  defineBoundary(
    ['lib/**', 'schemas/**', 'constants/**'],
    '^(react|expo|@/(adapters|app|components|context|db|hooks|stores)/)',
    'Pure modules import no React, Expo or database code.',
  ),
  defineBoundary(
    ['db/**'],
    '^(react|expo|@/(adapters|app|components|context|hooks|stores)/)',
    'Database modules import no React or Expo code.',
  ),
  defineBoundary(
    ['app/**', 'components/**'],
    '^@/(adapters|db)(/|$)',
    'Reach the database through a hook, and an adapter through useAdapters.',
  ),
  {
    files: ['components/ui/{text/Text,inputs/TextInput}.jsx'],
    rules: restrictImports({ paths: RESTRICTED_PATHS }),
  },
  {
    files: [
      'hooks/{useAnnouncement,useHardwareBack}.js',
      'components/ui/feedback/announcements.js',
    ],
    rules: { 'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES] },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  {
    files: JEST_FILES,
    extends: [jest.configs['flat/recommended']],
    languageOptions: { globals: globals.node },
    rules: { 'jest/no-conditional-in-test': 'error' },
  },
]);
