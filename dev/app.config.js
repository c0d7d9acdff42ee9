const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  version: exp.version,
  scheme: exp.scheme,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: exp.experiments.reactCompiler },
};
