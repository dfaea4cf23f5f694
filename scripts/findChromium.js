const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  'chrome.exe',
];

/** Returns `CHROMIUM_PATH` if it is set, else the first Chromium or Chrome executable on `PATH`. */
function findChromium() {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'No Chromium or Chrome executable found on PATH. Set CHROMIUM_PATH to the path of one.',
    );
  }
  return executablePath;
}

module.exports = { findChromium };
