import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { describe, test } from 'node:test';

import { listNativePackageNames } from './projectFiles.mjs';

const config = JSON.parse(execSync('npx react-native config', { encoding: 'utf8' }));

describe('autolinking', () => {
  test('finds the Android project', () => {
    assert.equal(config.project.android.applicationId, 'com.rackgauge.app');
  });

  test('finds the iOS project', () => {
    assert.match(config.project.ios.xcodeProject.name, /^RackGauge\.(xcodeproj|xcworkspace)$/);
  });

  for (const packageName of listNativePackageNames()) {
    test(`links ${packageName} on both platforms`, () => {
      const platforms = config.dependencies[packageName]?.platforms;

      assert.ok(platforms?.ios, 'Not linked on iOS');
      assert.ok(platforms?.android, 'Not linked on Android');
    });
  }
});
