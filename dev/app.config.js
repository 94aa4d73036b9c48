// The root app.config.js requires a catalog URL, which the development server provides instead.
const {name, slug, scheme, version, orientation, userInterfaceStyle} = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  web: {favicon: '../assets/images/icon.png'},
};
