const { execFileSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('../../package.json'));

/** Runs the `expo` package's executable `executableName` with `--json` and parses its output. */
function runExpoCommand(executableName, commandArguments) {
  const executablePath = require.resolve(`expo/bin/${executableName}`);
  const output = execFileSync(process.execPath, [executablePath, ...commandArguments, '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

module.exports = { runExpoCommand };
