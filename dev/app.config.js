const { version, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name: 'Alcove preview',
  slug: 'alcove-preview',
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/images/splash-icon.png' },
  extra: { router: { sitemap: false } },
};
