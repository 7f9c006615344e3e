import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { describe, test } from 'node:test';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { listNativePackageNames, readJson, readText } from './projectFiles.mjs';

const SOURCE_PATH = 'android/app/src';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => tagName === 'uses-permission',
});

function readXml(filePath) {
  return xmlParser.parse(readText(filePath));
}

function readPermissions(sourceSetPath) {
  const manifestPath = `${sourceSetPath}/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

function findMatches(filePaths, pattern) {
  return filePaths.flatMap(filePath => [...readText(filePath).matchAll(pattern)]);
}

/** Maps "res/mipmap-hdpi/ic_launcher.png" to "@mipmap/ic_launcher". */
function getFileResourceId(filePath) {
  const { dir, name } = parse(filePath);
  const [type] = parse(dir).name.split('-');
  return `@${type}/${name}`;
}

const sourcePaths = readdirSync(SOURCE_PATH, { recursive: true }).map(name =>
  join(SOURCE_PATH, name),
);
const xmlPaths = sourcePaths.filter(filePath => filePath.endsWith('.xml'));
const { application } = readXml(`${SOURCE_PATH}/main/AndroidManifest.xml`).manifest;

describe('Android project', () => {
  test('has the version of package.json', () => {
    const [, versionName] = readText('android/app/build.gradle').match(/versionName "(.+)"/);

    assert.equal(versionName, readJson('package.json').version);
  });

  test('starts the component that app.json names', () => {
    const activitySource = readText(`${SOURCE_PATH}/main/java/com/rackgauge/app/MainActivity.kt`);
    const [, componentName] = activitySource.match(/getMainComponentName.+"(.+)"/);

    assert.equal(componentName, readJson('app.json').name);
  });

  test('has only well-formed XML files', () => {
    const malformedPaths = xmlPaths.filter(path => XMLValidator.validate(readText(path)) !== true);

    assert.deepEqual(malformedPaths, []);
  });

  test('defines every resource that it references', () => {
    const valueMatches = findMatches(xmlPaths, /<(bool|color|string|style) name="(\w+)"/g);
    const definedIds = new Set([
      ...sourcePaths.map(getFileResourceId),
      ...valueMatches.map(([, type, name]) => `@${type}/${name}`),
    ]);
    // AppCompat defines the resources with the abc_ prefix.
    const referencedIds = findMatches(xmlPaths, /@\w+\/(?!abc_)\w+/g).map(([id]) => id);

    assert.deepEqual(
      referencedIds.filter(id => !definedIds.has(id)),
      [],
    );
  });

  test('is portrait only', () => {
    assert.equal(application.activity['android:screenOrientation'], 'portrait');
  });
});

describe('Android permissions', () => {
  test('main declares only storage permissions, capped at API 28', () => {
    const attributes = { 'android:maxSdkVersion': '28', 'tools:node': 'replace' };

    assert.deepEqual(readPermissions(`${SOURCE_PATH}/main`), [
      { 'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE', ...attributes },
      { 'android:name': 'android.permission.READ_EXTERNAL_STORAGE', ...attributes },
    ]);
  });

  test('release removes INTERNET', () => {
    assert.deepEqual(readPermissions(`${SOURCE_PATH}/release`), [
      { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    ]);
  });

  test('debug declares INTERNET for Metro', () => {
    assert.deepEqual(readPermissions(`${SOURCE_PATH}/debug`), [
      { 'android:name': 'android.permission.INTERNET' },
    ]);
  });

  test('native packages add only VIBRATE and WRITE_EXTERNAL_STORAGE', () => {
    const permissionNames = listNativePackageNames()
      .flatMap(packageName => readPermissions(`node_modules/${packageName}/android/src/main`))
      .map(permission => permission['android:name']);

    assert.deepEqual(
      new Set(permissionNames),
      new Set(['android.permission.VIBRATE', 'android.permission.WRITE_EXTERNAL_STORAGE']),
    );
  });
});

describe('Android backup', () => {
  test('is disabled', () => {
    assert.equal(application['android:allowBackup'], 'false');
  });

  test('uses the data extraction rules', () => {
    assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    test(`excludes every storage domain from ${sectionName}`, () => {
      const rules = readXml(`${SOURCE_PATH}/main/res/xml/data_extraction_rules.xml`);

      assert.deepEqual(rules['data-extraction-rules'][sectionName].exclude, [
        { domain: 'root', path: '.' },
        { domain: 'file', path: '.' },
        { domain: 'database', path: '.' },
        { domain: 'sharedpref', path: '.' },
        { domain: 'external', path: '.' },
      ]);
    });
  }
});
