const { afterAll, beforeAll, expect, it } = require('@jest/globals');
const { AndroidConfig, compileModsAsync } = require('expo/config-plugins');
const { mkdtempSync, readdirSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const withoutReleaseInternetPermission = require('../../plugins/withoutReleaseInternetPermission');

let projectRoot;

beforeAll(async () => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'two-flags-plugin-'));
  const config = withoutReleaseInternetPermission({ name: 'Test', slug: 'test' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => {
  rmSync(projectRoot, { recursive: true });
});

it('removes INTERNET in the release manifest', async () => {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml'),
  );

  expect(manifest['uses-permission']).toEqual([
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ]);
});

it('writes to no other source set', () => {
  expect(readdirSync(path.join(projectRoot, 'android/app/src'))).toEqual(['release']);
});
