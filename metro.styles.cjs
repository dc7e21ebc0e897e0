const path = require('node:path');
const { withNativeWind } = require('nativewind/metro');

/** Adds NativeWind to a Metro config. The paths are absolute, so it works from any project folder. */
module.exports = (config) =>
  withNativeWind(config, {
    input: path.join(__dirname, 'src/shared/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.cjs'),
    disableTypeScriptGeneration: true,
  });
