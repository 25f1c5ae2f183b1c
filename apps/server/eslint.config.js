import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];

const STAND_INS = {
  regex: '(^|/)(dev|test)/',
  message: 'Release code must not import dev/ or test/.',
};
const MODULES = {
  regex: '(^|/)modules/',
  message: 'common/ and pipeline/ must not import modules/.',
};
const HTTP_AND_DATABASE = {
  regex: '^(express|pg|graphile-worker)$|(^|/)common/(http|database)',
  message: 'pipeline/ must not import Express or the database.',
};
const REPOSITORIES = {
  regex: '\\.repository\\.js$',
  message: 'Routes reach a repository through a service.',
};
const ROUTES = {
  regex: '^express$|\\.routes\\.js$',
  message: 'Services and repositories must not import Express or routes.',
};
const SERVICES = {
  regex: '\\.service\\.js$',
  message: 'Repositories must not import services.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '.storage'] },
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.ts'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports(['src/**', 'scripts/**'], []),
  restrictImports(['src/common/**'], [MODULES]),
  restrictImports(['src/pipeline/**'], [MODULES, HTTP_AND_DATABASE]),
  restrictImports(['src/modules/**/*.routes.ts'], [REPOSITORIES]),
  restrictImports(['src/modules/**/*.service.ts'], [ROUTES]),
  restrictImports(['src/modules/**/*.repository.ts'], [ROUTES, SERVICES]),
  {
    files: ['src/**/*.ts'],
    ignores: [...TEST_FILES, '**/*.repository.ts', 'src/common/database.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "CallExpression[callee.property.name='query']",
          message: 'SQL belongs in a repository.',
        },
      ],
    },
  },
);
