const { name, slug, orientation, userInterfaceStyle, ios } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  ios: { supportsTablet: ios.supportsTablet },
};
