import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const untyped = [
  '**/*.test.{ts,tsx}',
  'test/!(emulators)/**',
  'app/jest/**',
  'settings/**',
  '**/*.{js,cjs,mjs}',
];

export default defineConfig(
  globalIgnores(['**/build/', '.hemline/', 'app/ios/', 'app/android/']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      // These are slow, and the code has no enums and few classes.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unsafe-enum-assignment': 'off',
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['{app,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['{app,domain,engine,functions}/src/**'], rules: { 'no-console': 'error' } },
  {
    files: ['functions/src/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@hemline/engine/*'],
              allowTypeImports: true,
              message: 'Use import(), so that light functions start without the engine.',
            },
          ],
        },
      ],
    },
  },
  {
    files: untyped,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
