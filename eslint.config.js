const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const typescript = require('typescript-eslint')

const TIERS = ['primitives', 'features', 'sections', 'screens']
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**']

function restrictImports(files, patterns) {
  const devPattern = {
    group: ['**/dev/**', '@/testing/**', 'react-native-web', 'react-dom', 'hls.js'],
    message: 'The app must build without development and test code.',
  }
  const dateFnsPath = {
    name: 'date-fns',
    message: 'Import by subpath: Metro bundles the whole index.',
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [dateFnsPath], patterns: [devPattern, ...patterns] },
      ],
    },
  }
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', 'dev/dist', 'src/api/schema.gen.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The type check covers these rules, which parse every imported module again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TEST_FILES, extends: [typescript.configs.disableTypeChecked] },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Hermes does not implement it.',
          }),
        ),
        { property: 'toSorted', message: 'Hermes does not implement it.' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(
    ['src/lib/**'],
    [
      {
        group: ['react', 'react-native', '@/components/**', '@/hooks/**', '@/stores/**'],
        message: 'lib/ holds pure rules.',
      },
    ],
  ),
  ...TIERS.slice(0, -1).map((tier, index) =>
    restrictImports(
      [`src/components/${tier}/**`],
      [
        {
          group: TIERS.slice(index + 1).map((higherTier) => `**/${higherTier}/**`),
          message: `${tier} must not import from a higher tier.`,
        },
      ],
    ),
  ),
])
