import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const NO_STAND_INS = { group: ['**/dev/**', '**/test/**'], message: 'Shipped code takes no stand-ins.' };
const NO_ADAPTERS = {
  group: ['**/browser/*', '**/phone/*', '**/editor/*', '**/native/*'],
  message: "Only an entry point chooses a shell's adapters.",
};
const NO_INTERFACE = {
  group: ['**/components/**', '**/screens/**', '**/App'],
  message: 'Services know no screen.',
};
const NO_STATE = {
  group: ['**/screens/**', '**/store/**', '**/*Slice', '**/Services', '**/AudioEngine', 'react-redux'],
  caseSensitive: true,
  message: 'Components take props and give callbacks.',
};

const NO_LODASH_INDEX = {
  name: 'lodash-es',
  message: 'Import "lodash-es/<function>": Metro and Jest would load all 640 modules.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { paths: [NO_LODASH_INDEX], patterns: [NO_STAND_INS, ...patterns] }],
  },
});

export default defineConfig(
  globalIgnores(['build', 'dist', 'test-results', 'android', 'ios']),
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } } },
  { rules: { 'no-restricted-imports': ['error', NO_LODASH_INDEX] } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['{src,web,dev}/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,web,dev,scripts,bench}/**/*.{ts,tsx}', '*.mts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  forbid(['index.js', 'web/**']),
  forbid(['src/**'], NO_ADAPTERS),
  forbid(['src/components/**'], NO_ADAPTERS, NO_STATE),
  forbid(['src/services/**'], NO_ADAPTERS, NO_INTERFACE),
  forbid(['src/services/**/{browser,phone,editor,native}/**'], NO_INTERFACE),
);
