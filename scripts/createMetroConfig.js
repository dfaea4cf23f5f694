const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const APP_ROOT = path.join(__dirname, '..');

/** Returns the Metro configuration that the app and the dev entry point share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [APP_ROOT];
  // Evaluates each module on first use instead of at launch, as React Native's own template does.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(APP_ROOT, 'src/theme/global.css'),
    configPath: path.join(APP_ROOT, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
