/** Generates the Android and iOS projects, and checks them against docs/privacy.md. */
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { check } from './check';
import { PROJECT_ROOT, runExpoTool } from './expoTools';
import { temporaryFolder } from './temporaryFolder';

const INTERNET = 'android.permission.INTERNET';
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const PERMISSION_TEXTS = [
  'NSLocationWhenInUseUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMotionUsageDescription',
];

/** Prebuild edits package.json, so it runs in a copy. */
const copy = temporaryFolder();

function generateProjects(): void {
  for (const name of ['app.json', 'package.json', 'assets', 'native']) {
    cpSync(join(PROJECT_ROOT, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  runExpoTool('cli', ['prebuild', '--no-install'], copy);
}

/** A missing file reads as empty, which fails the checks on it by name. */
function read(path: string): string {
  const file = join(copy, path);
  return existsSync(file) ? readFileSync(file, 'utf8') : '';
}

/** What the pattern's group captures, or an empty string. */
function capture(text: string, pattern: string): string {
  return new RegExp(pattern, 's').exec(text)?.[1] ?? '';
}

function permissionIn(manifest: string, permission: string): 'asked' | 'removed' | 'absent' {
  const tag = capture(manifest, `(<uses-permission [^>]*"${permission}"[^>]*>)`);
  if (!tag) return 'absent';
  return tag.includes('tools:node="remove"') ? 'removed' : 'asked';
}

function checkAndroidManifests(): void {
  const main = read('android/app/src/main/AndroidManifest.xml');
  const release = read('android/app/src/release/AndroidManifest.xml');

  check('Android: release builds remove INTERNET', permissionIn(release, INTERNET) === 'removed');
  check('Android: debug builds keep INTERNET for Metro', permissionIn(main, INTERNET) === 'asked');
  for (const permission of BLOCKED_PERMISSIONS) {
    check(`Android: ${permission} is blocked`, permissionIn(main, permission) === 'removed');
  }
  check(
    'Android: reminders may return after a reboot',
    permissionIn(main, 'android.permission.RECEIVE_BOOT_COMPLETED') !== 'removed',
  );
  check(
    'Android: the back button reaches BackHandler',
    main.includes('android:enableOnBackInvokedCallback="false"'),
  );
  check('Android: backup is off', main.includes('android:allowBackup="false"'));
  check(
    "Android: the manifest names Doba's extraction rules",
    main.includes('android:dataExtractionRules="@xml/data_extraction_rules"'),
  );
}

function checkAndroidExtractionRules(): void {
  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');

  for (const section of ['cloud-backup', 'device-transfer']) {
    const content = capture(rules, `<${section}>(.*)</${section}>`);
    check(
      `Android: ${section} excludes all of the app's storage`,
      STORAGE_DOMAINS.every((domain) => content.includes(`<exclude domain="${domain}" path="."`)),
    );
  }
}

function checkIosCapabilities(): void {
  const plist = read('ios/Doba/Info.plist');
  const entitlements = read('ios/Doba/Doba.entitlements');

  check('iOS: no entitlements, so no push and no iCloud', entitlements.includes('<dict/>'));
  check('iOS: no "Always" location text', !plist.includes('NSLocationAlways'));
  check('iOS: no background modes', !plist.includes('UIBackgroundModes'));
  check('iOS: Files and Finder cannot open the database', !plist.includes('UIFileSharingEnabled'));
}

function checkIosPermissionTexts(): void {
  const plist = read('ios/Doba/Info.plist');
  const textIn = (language: string, key: string) =>
    capture(read(`ios/Doba/Supporting/${language}.lproj/InfoPlist.strings`), `${key} = "(.*?)";`);

  for (const key of PERMISSION_TEXTS) {
    const fallback = capture(plist, `<key>${key}</key>\\s*<string>(.*?)</string>`);
    const english = textIn('en', key);
    const polish = textIn('pl', key);
    check(
      `iOS: ${key} is the same in app.json and en.json`,
      english !== '' && english === fallback,
    );
    check(`iOS: ${key} is translated into Polish`, polish !== '' && polish !== english);
  }
}

function checkModuleLinks(): void {
  const linked = (platform: string) =>
    runExpoTool('autolinking', ['resolve', '--platform', platform, '--json'], copy);

  check(
    'Android: the privacy module links',
    linked('android').includes('"app.doba.privacy.DobaPrivacyModule"'),
  );
  check('iOS: the privacy module links', linked('apple').includes('"DobaPrivacyModule"'));
}

generateProjects();
checkAndroidManifests();
checkAndroidExtractionRules();
checkIosCapabilities();
checkIosPermissionTexts();
checkModuleLinks();
