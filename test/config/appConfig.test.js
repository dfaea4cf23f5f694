const { describe, expect, it } = require('@jest/globals');
const { readFileSync } = require('node:fs');

const { runExpoCommand } = require('./runExpoCommand');

const config = runExpoCommand('cli', ['config', '--type', 'introspect']);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist, expoPlist, entitlements } = config._internal.modResults.ios;
const [application] = manifest.application;

describe('Android main manifest', () => {
  it('requests only INTERNET, which a debug build needs for Metro', () => {
    const requestedPermissions = manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']);

    expect(requestedPermissions).toEqual(['android.permission.INTERNET']);
  });

  it('declares no service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  it('disables backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('disables over-the-air updates', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS configuration', () => {
  it('has no permission usage description', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('excludes AsyncStorage from backup', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('disables over-the-air updates', () => {
    expect(expoPlist.EXUpdatesEnabled).toBe(false);
  });

  it('declares no tracking', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('declares no collected data', () => {
    expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  it('supports tablets', () => {
    expect(config.ios.supportsTablet).toBe(true);
  });

  it('has an icon without an alpha channel', () => {
    const colorTypeOffset = 25;
    const rgbColorType = 2;

    const png = readFileSync(require.resolve(`../../${config.icon}`));

    expect(png[colorTypeOffset]).toBe(rgbColorType);
  });
});

describe('app configuration', () => {
  it('uses one application identifier on both platforms', () => {
    expect(config.ios.bundleIdentifier).toBe('app.twoflags.semaphore');
    expect(config.android.package).toBe('app.twoflags.semaphore');
  });

  it('disables the router sitemap', () => {
    expect(config.extra.router.sitemap).toBe(false);
  });

  it('registers the plugin that removes INTERNET from release builds', () => {
    expect(config.plugins).toContain('./plugins/withoutReleaseInternetPermission');
  });
});
