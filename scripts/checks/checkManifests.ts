// Checks the output of `expo prebuild`.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { listAndroidLibraryDirectories } from './readAutolinking';

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';

/** Approximates Gradle's merge. The manifests of Maven dependencies are not available here. */
async function listReleasePermissions(): Promise<string[]> {
  const libraryPaths = listAndroidLibraryDirectories()
    .map((directory) => join(directory, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const permissions = new Set<string>();
  for (const path of [...libraryPaths, MAIN_MANIFEST_PATH, RELEASE_MANIFEST_PATH]) {
    // readAndroidManifestAsync rejects the empty manifest of a library that declares nothing.
    const document = (await XML.readXMLAsync({ path })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of document.manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

function listInfoPlistKeys(pattern: RegExp): string[] {
  const infoPlist = readFileSync('ios/SpinArt/Info.plist', 'utf8');
  return [...infoPlist.matchAll(/<key>(.*?)<\/key>/g)]
    .map((match) => match[1]!)
    .filter((key) => pattern.test(key));
}

test('an Android release has no network permission and can prompt only to add photos', async () => {
  assert.deepEqual(await listReleasePermissions(), [
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android cloud backup is off', async () => {
  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(MAIN_MANIFEST_PATH));

  assert.equal(application.$['android:allowBackup'], 'false');
});

test('iOS can prompt only to add photos and to reach a development server', () => {
  assert.deepEqual(listInfoPlistKeys(/UsageDescription$/), [
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('an iOS release strips the local network prompt', () => {
  const project = readFileSync('ios/SpinArt.xcodeproj/project.pbxproj', 'utf8');

  assert.ok(project.includes('Strip Local Network Keys for Release'));
});

test('iOS declares no background mode', () => {
  assert.deepEqual(listInfoPlistKeys(/^UIBackgroundModes$/), []);
});

test('iOS declares the application and external display scene roles', () => {
  assert.deepEqual(listInfoPlistKeys(/^UIWindowSceneSessionRole/), [
    'UIWindowSceneSessionRoleApplication',
    'UIWindowSceneSessionRoleExternalDisplayNonInteractive',
  ]);
});
