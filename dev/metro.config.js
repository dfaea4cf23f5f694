const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const appRoot = path.join(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [appRoot];

module.exports = withNativeWind(config, {
  input: path.join(appRoot, 'src/theme/global.css'),
  configPath: path.join(appRoot, 'tailwind.config.ts'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
