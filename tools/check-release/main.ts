// Exports the production app for iOS and Android, and checks its bundles and permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const DEV_OR_TEST_PATH = /\/(dev|test|apps\/api|tools)\/|\.test\.tsx?$/;

const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

// The Hermes compiler for Linux exists for x64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

function runExpo(args: string[]): string {
  return execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: 'apps/mobile',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    encoding: 'utf8',
  });
}

function checkPermissions(): void {
  const config = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json']),
  ) as IntrospectedConfig;
  const { ios, android } = config._internal.modResults;
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`Permissions: ${[...iosPermissions, ...androidPermissions].join(', ')}`);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(mapName, `${bundleDirectory} has no source map`);

  const { sources } = JSON.parse(readFileSync(join(bundleDirectory, mapName), 'utf8')) as {
    sources: string[];
  };
  const ownSources = sources.filter((path) => !path.includes('node_modules'));
  assert(
    ownSources.some((path) => path.endsWith('src/app.tsx')),
    'The source map lacks the app',
  );
  assert.deepEqual(
    ownSources.filter((path) => DEV_OR_TEST_PATH.test(path)),
    [],
  );

  const { size } = statSync(join(bundleDirectory, mapName.replace(/\.map$/, '')));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, no dev or test code`);
  assert(
    !CAN_COMPILE_BYTECODE || size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle must have at most ${MAX_BUNDLE_BYTES} bytes, received ${size}`,
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'photo-calorie-export-'));
try {
  checkPermissions();
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
