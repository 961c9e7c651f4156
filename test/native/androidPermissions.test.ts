import { existsSync, readdirSync } from 'node:fs';
import {
  readAndroidManifest,
  readProjectFile,
  resolveProjectPath,
} from './nativeProjectFiles';

/** The release may request only these. Document any addition in docs/release.md. */
const ALLOWED_PERMISSIONS: string[] = [];

const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const MANIFEST_FILE_NAME = /AndroidManifest\w*\.xml$/;
const NON_RELEASE_DIRECTORY = /\b(androidTest|build|debug\w*|test)\b/;

function listDependencyManifestPaths(): string[] {
  const { packages } = JSON.parse(readProjectFile('package-lock.json'));
  return Object.keys(packages)
    .filter(packagePath => packagePath.startsWith('node_modules/'))
    .flatMap(packagePath => [
      `${packagePath}/android`,
      `${packagePath}/ReactAndroid`,
    ])
    .filter(directory => existsSync(resolveProjectPath(directory)))
    .flatMap(directory =>
      readdirSync(resolveProjectPath(directory), {
        encoding: 'utf8',
        recursive: true,
      })
        .filter(
          path =>
            MANIFEST_FILE_NAME.test(path) && !NON_RELEASE_DIRECTORY.test(path),
        )
        .map(path => `${directory}/${path}`),
    );
}

async function readPermissions(
  manifestPath: string,
): Promise<{ name: string; isRemoved: boolean }[]> {
  const { manifest } = await readAndroidManifest(manifestPath);
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

const dependencyManifestPaths = listDependencyManifestPaths();

test('finds the manifests of direct and transitive dependencies', () => {
  expect(dependencyManifestPaths).toEqual(
    expect.arrayContaining([
      'node_modules/react-native-blob-util/android/src/main/AndroidManifest.xml',
      'node_modules/expo-file-system/android/src/main/AndroidManifest.xml',
    ]),
  );
});

test('the release removes or allows every permission in the merged manifests', async () => {
  const removedNames = (await readPermissions(RELEASE_MANIFEST_PATH))
    .filter(permission => permission.isRemoved)
    .map(permission => permission.name);
  const handledNames = [...removedNames, ...ALLOWED_PERMISSIONS];

  const unexpectedPermissions = [];
  for (const manifestPath of [
    APP_MANIFEST_PATH,
    RELEASE_MANIFEST_PATH,
    ...dependencyManifestPaths,
  ]) {
    for (const { name } of await readPermissions(manifestPath)) {
      if (!handledNames.includes(name)) {
        unexpectedPermissions.push(`${name} in ${manifestPath}`);
      }
    }
  }

  expect(unexpectedPermissions).toEqual([]);
});

test.each(['debug', 'debugOptimized'])(
  'the %s build can reach Metro',
  async buildType => {
    expect(
      await readPermissions(`android/app/src/${buildType}/AndroidManifest.xml`),
    ).toEqual([{ name: 'android.permission.INTERNET', isRemoved: false }]);
  },
);
