import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this.';
const URL_MESSAGE = "React Native's global is not WHATWG-compliant. Import whatwg-url-minimum.";

const TOOLING_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|bench)/',
  message: 'The app must not import development tooling.',
};
const PLATFORM_IMPORTS = {
  regex: '^\\.{1,2}/(.*/)?platform/',
  message: 'Only index.js imports src/platform/. Use the interfaces in src/services/.',
};
const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@op-engineering/*',
    '@react-native-camera-roll/*',
    '@react-native-clipboard/*',
    '@react-native-documents/*',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera*',
  ],
  message: 'Only src/platform/ imports a native-only library.',
};
const DEVICE_API_IMPORTS = {
  regex: '^react-native$',
  importNames: ['Alert', 'AppState', 'BackHandler', 'Linking', 'NativeModules', 'Platform'],
  message: 'Use the interfaces in src/services/.',
};
const SCREEN_IMPORTS = {
  regex: '^(\\.\\./)+screens/',
  message: 'Shared code must not import a screen.',
};
const UI_IMPORTS = {
  regex: '^(\\.\\./)+(screens|components|hooks|navigation|i18n)/',
  message: 'Imports point from screens to stores, and from stores to domain, storage and services.',
};
const STORE_IMPORTS = { regex: '^(\\.\\./)+stores/', message: UI_IMPORTS.message };
const IMPURE_IMPORTS = {
  regex: '^(react|zustand|(\\.\\./)+(storage|services)/)',
  message: 'src/domain/ has no React and no I/O.',
};

const APP_RESTRICTIONS = [
  TOOLING_IMPORTS,
  PLATFORM_IMPORTS,
  NATIVE_LIBRARY_IMPORTS,
  DEVICE_API_IMPORTS,
];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['android/', 'build/', 'coverage/', 'screenshots/', 'test-results/']),
  js.configs.recommended,
  typescriptEslint.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map((name) => ({ name, message: URL_MESSAGE })),
        ...['TextDecoder', 'structuredClone', 'crypto', 'WebAssembly', 'Iterator'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no regex v flag.' },
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  restrictImports(['src/**'], APP_RESTRICTIONS),
  restrictImports(['src/{components,hooks}/**'], [...APP_RESTRICTIONS, SCREEN_IMPORTS]),
  restrictImports(['src/stores/**'], [...APP_RESTRICTIONS, UI_IMPORTS]),
  restrictImports(
    ['src/{storage,services,types,utils}/**'],
    [...APP_RESTRICTIONS, UI_IMPORTS, STORE_IMPORTS],
  ),
  restrictImports(
    ['src/domain/**'],
    [...APP_RESTRICTIONS, UI_IMPORTS, STORE_IMPORTS, IMPURE_IMPORTS],
  ),
  restrictImports(['src/platform/**'], [TOOLING_IMPORTS, UI_IMPORTS, STORE_IMPORTS]),
  restrictImports(['index.js'], [TOOLING_IMPORTS]),
);
