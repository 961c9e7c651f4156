import { readdirSync } from 'node:fs';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/domain/preferences';
import { getColors } from '../../src/theme/colors';
import { getFonts } from '../../src/theme/fonts';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from './nativeProjectFiles';

const gradleScript = readProjectFile('android/app/build.gradle');
const xcodeProject = readProjectFile('ios/Saldora.xcodeproj/project.pbxproj');

function readInfoPlistArray(key: string): string[] {
  const [arrayXml = ''] = findCaptures(
    readProjectFile('ios/Saldora/Info.plist'),
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs'),
  );
  return findCaptures(arrayXml, /<string>(.+?)<\/string>/g);
}

describe('version', () => {
  test('Android uses the version of package.json', () => {
    expect(findCaptures(gradleScript, /versionName "(.+)"/g)).toEqual([
      version,
    ]);
  });

  test('both iOS configurations use the version of package.json', () => {
    expect(findCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ]);
  });

  test('both iOS configurations use the build number of Android', () => {
    const [versionCode] = findCaptures(gradleScript, /versionCode (\d+)/g);

    expect(
      findCaptures(xcodeProject, /CURRENT_PROJECT_VERSION = (\d+);/g),
    ).toEqual([versionCode, versionCode]);
  });
});

describe('languages', () => {
  const expectedTags = LANGUAGES.map(language =>
    language === 'zh' ? 'zh-Hans' : language,
  ).sort();

  test("Android declares the app's languages", () => {
    const localeConfig = readProjectFile(
      'android/app/src/main/res/xml/locale_config.xml',
    );

    expect(findCaptures(localeConfig, /android:name="(.+?)"/g).sort()).toEqual(
      expectedTags,
    );
  });

  test("iOS declares the app's languages", () => {
    expect(readInfoPlistArray('CFBundleLocalizations').sort()).toEqual(
      expectedTags,
    );
  });

  test("the iOS string catalog has the app's languages", () => {
    const { strings } = JSON.parse(
      readProjectFile('ios/Saldora/InfoPlist.xcstrings'),
    );

    expect(
      Object.keys(strings.NSPhotoLibraryUsageDescription.localizations).sort(),
    ).toEqual(expectedTags);
  });
});

describe('fonts', () => {
  const fontFileNames = readdirSync(resolveProjectPath('assets/fonts')).filter(
    name => name.endsWith('.ttf'),
  );

  test('iOS registers every font in assets/fonts', () => {
    expect(readInfoPlistArray('UIAppFonts')).toEqual(
      fontFileNames.map(name => `fonts/${name}`),
    );
  });

  test('the theme uses exactly the fonts in assets/fonts', () => {
    const fontFamilies = LANGUAGES.map(getFonts)
      .flatMap(({ medium, semiBold, bold }) => [medium, semiBold, bold])
      .flatMap(font => font.fontFamily ?? []);

    expect(new Set(fontFamilies.map(family => `${family}.ttf`))).toEqual(
      new Set(fontFileNames),
    );
  });
});

describe.each([
  ['light', 'values', 0],
  ['dark', 'values-night', 1],
] as const)('%s window background', (scheme, resourceDirectory, colorIndex) => {
  const { background } = getColors(scheme, 'blue');

  test('matches the theme on Android', () => {
    const colorsXml = readProjectFile(
      `android/app/src/main/res/${resourceDirectory}/colors.xml`,
    );

    expect(findCaptures(colorsXml, /"window_background">(#\w+)/g)).toEqual([
      background,
    ]);
  });

  test('matches the theme on iOS', () => {
    const { colors } = JSON.parse(
      readProjectFile(
        'ios/Saldora/Images.xcassets/WindowBackground.colorset/Contents.json',
      ),
    );
    const { red, green, blue } = colors[colorIndex].color.components;

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(background);
  });
});
