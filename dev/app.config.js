const { expo } = require('../app.json');

// Asset paths are relative to the Expo root, which is this directory.
module.exports = {
  ...expo,
  icon: '../assets/images/icon.png',
  android: { ...expo.android, adaptiveIcon: undefined },
  web: { ...expo.web, favicon: '../assets/images/favicon.png' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
