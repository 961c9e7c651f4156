// Writes the notices that the About screen lists: those of the direct
// dependencies, of each package in the release bundle, and of bundled sources.
const fs = require('node:fs');
const path = require('node:path');
const { buildReleaseBundle } = require('./release/bundle');
const { PROJECT_DIRECTORY } = require('./release/runCommand');

const OUTPUT_PATH = 'src/screens/settings/licenses.json';
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(@[^/]+\/)?[^/]+)\//;

const BUNDLED_SOURCES = [
  ['Montserrat', 'OFL-1.1', 'assets/fonts/Montserrat-OFL.txt'],
  ['IBM Plex Sans Arabic', 'OFL-1.1', 'assets/fonts/IBMPlexSansArabic-OFL.txt'],
  [
    'SQLCipher',
    'BSD-3-Clause',
    'node_modules/@op-engineering/op-sqlite/cpp/sqlcipher/LICENSE.txt',
  ],
];

function readText(relativePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Joins hard-wrapped lines, which would wrap twice on a phone. */
function unwrapLines(text) {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function readPackageNotice(packageDirectory) {
  const { name, license } = JSON.parse(
    readText(`${packageDirectory}/package.json`),
  );
  const licenseFileName = fs
    .readdirSync(path.join(PROJECT_DIRECTORY, packageDirectory))
    .find(fileName => /^licen[cs]e/i.test(fileName));
  const text = licenseFileName
    ? readText(`${packageDirectory}/${licenseFileName}`)
    : `${name} is distributed under the ${license} license.`;
  return { name, license, text: unwrapLines(text) };
}

function listPackageDirectories() {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', 'licenses');
  fs.mkdirSync(outputDirectory, { recursive: true });
  const { sourcePaths } = buildReleaseBundle('android', outputDirectory);
  const { dependencies } = JSON.parse(readText('package.json'));
  return new Set([
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
    ...sourcePaths.flatMap(
      sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[1] ?? [],
    ),
  ]);
}

const packageNotices = new Map(
  [...listPackageDirectories()]
    .map(readPackageNotice)
    .map(notice => [notice.name, notice]),
);
const notices = [
  ...BUNDLED_SOURCES.map(([name, license, textPath]) => ({
    name,
    license,
    text: unwrapLines(readText(textPath)),
  })),
  ...[...packageNotices.keys()].sort().map(name => packageNotices.get(name)),
];

fs.writeFileSync(
  path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(notices, null, 2)}\n`,
);
