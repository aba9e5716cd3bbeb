/**
 * What can be checked for phones without a native SDK: that both bundles build, that the config
 * plugins run, and that the generated projects ask for no permission that the app does not use.
 */
import assert from 'node:assert/strict';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clientDir, expo } from './expo.ts';

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  // The development client's. Its build phase takes this out of a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
];

function namesIn(text: string, pattern: RegExp): string[] {
  return [...new Set(Array.from(text.matchAll(pattern), ([, name]) => String(name)))].sort();
}

/** Prebuild rewrites the project that it runs in, so it runs in a copy. */
function checkProjects(workDir: string): void {
  const rootDir = path.dirname(clientDir);
  for (const source of [
    'domain/src',
    'domain/locales',
    'client/src',
    'client/assets',
    'client/app.config.ts',
    'client/package.json',
  ]) {
    cpSync(path.join(rootDir, source), path.join(workDir, source), { recursive: true });
  }
  symlinkSync(path.join(rootDir, 'node_modules'), path.join(workDir, 'node_modules'), 'junction');
  const cwd = path.join(workDir, 'client');
  expo(['prebuild', cwd, '--no-install'], {
    EXPO_NO_GIT_STATUS: '1',
    EXPO_PUBLIC_APPLE_MERCHANT_ID: 'merchant.example',
    EXPO_PUBLIC_GOOGLE_PAY: 'true',
  });

  const read = (pattern: string): string =>
    globSync(pattern, { cwd })
      .map((file) => readFileSync(path.join(cwd, file), 'utf8'))
      .join('');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    namesIn(read('ios/*/Info.plist'), /<key>(\w+UsageDescription)</g),
    IOS_PERMISSIONS,
  );
  assert.deepEqual(
    namesIn(manifest, /<uses-permission (?![^>]*"remove")[^>]*permission\.(\w+)/g),
    ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /com\.google\.android\.gms\.wallet\.api\.enabled/);
  assert.match(read('ios/*/*.entitlements'), /in-app-payments[^]*merchant\.example/);
  assert.match(read('ios/Podfile.properties.json'), /"ios.useFrameworks": "dynamic"/);
}

const workDir = mkdtempSync(path.join(tmpdir(), 'fishing-permits-native-'));
try {
  console.log('Generating the iOS and Android projects…');
  checkProjects(workDir);
  console.log('Bundling for iOS and Android…');
  // Hermes's compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const outputDir = path.join(clientDir, '.cache/native');
  expo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    outputDir,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ]);
} finally {
  rmSync(workDir, { recursive: true, force: true });
}
