import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getConfig } from 'expo/config';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from '@/scripts/spawnExpo';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');

let projectDirectory;

// Prebuild needs no native SDK. It can rewrite the two copied files and only reads the linked ones.
beforeAll(async () => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'alcove-prebuild-'));
  for (const name of ['app.json', 'package.json']) {
    fs.copyFileSync(path.join(SOURCE_DIRECTORY, name), path.join(projectDirectory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    fs.symlinkSync(
      path.join(SOURCE_DIRECTORY, name),
      path.join(projectDirectory, name),
      'junction',
    );
  }
  await runExpo(['prebuild', '--no-install'], { cwd: projectDirectory, stdio: 'ignore' });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

function readAndroidManifest(sourceSet) {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
}

async function listRemovedPermissions(sourceSet) {
  const { manifest } = await readAndroidManifest(sourceSet);
  return manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] === 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
}

async function readApplicationAttributes() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest('main')).$;
}

function readIosFile(fileName) {
  return fs.readFileSync(path.join(projectDirectory, 'ios/Alcove', fileName), 'utf8');
}

describe('generated Android project', () => {
  it('disables cloud backup', async () => {
    expect(await readApplicationAttributes()).toMatchObject({ 'android:allowBackup': 'false' });
  });

  it('limits device transfer to the rules of expo-secure-store, which include no files', async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
    });
  });

  it.each([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes %s', async (permission) => {
    expect(await listRemovedPermissions('main')).toContain(permission);
  });

  it('removes INTERNET from release builds', async () => {
    expect(await listRemovedPermissions('release')).toEqual(['INTERNET']);
  });

  it('keeps INTERNET for debug builds', async () => {
    expect(await listRemovedPermissions('main')).not.toContain('INTERNET');
  });
});

describe('generated iOS project', () => {
  it('excludes the database directory from backup during launch', () => {
    expect(readIosFile('AppDelegate.swift')).toMatch(
      /"SQLite".+isExcludedFromBackup = true.+return super.application\(application, didFinishLaunching/s,
    );
  });

  it('explains its use of Face ID', () => {
    expect(readIosFile('Info.plist')).toMatch(
      /NSFaceIDUsageDescription<\/key>\s*<string>Alcove can use Face ID to unlock/,
    );
  });

  it('declares no permission other than Face ID', () => {
    expect(readIosFile('Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSFaceIDUsageDescription',
    ]);
  });

  it('allows no arbitrary loads', () => {
    expect(readIosFile('Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  it('does not expose the Documents directory to the Files app', () => {
    expect(readIosFile('Info.plist')).not.toContain('UIFileSharingEnabled');
  });

  it('has no entitlements', () => {
    expect(readIosFile('Alcove.entitlements')).not.toContain('<key>');
  });
});

describe('resolved app config', () => {
  it('disables the sitemap route', () => {
    expect(getConfig(SOURCE_DIRECTORY).exp.extra.router.sitemap).toBe(false);
  });
});
