const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, userInterfaceStyle, experiments } = getConfig(path.resolve(__dirname, '..')).exp;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/favicon.png' },
};
