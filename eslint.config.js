import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

// Each list runs from the top layer to the bottom one. A layer imports only from the layers after it.
const serverModuleLayers = [
  ['privacy'],
  ['overview', 'insights', 'payouts', 'imports', 'moderation', 'leavers', 'onboarding'],
  ['expenses', 'advances'],
  [
    'approvals',
    'news',
    'company',
    'surveys',
    'events',
    'chat',
    'pools',
    'deals',
    'rides',
    'benefits',
    'cards',
  ],
  ['auth', 'notifications'],
  ['people', 'rates', 'receipts'],
  ['files', 'settings'],
  ['audit'],
];
const appLayers = [
  ['navigation'],
  ['screens'],
  ['modals'],
  ['templates'],
  ['layout'],
  ['components', 'charts'],
  ['context'],
  ['services'],
  ['lib'],
  ['config', 'i18n', 'locales'],
];

const appSource = ['mobile/src/**/*.{ts,tsx}', 'mobile/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'];
const nodeSource = ['{core,server}/src/**/*.ts', 'dev/server/**/*.ts', 'bench/**/*.ts'];

const otherWorkspaceImport = {
  regex: '^@parvis/(?!core/)|^(\\.\\./)+(core|server|mobile|dev|test|bench)/',
  message: 'Product source imports only its own workspace and @parvis/core.',
};
const largeModuleImport = {
  regex: '^(zod|date-fns|date-fns/locale|lucide-react-native|@parvis/core/api/.*)$',
  allowTypeImports: true,
  message: 'This adds hundreds of kilobytes to the app. Import a single module, or only types.',
};

function forbidDirectories(names) {
  return names.map((name) => ({
    regex: `^(\\.\\./)+${name}/`,
    message: `${name}/ is not below this layer.`,
  }));
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [otherWorkspaceImport, ...patterns] }] },
  };
}

function checkTypes(files, project) {
  return {
    files,
    languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...typescriptEslint.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'max-lines': ['error', 300],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'mobile/{android,ios}']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // TypeScript already checks these four.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-nested-ternary': 'error',
    },
  },
  { ignores: appSource, rules: { 'expo/no-env-var-destructuring': 'off' } },
  checkTypes(nodeSource, 'tsconfig.node.json'),
  checkTypes(appSource, 'tsconfig.app.json'),
  checkTypes(['mobile/web/serviceWorker.ts'], 'tsconfig.worker.json'),
  { files: ['**/*.mts'], extends: [typescriptEslint.configs.recommended] },

  restrictImports(['{core,server}/src/**/*.ts'], []),
  restrictImports(['core/src/{rules,messages}/**/*.ts'], [largeModuleImport, ...forbidDirectories(['api'])]),
  restrictImports(['server/src/{platform,ports,schema}/**/*.ts'], forbidDirectories(['modules'])),
  serverModuleLayers.map((names, index) =>
    restrictImports(
      names.map((name) => `server/src/modules/${name}/**/*.ts`),
      forbidDirectories(serverModuleLayers.slice(0, index + 1).flat()),
    ),
  ),
  restrictImports(['mobile/*.{ts,tsx}'], [largeModuleImport]),
  appLayers.map((names, index) =>
    restrictImports(
      names.map((name) => `mobile/src/${name}/**/*.{ts,tsx}`),
      [largeModuleImport, ...forbidDirectories(appLayers.slice(0, index).flat())],
    ),
  ),
);
