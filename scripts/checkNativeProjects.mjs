// Checks what can be checked of android/ and ios/ without their SDKs: npm run check:native
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const ALLOWED_ANDROID_PERMISSIONS = ['android.permission.VIBRATE'];
const ALLOWED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const CODEGEN_DIRECTORY = 'output/codegen';

const readText = (path) => readFileSync(path, 'utf8');
const runNode = (...nodeArguments) => execFileSync(process.execPath, nodeArguments).toString();
const listPaths = (directory) => readdirSync(directory, { recursive: true });
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const { dependencies } = JSON.parse(runNode('node_modules/react-native/cli.js', 'config'));
const libraries = Object.values(dependencies);
const infoPlist = readText('ios/Sightcone/Info.plist');

function listReleaseManifests(moduleDirectory) {
  return listPaths(join(moduleDirectory, 'src'))
    .filter((path) => /^(main|release).AndroidManifest\w*\.xml$/.test(path))
    .map((path) => join(moduleDirectory, 'src', path));
}

function readPermissions(manifestPath) {
  return listMatches(readText(manifestPath), /<uses-permission([^>]*)>/g).map((attributes) => ({
    name: attributes.match(/android:name="([^"]+)"/)[1],
    isRemoved: attributes.includes('tools:node="remove"'),
  }));
}

test('autolinking links every native dependency on both platforms', () => {
  const nativePackageNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(join('node_modules', name)).some((fileName) => fileName.endsWith('.podspec')),
  );
  const linkedNames = libraries
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(({ name }) => name);

  assert.deepEqual(linkedNames.sort(), nativePackageNames.sort());
});

test("codegen generates every library's specification for both platforms", () => {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  const specificationNames = libraries.flatMap(
    ({ root }) => JSON.parse(readText(join(root, 'package.json'))).codegenConfig?.name ?? [],
  );

  for (const platform of ['android', 'ios']) {
    const outputDirectory = join(CODEGEN_DIRECTORY, platform);
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    runNode(script, '--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory);

    const generatedPaths = listPaths(outputDirectory).join('\n');
    const missingNames = specificationNames.filter((name) => !generatedPaths.includes(name));
    assert.deepEqual(missingNames, [], `No ${platform} output for ${missingNames}`);
  }
});

test('the app and its libraries request only the allowed Android permissions', () => {
  const appPermissions = listReleaseManifests('android/app').flatMap(readPermissions);
  const libraryPermissions = libraries
    .flatMap(({ platforms }) => listReleaseManifests(platforms.android.sourceDir))
    .flatMap(readPermissions);
  const names = new Set([...appPermissions, ...libraryPermissions].map(({ name }) => name));
  for (const { name, isRemoved } of appPermissions) if (isRemoved) names.delete(name);

  assert.deepEqual([...names], ALLOWED_ANDROID_PERMISSIONS);
});

test('the Android release manifest removes network access', () => {
  assert.deepEqual(readPermissions('android/app/src/release/AndroidManifest.xml'), [
    { name: 'android.permission.INTERNET', isRemoved: true },
  ]);
});

test('iOS explains exactly the allowed permissions', () => {
  const usageKeys = listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>\s*<string>[^<]/g);

  assert.deepEqual(usageKeys, ALLOWED_IOS_USAGE_KEYS);
});

test('iOS compiles only the camera permission handler', () => {
  assert.deepEqual(listMatches(readText('ios/Podfile'), /setup_permissions\((.*)\)/g), [
    "['Camera']",
  ]);
});

test('iOS bundles and registers every font', () => {
  const fontNames = readdirSync('assets/fonts').filter((fileName) => fileName.endsWith('.ttf'));
  const project = readText('ios/Sightcone.xcodeproj/project.pbxproj');

  assert.deepEqual(listMatches(infoPlist, /<string>(.+\.ttf)</g).sort(), fontNames);
  assert.deepEqual(listMatches(project, /(\S+\.ttf) in Resources \*\/,/g).sort(), fontNames);
});

test('every local pod in the Podfile exists', () => {
  const podPaths = listMatches(readText('ios/Podfile'), /pod .*:path => '([^']+)'/g);

  assert.deepEqual(
    podPaths.filter((path) => !existsSync(join('ios', path))),
    [],
  );
});
