import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import {
  findCaptures,
  findProjectFiles,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const appManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

/** The manifests of the app and its autolinked libraries that a release merges. */
function findReleaseManifests(): string[] {
  const libraryDirectories = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android`)
    .filter(directory => existsSync(resolveProjectPath(directory)));
  return ['android/app/src', 'node_modules/react-native/ReactAndroid/src']
    .concat(libraryDirectories)
    .flatMap(directory => findProjectFiles(directory, /Manifest\w*\.xml$/))
    .filter(
      filePath => !/\/(build|debug\w*|test|androidTest)\//.test(filePath),
    );
}

function findPermissionElements(manifest: string): string[] {
  return findCaptures(manifest, /(<uses-permission[^>]*>)/g);
}

function readPermissionName(element: string): string {
  return findCaptures(element, /android:name=["']([^"']+)/g)[0];
}

describe('permissions', () => {
  const mergedPermissions = findReleaseManifests()
    .map(readProjectFile)
    .flatMap(findPermissionElements)
    .filter(element => !element.includes('tools:node="remove"'))
    .map(readPermissionName);
  const removedPermissions = findPermissionElements(appManifest)
    .filter(element => element.includes('tools:node="remove"'))
    .map(readPermissionName);

  // An equality, so that it also fails if the search stops finding VIBRATE.
  test('the app removes exactly those that a release manifest declares', () => {
    expect(new Set(mergedPermissions)).toEqual(new Set(removedPermissions));
  });

  test('a debug build can reach Metro', () => {
    expect(
      readProjectFile('android/app/src/debug/AndroidManifest.xml'),
    ).toContain('android.permission.INTERNET');
  });
});

test('saved loops are not backed up to the cloud', () => {
  expect(appManifest).toContain('android:allowBackup="false"');
});

test('the orientation is not locked', () => {
  expect(appManifest).not.toContain('android:screenOrientation');
});

test('rotation does not recreate the activity', () => {
  const [configChanges] = findCaptures(appManifest, /configChanges="(.*)"/g);

  expect(configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
});
