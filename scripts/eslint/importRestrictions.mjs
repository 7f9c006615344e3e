const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-documents/picker',
  'react-native-haptic-feedback',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-share',
];

const COMMON_PATTERNS = [
  { regex: '^(\\.\\./)+(dev|test)(/|$)', message: 'src must build without dev/ and test/.' },
  {
    regex: '^date-fns(/fp|/locale)?$',
    message: 'Metro does not tree-shake. Import one function or locale by its subpath.',
  },
  {
    regex: '^@react-native-vector-icons/[^/]+$',
    message: 'Import from /static. The default entry bundles a second copy of the font.',
  },
];

const NATIVE_MODULES = {
  group: [...NATIVE_ONLY_PACKAGES, '**/services/native', './native'],
  message: 'Native modules load only through src/lib/services/native. Use the injected Services.',
};
const FILE_TRANSFERS = {
  group: ['@dr.pogodin/react-native-fs'],
  importNames: ['downloadFile', 'uploadFiles'],
  message: 'The app is offline only and must not use network APIs.',
};
const PAGES = {
  regex: '^(\\.\\./)+(App|pages)(/|$)',
  message: 'Imports go from pages to components to lib.',
};
const COMPONENTS = { regex: '^(\\.\\./)+components(/|$)', message: PAGES.message };
const REACT = {
  regex: '^(@react-|(@[^/]+/)?react($|[-/]))',
  message: 'This directory is pure TypeScript and must not depend on React or React Native.',
};

function restrictImports(directoryGlob, patterns) {
  return {
    files: [`${directoryGlob}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...COMMON_PATTERNS, ...patterns] }] },
  };
}

// ESLint does not merge rule options: the last entry that matches a file is its complete list.
export const importRestrictions = [
  restrictImports('src', [NATIVE_MODULES]),
  restrictImports('src/components', [NATIVE_MODULES, PAGES]),
  restrictImports('src/lib', [NATIVE_MODULES, PAGES, COMPONENTS]),
  restrictImports('src/lib/services/native', [FILE_TRANSFERS, PAGES, COMPONENTS]),
  restrictImports('src/lib/{comparison,fit,import-export,length,records,search}', [
    NATIVE_MODULES,
    PAGES,
    COMPONENTS,
    REACT,
  ]),
];
