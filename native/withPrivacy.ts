/** The privacy settings that app.json has no key for. See docs/privacy.md. */
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RELEASE_MANIFEST = `<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** An empty section would mean "copy everything", so each kind of storage is named. */
const EXCLUDE_EVERYTHING = `
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  `;

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_EVERYTHING}</cloud-backup>
  <device-transfer>${EXCLUDE_EVERYTHING}</device-transfer>
</data-extraction-rules>
`;

const withAndroidFile: ConfigPlugin<{ path: string; text: string }> = (config, { path, text }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, text);
      return mod;
    },
  ]);

/** `blockedPermissions` would also cut debug builds off from Metro. */
const withoutInternetInRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, { path: 'app/src/release/AndroidManifest.xml', text: RELEASE_MANIFEST });

/** From Android 12 on, `allowBackup: false` alone does not stop every kind of copy. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const withRulesFile = withAndroidFile(config, {
    path: 'app/src/main/res/xml/data_extraction_rules.xml',
    text: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(withRulesFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
};

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager adds background fetch, but Doba runs a task only on Android. */
const withoutBackgroundModes: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.UIBackgroundModes;
    return mod;
  });

/** It removes what other plugins add, so it must run last: keep it first in app.json's list. */
const withPrivacy: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutInternetInRelease,
    withDataExtractionRules,
    withoutPush,
    withoutBackgroundModes,
  ]);

export default withPrivacy;
