const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

/** Debug builds need these to reach Metro and to show the developer overlay. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/**
 * Writes the manifest that Gradle merges into release builds only. `android.blockedPermissions`
 * cannot do this, because it applies to every build type.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withReleaseManifest(expoConfig) {
  return withDangerousMod(expoConfig, [
    'android',
    async (config) => {
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        join(config.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
              $: { 'android:name': name, 'tools:node': 'remove' },
            })),
          },
        },
      );
      return config;
    },
  ]);
};
