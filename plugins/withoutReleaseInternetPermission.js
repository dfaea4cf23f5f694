const { withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Removes the INTERNET permission from the Android `release` build type only.
 *
 * `android.blockedPermissions` applies to every build type, and a debug build needs INTERNET to
 * reach Metro. Expo has no typed mod for a build type's manifest, so this one writes the file.
 */
module.exports = function withoutReleaseInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release',
      );
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
