import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const NATIVE_ONLY_PACKAGES = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-secure-store',
  'expo-sharing',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-view-shot',
];

export default defineConfig(
  globalIgnores(['apps/api/', '**/.expo/', '**/dist/', '**/*.gen.ts', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // TypeScript resolves imports itself; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/device/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: the index bundles them all.' },
        ...NATIVE_ONLY_PACKAGES.map((name) => ({
          name,
          message: 'Import it in src/device/native and expose it through DeviceServices.',
        })),
      ],
    },
  },
  {
    files: ['**/__tests__/**'],
    extends: [typescriptConfigs.disableTypeChecked],
  },
);
