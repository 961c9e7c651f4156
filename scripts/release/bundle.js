const fs = require('node:fs');
const path = require('node:path');
const { runCommand, runPackageScript } = require('./runCommand');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Resolves the compiler that matches React Native's Hermes version. */
function resolveHermesc() {
  const packagePath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  return path.join(
    path.dirname(packagePath),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
}

/** Bundles and compiles index.js with the commands that Gradle and Xcode run. */
function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  runPackageScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode.
  runCommand(resolveHermesc(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  return {
    sourcePaths: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources,
    bytecodeByteCount: fs.statSync(bytecodePath).size,
  };
}

module.exports = { buildReleaseBundle };
