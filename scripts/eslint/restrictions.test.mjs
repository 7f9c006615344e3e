import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { ESLint } from 'eslint';

const PAGE = 'src/pages/checker/Example.tsx';
const COMPONENT = 'src/components/Example.tsx';
const LIB = 'src/lib/state/example.ts';
const PURE_LIB = 'src/lib/fit/example.ts';
const ADAPTER = 'src/lib/services/native/example.ts';
const TEST = 'src/lib/fit/example.test.ts';

const eslint = new ESLint();

async function hasRestrictionError(filePath, code) {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  assert.equal(fatalErrorCount, 0, `Cannot parse: ${code}`);
  return messages.some(message => message.ruleId.startsWith('no-restricted-'));
}

function testRejects(filePath, code) {
  test(`rejects ${code} in ${filePath}`, async () => {
    assert.equal(await hasRestrictionError(filePath, code), true);
  });
}

function testAccepts(filePath, code) {
  test(`accepts ${code} in ${filePath}`, async () => {
    assert.equal(await hasRestrictionError(filePath, code), false);
  });
}

describe('network APIs', () => {
  testRejects(PAGE, 'fetch(url)');
  testRejects(LIB, 'globalThis.fetch(url)');
  testRejects(LIB, 'global.fetch(url)');
  testRejects(LIB, 'window.fetch(url)');
  testRejects(LIB, 'new XMLHttpRequest()');
  testRejects(COMPONENT, 'new WebSocket(url)');
  testRejects(ADAPTER, 'new EventSource(url)');
  testRejects(ADAPTER, "import { downloadFile } from '@dr.pogodin/react-native-fs'");
  testRejects(ADAPTER, "import { uploadFiles } from '@dr.pogodin/react-native-fs'");
  testRejects(ADAPTER, "import * as fs from '@dr.pogodin/react-native-fs'");
});

describe('built-ins that Hermes lacks', () => {
  testRejects(LIB, 'new TextDecoder()');
  testRejects(LIB, 'crypto.randomUUID()');
  testRejects(LIB, 'structuredClone(input)');
  testRejects(LIB, 'rows.toSorted()');
  testRejects(LIB, 'Object.groupBy(rows, getKey)');
  testRejects(LIB, 'Map.groupBy(rows, getKey)');
  testRejects(LIB, 'Array.fromAsync(rows)');
  testRejects(LIB, 'Iterator.from(rows)');
  testRejects(LIB, 'rowsById.values().map(getKey)');
  testRejects(LIB, 'text.matchAll(pattern).toArray()');
  for (const name of ['ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
    testRejects(LIB, `new Intl.${name}('ja')`);
  }
  testAccepts(LIB, 'Object.values(record).map(getKey)');
  testAccepts(LIB, '[...rowsById.values()].map(getKey)');
  testAccepts(LIB, "new Intl.Collator('ja')");
  testAccepts(TEST, 'rows.toSorted()');
});

describe('import direction', () => {
  testRejects(LIB, "import '../../components/Button'");
  testRejects(LIB, "import '../../pages/RootNavigator'");
  testRejects(PURE_LIB, "import '../../components/Button'");
  testRejects(ADAPTER, "import '../../../components/Button'");
  testRejects(COMPONENT, "import '../pages/RootNavigator'");
  testRejects(PAGE, "import '../../../dev/fakes/createSqlJsDriver'");
  testRejects(PAGE, "import('../../../dev/fakes/createSqlJsDriver')");
  testRejects(PURE_LIB, "import '../../../test/builders'");
  testAccepts(PAGE, "import '../../components/Button'");
  testAccepts(COMPONENT, "import '../lib/theme/tokens'");
  testAccepts(TEST, "import '../../../test/builders'");
});

describe('native-only packages', () => {
  testRejects(PAGE, "import 'react-native-share'");
  testRejects(COMPONENT, "import 'react-native-haptic-feedback'");
  testRejects(LIB, "import 'react-native-nitro-sqlite'");
  testRejects(PAGE, "import '../../lib/services/native/haptics'");
  testRejects('src/lib/services/example.ts', "import './native/haptics'");
  testAccepts(ADAPTER, "import { mkdir } from '@dr.pogodin/react-native-fs'");
  testAccepts(PAGE, "import '@react-navigation/native'");
});

describe('pure TypeScript directories', () => {
  for (const name of ['comparison', 'fit', 'import-export', 'length', 'records', 'search']) {
    testRejects(`src/lib/${name}/example.ts`, "import 'react'");
  }
  testRejects(PURE_LIB, "import 'react-native'");
  testRejects(PURE_LIB, "import '@shopify/react-native-skia'");
  testAccepts(PURE_LIB, "import 'valibot'");
  testAccepts(LIB, "import 'react'");
});

describe('bundle size', () => {
  testRejects(LIB, "import 'date-fns'");
  testRejects(LIB, "import 'date-fns/locale'");
  testRejects(COMPONENT, "import '@react-native-vector-icons/material-design-icons'");
  testAccepts(LIB, "import 'date-fns/format'");
  testAccepts(LIB, "import 'date-fns/locale/ja'");
  testAccepts(COMPONENT, "import '@react-native-vector-icons/material-design-icons/static'");
});

describe('web branches', () => {
  testRejects(COMPONENT, "Platform.OS === 'web'");
  testRejects(COMPONENT, "'web' !== Platform.OS");
  testRejects(COMPONENT, "switch (Platform.OS) { case 'web': }");
  testRejects(COMPONENT, 'Platform.select({ web: 1, default: 0 })');
  testAccepts(COMPONENT, "Platform.OS === 'android'");
});
