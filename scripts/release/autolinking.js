const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');
const { PROJECT_DIRECTORY, runPackageScript } = require('./runCommand');

const AUTOLINKING_SCRIPT = 'expo/bin/autolinking';

/** React Native itself has neither directory, and is linked by the native projects. */
function listNativeDependencies() {
  return Object.keys(dependencies).filter(packageName =>
    ['android', 'ios'].some(directoryName =>
      fs.existsSync(
        path.join(
          PROJECT_DIRECTORY,
          'node_modules',
          packageName,
          directoryName,
        ),
      ),
    ),
  );
}

function queryAutolinking(command, platform) {
  return JSON.parse(
    runPackageScript(AUTOLINKING_SCRIPT, [
      command,
      '--platform',
      platform,
      '--json',
    ]),
  );
}

function listLinkedPackages(platform) {
  const reactNativeConfig = queryAutolinking('react-native-config', platform);
  const expoConfig = queryAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.values(reactNativeConfig.dependencies)
      .filter(dependency => dependency.platforms[platform])
      .map(dependency => dependency.name),
    ...expoConfig.modules.map(expoModule => expoModule.packageName),
  ];
}

/** Returns the number of native dependencies. Throws when one is not linked. */
function verifyAutolinking(platform) {
  const nativeDependencies = listNativeDependencies();
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativeDependencies.filter(
    packageName => !linkedPackages.includes(packageName),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`,
    );
  }
  return nativeDependencies.length;
}

/** Throws when two versions of one native module are installed. */
function verifyNoDuplicateModules() {
  const { duplicates } = JSON.parse(
    runPackageScript(AUTOLINKING_SCRIPT, ['verify', '--json']),
  );
  if (duplicates.length > 0) {
    const packageNames = duplicates.map(duplicate => duplicate.name);
    throw new Error(`Installed more than once: ${packageNames.join(', ')}`);
  }
}

function runCodegen(platform, outputDirectory) {
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
}

module.exports = { runCodegen, verifyAutolinking, verifyNoDuplicateModules };
