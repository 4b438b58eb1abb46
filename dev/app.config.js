const { expo } = require('../app.json');

// Paths are relative to the Expo root, which is this directory.
module.exports = {
  ...expo,
  // Local plugins change only the native projects, which are generated from the repository's root.
  plugins: expo.plugins.filter((plugin) => !String(plugin).startsWith('./')),
  icon: '../assets/images/icon.png',
  android: { ...expo.android, adaptiveIcon: undefined },
  web: { ...expo.web, favicon: '../assets/images/favicon.png' },
  experiments: { ...expo.experiments, typedRoutes: false },
};
