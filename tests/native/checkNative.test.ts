import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const KOTLIN_MODULE = 'android/app/src/main/java/com/ridgetine/billing/StoreBillingModule.kt';
const INFO_PLIST = 'ios/Ridgetine/Info.plist';
const XCODE_PROJECT = 'ios/Ridgetine.xcodeproj/project.pbxproj';
const MODULE_CONFIG = 'modules/screen-rotation/expo-module.config.json';

let projectDirectory;

function replaceText(path, searchValue, replacement) {
  const fullPath = join(projectDirectory, path);
  writeFileSync(fullPath, readFileSync(fullPath, 'utf8').replace(searchValue, replacement));
}

function expectFailure(checkName, expectedText) {
  const args = ['--liftoff-only', '--import', 'tsx', resolve('scripts/checkNative.ts'), checkName];
  const result = spawnSync(process.execPath, args, { cwd: projectDirectory, encoding: 'utf8' });

  expect(result.stdout).toContain(expectedText);
  expect(result.status).toBe(1);
}

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'ridgetine-project-'));
  for (const path of ['android', 'ios', 'modules', 'src', 'package.json']) {
    cpSync(path, join(projectDirectory, path), {
      recursive: true,
      filter: source => !/\/(Pods|build|\.gradle|\.cxx)$/.test(source),
    });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
});
afterEach(() => rmSync(projectDirectory, { recursive: true }));

test.each([
  ['syntax', 'StoreBillingModule.kt:', KOTLIN_MODULE, 'override fun', 'override fun ((('],
  ['syntax', 'AppDelegate.swift:', 'ios/Ridgetine/AppDelegate.swift', '-> Bool {', '-> {{'],
  ['syntax', 'Info.plist is malformed', INFO_PLIST, '</array>', ''],
  ['manifest', 'ACCESS_FINE_LOCATION', MANIFEST, /.*ACCESS_FINE_LOCATION.*/, ''],
  ['manifest', 'foregroundServiceType', MANIFEST, 'Type="location"', 'Type="shortService"'],
  ['manifest', 'the scheme ridgetine', MANIFEST, 'scheme="ridgetine"', 'scheme="other"'],
  ['manifest', '.OtherActivity', MANIFEST, '.MainActivity', '.OtherActivity'],
  ['manifest', 'release builds', MANIFEST, '${usesCleartextTraffic}', 'true'],
  ['plist', 'NSLocationWhenInUse', INFO_PLIST, 'NSLocationWhenInUse', 'Other'],
  ['plist', 'react-native-share requires', INFO_PLIST, 'NSPhotoLibrary', 'Other'],
  ['plist', 'UIBackgroundModes', INFO_PLIST, '<string>location</string>', ''],
  ['plist', 'cleartext', INFO_PLIST, /(Loads<\/key>\s*)<false/, '$1<true'],
  ['plist', 'lacks LocationAlways', 'ios/Podfile', "'LocationAlways',", ''],
  ['xcode', 'lacks AppDelegate.swift', XCODE_PROJECT, /.*swift in Sources \*\/,/, ''],
  ['xcode', 'lacks glyphs', XCODE_PROJECT, /.*glyphs in Resources \*\/,/, ''],
  ['xcode', 'Other.plist', XCODE_PROJECT, 'path = Ridgetine/Info', 'path = Ridgetine/Other'],
  ['assets', 'UIAppFonts lacks Comfortaa-Bold', INFO_PLIST, 'Comfortaa-Bold', 'Other'],
  ['assets', 'src/assets', 'android/app/build.gradle', /.*srcDirs.*/, ''],
  ['assets', 'drawable/other', 'src/platform/notificationChannels.ts', 'ic_notification', 'other'],
  ['codegen', 'implement getPurchases', KOTLIN_MODULE, 'fun getPurchases', 'fun other'],
  ['autolinking', 'react-native-keychain', 'package.json', /.*react-native-keychain.*/, ''],
  ['autolinking', 'screen-rotation', MODULE_CONFIG, '"apple", ', ''],
])('the %s check reports "%s"', (checkName, expectedText, path, searchValue, replacement) => {
  replaceText(path, searchValue, replacement);

  expectFailure(checkName, expectedText);
});

test.each([
  'src/assets/fonts/Comfortaa-Bold.ttf',
  'src/assets/glyphs',
  'ios/Ridgetine/Images.xcassets/AppIcon.appiconset/icon.png',
])('the assets check reports a missing %s', path => {
  rmSync(join(projectDirectory, path), { recursive: true });

  expectFailure('assets', `${path} does not exist`);
});
