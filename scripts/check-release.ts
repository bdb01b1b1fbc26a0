/** Builds the release bundles and native projects, and checks what a store would receive. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const API_HOST = 'api.landfall.example';
const APPLICATION_ID = 'app.landfall.mobile';
const MAX_BYTECODE_BYTES = 7_500_000;
const PREBUILD_INPUTS = [
  'app.config.ts',
  'app.json',
  'assets',
  'locales',
  'package.json',
  'theme.config.js',
];
const ANDROID_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.VIBRATE'];

function runExpo(args: string[], cwd: string): void {
  const env = { ...process.env, API_URL: `https://${API_HOST}` };
  execFileSync('npx', ['expo', ...args], { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `${bundleDirectory} has no Hermes bytecode.`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  assert(
    ownSources.some((source) => source.endsWith('app/app.tsx')),
    'The source map lacks app/app.tsx.',
  );
  assert.deepEqual(
    ownSources.filter((source) => /^\/?(dev|test|e2e)\//.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, nothing from dev/`);
  assert(size <= MAX_BYTECODE_BYTES, `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`);
}

function checkAndroidProject(projectDirectory: string): void {
  const readFile = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');
  const manifest = readFile('app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="([^"]+)"([^>]*)>/g)]
    .filter(([, , attributes]) => !attributes?.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions, ANDROID_PERMISSIONS);
  for (const expected of [
    'android:allowBackup="false"',
    'android:supportsRtl="true"',
    'android:autoVerify="true"',
    `android:host="${API_HOST}" android:pathPrefix="/r/"`,
    `android:host="${API_HOST}" android:pathPrefix="/claim/"`,
    '@drawable/notification_icon',
  ]) {
    assert(manifest.includes(expected), `AndroidManifest.xml lacks ${expected}.`);
  }
  assert(readFile('app/build.gradle').includes(`applicationId '${APPLICATION_ID}'`));
  assert(readFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml').includes('<monochrome'));
}

function checkIosProject(projectDirectory: string): void {
  const readFile = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');
  const entitlements = readFile('Landfall/Landfall.entitlements');
  assert(entitlements.includes('aps-environment'));
  assert(entitlements.includes(`applinks:${API_HOST}`));
  assert(readFile('Landfall.xcodeproj/project.pbxproj').includes(APPLICATION_ID));
  assert(readFile('Landfall/Images.xcassets/AppIcon.appiconset/Contents.json').includes('.png'));
  assert.deepEqual(
    readFile('Landfall/Info.plist')
      .match(/NS\w+UsageDescription/g)
      ?.sort(),
    [
      // The development client's build phase removes this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ],
  );
}

const directory = mkdtempSync(path.join(tmpdir(), 'landfall-release-'));
try {
  const outputDirectory = path.join(directory, 'dist');
  runExpo(
    ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory],
    '.',
  );
  checkBundle(outputDirectory, 'ios');
  checkBundle(outputDirectory, 'android');

  // Prebuild edits package.json, so it runs on a copy.
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);
  checkAndroidProject(path.join(directory, 'android'));
  checkIosProject(path.join(directory, 'ios'));
  console.log('The native projects have the expected ids, links, icons and permissions.');
} finally {
  rmSync(directory, { recursive: true });
}
