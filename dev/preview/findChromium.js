const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** @returns {string} CHROMIUM_PATH, or the first Chromium executable on PATH. */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

module.exports = { findChromium };
