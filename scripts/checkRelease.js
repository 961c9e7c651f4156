// Runs the parts of a release build that need neither Xcode nor the Android SDK.
const fs = require('node:fs');
const path = require('node:path');
const {
  runCodegen,
  verifyAutolinking,
  verifyNoDuplicateModules,
} = require('./release/autolinking');
const { buildReleaseBundle } = require('./release/bundle');
const { verifyBundle } = require('./release/bundleRules');
const { PROJECT_DIRECTORY } = require('./release/runCommand');

function checkPlatform(platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  const dependencyCount = verifyAutolinking(platform);
  runCodegen(platform, path.join(outputDirectory, 'codegen'));
  console.log(
    `${platform}: ${dependencyCount} native dependencies linked, codegen succeeded`,
  );

  const bundle = buildReleaseBundle(platform, outputDirectory);
  const megabyteCount = (bundle.bytecodeByteCount / 1e6).toFixed(2);
  console.log(
    `${platform}: ${bundle.sourcePaths.length} modules, ${megabyteCount} MB of Hermes bytecode`,
  );
  verifyBundle(bundle);
}

verifyNoDuplicateModules();
checkPlatform('android');
checkPlatform('ios');
