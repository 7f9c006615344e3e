import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';

import { listFontFileNames, readJson, readText } from './projectFiles.mjs';
import { readXcodeProject } from './readXcodeProject.mjs';

const APP_PATH = 'ios/RackGauge';
const PHOTO_USAGE_KEYS = ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const project = readXcodeProject();
const infoPlist = plist.parse(readText(`${APP_PATH}/Info.plist`));

describe('Xcode project', () => {
  test('references only existing files', () => {
    // "pod install" generates ios/Pods.
    const trackedPaths = project.referencedPaths.filter(path => !path.startsWith('ios/Pods/'));

    assert.deepEqual(
      trackedPaths.filter(path => !existsSync(path)),
      [],
    );
  });

  test('compiles every Swift file', () => {
    const swiftPaths = readdirSync(APP_PATH)
      .filter(fileName => fileName.endsWith('.swift'))
      .map(fileName => `${APP_PATH}/${fileName}`);

    assert.deepEqual(new Set(project.sourcePaths), new Set(swiftPaths));
  });

  test('Release emits a source map, which keeps debug information out of the bytecode', () => {
    const { buildSettings } = project.configurations.find(({ name }) => name === 'Release');

    assert.equal(buildSettings.SOURCEMAP_FILE, '"$(DERIVED_FILE_DIR)/main.jsbundle.map"');
  });

  for (const fileName of listFontFileNames()) {
    test(`bundles ${fileName} from assets/fonts`, () => {
      assert.ok(project.resourcePaths.includes(`assets/fonts/${fileName}`));
    });
  }

  for (const { name, buildSettings } of project.configurations) {
    test(`${name} has the version of package.json`, () => {
      assert.equal(buildSettings.MARKETING_VERSION, readJson('package.json').version);
    });

    test(`${name} has the bundle identifier com.rackgauge.app`, () => {
      assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, 'com.rackgauge.app');
    });

    test(`${name} targets iPhone only`, () => {
      assert.equal(buildSettings.TARGETED_DEVICE_FAMILY, 1);
    });
  }
});

describe('iOS launch', () => {
  test('declares SceneDelegate', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    assert.equal(scene.UISceneDelegateClassName, '$(PRODUCT_MODULE_NAME).SceneDelegate');
  });

  test('starts the component that app.json names', () => {
    const [, moduleName] = readText(`${APP_PATH}/SceneDelegate.swift`).match(/ModuleName: "(.+)"/);

    assert.equal(moduleName, readJson('app.json').name);
  });

  test('registers the text and icon fonts', () => {
    assert.deepEqual(infoPlist.UIAppFonts, [...listFontFileNames(), 'MaterialDesignIcons.ttf']);
  });

  test('is portrait only', () => {
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('has a well-formed launch storyboard', () => {
    assert.equal(XMLValidator.validate(readText(`${APP_PATH}/LaunchScreen.storyboard`)), true);
  });

  test('has an app icon without an alpha channel', () => {
    const pngBytes = readFileSync(`${APP_PATH}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);

    assert.equal(pngBytes[PNG_COLOR_TYPE_OFFSET], PNG_COLOR_TYPE_RGB);
  });
});

describe('iOS permissions', () => {
  test('declares only the photo library usage descriptions', () => {
    const usageKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys, PHOTO_USAGE_KEYS);
  });

  test('forbids arbitrary loads', () => {
    assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });
});

for (const language of ['en', 'ja']) {
  describe(`iOS localization ${language}`, () => {
    const stringsPath = `${APP_PATH}/${language}.lproj/InfoPlist.strings`;

    test('is declared', () => {
      assert.ok(infoPlist.CFBundleLocalizations.includes(language));
      assert.ok(project.knownRegions.includes(language));
    });

    test('is bundled', () => {
      assert.ok(project.resourcePaths.includes(stringsPath));
    });

    test('translates every usage description', () => {
      assert.deepEqual(readText(stringsPath).match(/\w+UsageDescription/g), PHOTO_USAGE_KEYS);
    });
  });
}
