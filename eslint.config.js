const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.*', 'test/**'];

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'files',
  'database',
  'domain',
];
const PRESENTATION_DIRECTORIES = ['components', 'theme', 'i18n', 'images'];

const toSourcePaths = names => names.map(name => `./src/${name}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
    // Screens take their prop types from the route list.
    except: layer === 'screens' ? ['./routes.ts'] : [],
  })),
  {
    target: toSourcePaths(PRESENTATION_DIRECTORIES),
    from: toSourcePaths(LAYERS.filter(layer => layer !== 'domain')),
  },
  {
    target: toSourcePaths(['domain', 'database']),
    from: toSourcePaths(PRESENTATION_DIRECTORIES),
  },
  {
    target: toSourcePaths([...LAYERS, ...PRESENTATION_DIRECTORIES, 'App.tsx']),
    from: './src/services/native',
  },
  { target: './src', from: ['./dev', './test', './scripts'] },
];

module.exports = [
  { ignores: ['android', 'ios', 'build', '**/.expo', 'test-results'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    rules: {
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },

  {
    files: ['*.js', 'scripts/**', 'dev/**', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    settings: {
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.json'] } },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text'],
          message: 'Use AppText, which applies the theme font and colour.',
        },
      ],
    },
  },
];
