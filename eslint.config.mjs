import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'ui', 'document', 'settings', 'storage', 'platform'],
  screens: ['ui', 'document', 'settings', 'storage', 'platform', 'editor-protocol'],
  ui: ['settings'],
  document: ['storage', 'platform', 'editor-protocol', 'text'],
  settings: ['storage', 'editor-protocol'],
  storage: ['platform', 'editor-protocol'],
  platform: [],
  'editor-page': ['editor-protocol', 'text'],
  'editor-protocol': [],
  text: [],
};

const importZones = [
  { target: './src', from: ['./dev', './test', './benchmark', './scripts'] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((allowedDirectory) => `./${allowedDirectory}`),
  })),
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', 'generated', 'documents', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: { eqeqeq: 'error', curly: ['error', 'multi-line'] },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['{src,modules,dev,scripts,benchmark}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.json'] })] },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
);
