import {
  findCaptures,
  readAndroidManifest,
  readProjectFile,
} from './nativeProjectFiles';

test('the manifest turns off system backups', async () => {
  const { manifest } = await readAndroidManifest(
    'android/app/src/main/AndroidManifest.xml',
  );

  expect(manifest.application?.[0]?.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes every storage domain',
  tagName => {
    const rules = readProjectFile(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );
    const section = rules.slice(
      rules.indexOf(`<${tagName}>`),
      rules.indexOf(`</${tagName}>`),
    );

    expect(findCaptures(section, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  },
);
