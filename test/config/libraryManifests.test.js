const { describe, expect, it } = require('@jest/globals');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { expo: config } = require('../../app.json');
const { runExpoCommand } = require('./runExpoCommand');

/** Returns the root directory of React Native and of each package that is linked on `platform`. */
function findLinkedPackages(platform) {
  const { dependencies, reactNativePath } = runExpoCommand('autolinking', [
    'react-native-config',
    '--platform',
    platform,
  ]);
  const expoModules = runExpoCommand('autolinking', ['search', '--platform', platform]);
  return [
    reactNativePath,
    ...Object.values(dependencies).map((dependency) => dependency.root),
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
  ];
}

/** Returns the contents of each file under `directories` whose path ends in `pathSuffix`. */
function readMatchingFiles(directories, pathSuffix) {
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((relativePath) => relativePath.endsWith(path.normalize(pathSuffix)))
      .map((relativePath) => readFileSync(path.join(directory, relativePath), 'utf8')),
  );
}

/** Returns the distinct values of the first capture group of `pattern` in `texts`, sorted. */
function collectMatches(texts, pattern) {
  const matches = texts.flatMap((text) => [...text.matchAll(pattern)].map((match) => match[1]));
  return [...new Set(matches)].sort();
}

describe('Android libraries', () => {
  const packageDirectories = findLinkedPackages('android');
  const manifests = readMatchingFiles(packageDirectories, 'src/main/AndroidManifest.xml');
  const permissions = collectMatches(manifests, /<uses-permission[^>]*android:name="([^"]+)"/g);

  it('request only permissions that the release build removes', () => {
    const unblockedPermissions = permissions.filter(
      (permission) => !config.android.blockedPermissions.includes(permission),
    );

    // withoutReleaseInternetPermission removes this one.
    expect(unblockedPermissions).toEqual(['android.permission.INTERNET']);
  });

  it('declare no service or broadcast receiver', () => {
    expect(collectMatches(manifests, /<(service|receiver)\b/g)).toEqual([]);
  });

  // Gradle downloads Media3, so its manifests are not in node_modules. Before changing this
  // version, repeat the source review in docs/privacy.md.
  it('use the Media3 version whose permission checks were reviewed', () => {
    const buildScripts = readMatchingFiles(packageDirectories, 'android/build.gradle');

    expect(collectMatches(buildScripts, /Media3Version = "([^"]+)"/g)).toEqual(['1.9.1']);
  });

  it.each(['android.permission.ACCESS_NETWORK_STATE', 'android.permission.WAKE_LOCK'])(
    'have the Media3 permission %s blocked',
    (permission) => {
      expect(config.android.blockedPermissions).toContain(permission);
    },
  );
});

describe('iOS libraries', () => {
  const manifests = readMatchingFiles(findLinkedPackages('ios'), 'PrivacyInfo.xcprivacy');
  const declaredApis = config.ios.privacyManifests.NSPrivacyAccessedAPITypes;

  it('declare no tracking', () => {
    expect(collectMatches(manifests, /NSPrivacyTracking<\/key>\s*<(\w+)/g)).toEqual(['false']);
  });

  it('declare no collected data', () => {
    expect(collectMatches(manifests, /<string>(NSPrivacyCollectedDataType\w+)/g)).toEqual([]);
  });

  it('use exactly the required-reason API categories that the app declares', () => {
    const declaredCategories = declaredApis.map((api) => api.NSPrivacyAccessedAPIType).sort();

    expect(collectMatches(manifests, /<string>(NSPrivacyAccessedAPICategory\w+)/g)).toEqual(
      declaredCategories,
    );
  });

  it('use exactly the reason codes that the app declares', () => {
    const declaredCodes = declaredApis.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons).sort();

    expect(collectMatches(manifests, /<string>(\w{4}\.\d)<\/string>/g)).toEqual(declaredCodes);
  });
});
