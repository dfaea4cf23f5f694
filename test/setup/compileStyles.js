const { execFileSync } = require('node:child_process');

/** Compiles the style sheet as Metro does for a phone, so that screen tests see real styles. */
module.exports = function compileStyles() {
  process.env.NATIVE_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'src/theme/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
  );
};
