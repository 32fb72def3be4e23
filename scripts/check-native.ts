// Checks the phone app as far as is possible without Xcode or the Android SDK: both bundles compile,
// and the generated native projects hold the widget, the entitlements and the permissions.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

import { LOCALES } from '@tracker/core/records/vocabulary';

import permissionTexts from '../mobile/locales/permissions.json';
import { EXPO_ENVIRONMENT, run } from './run';

const BUNDLE_ID = 'org.example.check';
const APP_GROUP = `<string>group.${BUNDLE_ID}</string>`;
const APP = 'ios/FoodTrainingTracker';
const NOT_COPIED = ['ios', 'android', 'public', '.expo'];

const env = {
  ...process.env,
  ...EXPO_ENVIRONMENT,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_GIT_STATUS: '1',
  APPLE_BUNDLE_ID: BUNDLE_ID,
  APPLE_TEAM_ID: 'ABCDE12345',
  APPLE_APP_GROUP: undefined,
  ANDROID_PACKAGE: undefined,
};

// Prebuild edits package.json and replaces ios/ and android/, so it runs on a copy. The copy lies
// inside the repository to find the same packages.
mkdirSync('dist', { recursive: true });
const copy = resolve(mkdtempSync('dist/prebuild-'));
const bundles = mkdtempSync(join(tmpdir(), 'bundles-'));
process.on('exit', () => {
  for (const folder of [copy, bundles]) rmSync(folder, { recursive: true, force: true });
});

function read(file: string): string {
  return readFileSync(join(copy, file), 'utf8');
}

function assertHolds(file: string, expected: string[]): void {
  const content = read(file);
  const missing = expected.filter((text) => !content.includes(text));
  assert.deepEqual(missing, [], `${file} lacks ${missing.join(', ')}`);
}

function checkIos(): void {
  assertHolds(`${APP}.xcodeproj/project.pbxproj`, [
    'com.apple.product-type.app-extension',
    `${BUNDLE_ID}.widget`,
    'WidgetKit.framework',
  ]);
  assertHolds(`${APP}/FoodTrainingTracker.entitlements`, ['com.apple.developer.healthkit', APP_GROUP]);
  assertHolds('ios/.targets/CaloriesWidget/generated.entitlements', [APP_GROUP]);
  assertHolds('targets/widget/Assets.xcassets/copyStrong.colorset/Contents.json', ['"dark"']);
  assertHolds(`${APP}/Info.plist`, [
    ...Object.values(permissionTexts.en),
    APP_GROUP,
    'UIApplicationSceneManifest',
  ]);
  const asked = read(`${APP}/Info.plist`).match(/NS\w+UsageDescription/g) ?? [];
  // Only development builds look for a server on the local network.
  const translated = asked.filter((key) => key !== 'NSLocalNetworkUsageDescription');
  for (const locale of LOCALES) {
    assertHolds(`${APP}/Supporting/${locale}.lproj/InfoPlist.strings`, [
      ...translated,
      ...Object.values(permissionTexts[locale]),
    ]);
  }
}

function checkAndroid(): void {
  const permissions = [
    ...['CAMERA', 'RECORD_AUDIO', 'READ_CALENDAR', 'POST_NOTIFICATIONS'],
    ...['health.WRITE_NUTRITION', 'health.WRITE_WEIGHT', 'health.WRITE_EXERCISE'],
    ...['health.READ_STEPS', 'health.READ_ACTIVE_CALORIES_BURNED', 'health.READ_EXERCISE'],
  ];
  assertHolds('android/app/src/main/AndroidManifest.xml', [
    ...permissions.map((name) => `"android.permission.${name}"/>`),
    'com.android.vending.BILLING',
    'ACTION_SHOW_PERMISSIONS_RATIONALE',
  ]);
  assertHolds('android/gradle.properties', ['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=']);
  assertHolds('android/app/src/main/res/values-night/colors.xml', ['splashscreen_background']);
}

cpSync('mobile', copy, { recursive: true, filter: (path) => !NOT_COPIED.includes(basename(path)) });
run('npx expo prebuild --no-install --clean', { cwd: copy, env });
checkIos();
checkAndroid();
console.log('The native projects hold the widget, entitlements and permissions.');

run(`npx expo export --platform ios --platform android --output-dir "${bundles}"`, { cwd: 'mobile', env });
