const { getConfig } = require('expo/config');
const path = require('node:path');

const appDirectory = path.dirname(require.resolve('@jaras/mobile/package.json'));
const { name, scheme, version, orientation, userInterfaceStyle } = getConfig(appDirectory, {
  skipPlugins: true,
}).exp;

/** The app's identity, for Expo Go, a development build, and the browser preview. */
module.exports = {
  name,
  slug: 'jaras-dev',
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
