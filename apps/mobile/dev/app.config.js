const { expo: releaseConfig } = require('../app.json');

// Asset paths in app.json are relative to the release project, one directory up.
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./', '"../'));

module.exports = {
  ...config,
  // A development build installs beside the release, and cannot open its data.
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  platforms: [...config.platforms, 'web'],
  web: { output: 'single', favicon: config.icon },
};
