/** Generates the Android and iOS projects, and checks what launching, the stores and privacy need. */
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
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
    'Android: reminders may use exact alarms',
    permissionIn(main, 'android.permission.SCHEDULE_EXACT_ALARM') === 'asked',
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

  check(
    'iOS: the app uses scenes, without which an Xcode 27 build stops at launch',
    /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s.test(plist),
  );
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

function autolinking(command: 'resolve' | 'react-native-config', platform: string): string {
  return runExpoTool('autolinking', [command, '--platform', platform, '--json'], copy);
}

/** The folders of React Native, and of every library that is linked into the iOS app. */
function linkedIosFolders(): string[] {
  const expo = JSON.parse(autolinking('resolve', 'apple')) as {
    modules: { pods: { podspecDir: string }[] }[];
  };
  const reactNative = JSON.parse(autolinking('react-native-config', 'ios')) as {
    reactNativePath: string;
    dependencies: Record<string, { root: string }>;
  };
  return [
    reactNative.reactNativePath,
    ...Object.values(reactNative.dependencies).map(({ root }) => root),
    ...expo.modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
  ];
}

/** Each API and reason that a privacy manifest declares, such as "UserDefaults CA92.1". */
function reasonsIn(manifest: string): string[] {
  return manifest.split('<dict>').flatMap((dict) => {
    const api = capture(dict, 'NSPrivacyAccessedAPICategory(\\w+)');
    return [...dict.matchAll(/<string>(\w{4}\.\d+)</g)].map(([, reason]) => `${api} ${reason}`);
  });
}

function checkIosPrivacyManifest(): void {
  const manifest = read('ios/Doba/PrivacyInfo.xcprivacy');
  const declared = reasonsIn(manifest);
  const needed = new Set(
    linkedIosFolders().flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.xcprivacy'))
        .flatMap((path) => reasonsIn(readFileSync(join(folder, path), 'utf8'))),
    ),
  );

  for (const reason of needed) {
    check(`iOS: the privacy manifest declares ${reason}`, declared.includes(reason));
  }
  check(
    'iOS: the privacy manifest declares only what a linked library does',
    declared.every((reason) => needed.has(reason)),
  );
  check(
    'iOS: the privacy manifest says that nothing is collected or tracked',
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/.test(manifest) &&
      /NSPrivacyTracking<\/key>\s*<false\/>/.test(manifest),
  );
}

function checkModuleLinks(): void {
  check(
    'Android: the privacy module links',
    autolinking('resolve', 'android').includes('"app.doba.privacy.DobaPrivacyModule"'),
  );
  check(
    'iOS: the privacy module links',
    autolinking('resolve', 'apple').includes('"DobaPrivacyModule"'),
  );
}

generateProjects();
checkAndroidManifests();
checkAndroidExtractionRules();
checkIosCapabilities();
checkIosPermissionTexts();
checkIosPrivacyManifest();
checkModuleLinks();
