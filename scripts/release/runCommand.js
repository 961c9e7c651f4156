const { spawnSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the standard output. On failure, throws with both output streams. */
function runCommand(executable, commandArguments) {
  const { error, status, stdout, stderr } = spawnSync(
    executable,
    commandArguments,
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const commandLine = [executable, ...commandArguments].join(' ');
    throw new Error(
      `${commandLine} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

/** Runs a script of an installed package, given as a module specifier. */
function runPackageScript(specifier, scriptArguments) {
  return runCommand(process.execPath, [
    require.resolve(specifier),
    ...scriptArguments,
  ]);
}

module.exports = { PROJECT_DIRECTORY, runCommand, runPackageScript };
