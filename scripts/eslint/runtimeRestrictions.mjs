// Forbids APIs that work in Node and Chromium, so that tests pass, but must not reach a phone.

const NETWORK_MESSAGE = 'The app is offline only and must not use network APIs.';
const HERMES_MESSAGE = 'Hermes does not implement this API, and React Native has no polyfill.';
const WEB_MESSAGE = 'src targets phones only. Inject preview behavior from dev/ through Services.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const MISSING_GLOBALS = ['TextDecoder', 'crypto', 'structuredClone', 'Iterator'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

/** Matches `map.values().filter`, but not `Object.values(record).filter`, an array method. */
const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression',
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]',
  '[object.callee.object.name!="Object"]',
].join('');

const WEB_BRANCH_SELECTORS = [
  'BinaryExpression[left.property.name="OS"][right.value="web"]',
  'BinaryExpression[left.value="web"][right.property.name="OS"]',
  'SwitchStatement[discriminant.property.name="OS"] > SwitchCase[test.value="web"]',
  'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
];

export const runtimeRestrictions = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: ['**/*.test.*'],
  // checkGlobalObject inspects only declared aliases of globalThis.
  languageOptions: { globals: { self: 'readonly', window: 'readonly' } },
  rules: {
    'no-restricted-globals': [
      'error',
      {
        globals: [
          ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        checkGlobalObject: true,
        globalObjects: ['global'],
      },
    ],
    'no-restricted-properties': [
      'error',
      ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
    ],
    'no-restricted-syntax': [
      'error',
      { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ...WEB_BRANCH_SELECTORS.map(selector => ({ selector, message: WEB_MESSAGE })),
      { selector: 'ImportExpression', message: 'import() bypasses no-restricted-imports.' },
    ],
  },
};
