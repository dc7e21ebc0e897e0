import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A feature may import only those before it, which rules out cycles.
const FEATURE_ORDER = [
  'auth',
  'notifications',
  'family',
  'teams',
  'chat',
  'people',
  'clips',
  'events',
  'games',
  'stats',
  'leagues',
  'finances',
  'transfer',
  'settings',
];

const HOOK_RULES = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith('react-hooks/'));

const ban = (regex, message) => ({ regex, message });
const DEV = ban('(^|/)(dev|test|bench)/', 'Only tests and benchmarks import dev tooling.');
const APP = ban('^@app', 'Imports run app → features → shared → domain.');
const FEATURES = ban('^@features', APP.message);
const INTERNALS = ban('^@features/[^/]+/', 'Reach a feature through its index.js.');
const FIREBASE = ban('^firebase/', 'Only api files and adapters talk to Firebase.');
const CLIMBING = ban('^(\\.\\./){3}', 'Use an alias.');

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: ['**/*.test.*', ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function featureRules(name) {
  const earlier = FEATURE_ORDER.slice(0, Math.max(FEATURE_ORDER.indexOf(name), 0));
  const others = ban(
    `^@features/(?!${name}/|(${earlier.join('|')})$)`,
    'A feature imports only the index.js of features before it in FEATURE_ORDER.',
  );
  const patterns = [DEV, APP, CLIMBING, others];
  return [
    restrictImports([`src/features/${name}/**`], [...patterns, FIREBASE]),
    restrictImports([`src/features/${name}/services/**`, `src/features/${name}/adapters/**`], patterns),
  ];
}

export default defineConfig([
  globalIgnores(['.local', '**/.expo', '**/dist']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a style function on phones. Use Touchable.',
        },
        { selector: 'Identifier[name="__DEV__"]', message: 'The dev entry hands stand-ins in.' },
        { selector: 'MemberExpression[object.name="Alert"]', message: 'Use askToConfirm or showToast.' },
      ],
    },
  },
  {
    files: ['index.js', 'src/**', 'functions/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-console': 'error' },
  },
  // The hook rules compile every file that they see, and these hold no components.
  {
    files: ['{functions,test,bench}/**/*.js', 'dev/*/**'],
    rules: Object.fromEntries(HOOK_RULES.map((name) => [name, 'off'])),
  },
  { files: ['**/*.test.*', 'test/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['index.js'], [DEV]),
  restrictImports(['src/app/**'], [DEV, INTERNALS, FIREBASE, CLIMBING]),
  restrictImports(['src/shared/**'], [DEV, APP, FEATURES, CLIMBING]),
  ...readdirSync(new URL('src/features', import.meta.url)).flatMap(featureRules),
  restrictImports(
    ['functions/**'],
    [DEV, ban('^\\.\\./(\\.\\./)?\\w+/(?!index\\.js$)', 'Reach another folder through its index.js.')],
  ),
  restrictImports(
    ['functions/domain/**'],
    [DEV, ban('^(firebase|react|expo|node:)|/src/', 'The domain is pure.')],
  ),
]);
