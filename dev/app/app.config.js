const appJson = require('@mall/mobile/app.json');

// Expo resolves asset paths from this directory.
const { expo } = JSON.parse(JSON.stringify(appJson).replaceAll('./assets/', '../../apps/mobile/assets/'));

// Its own identifiers let the dev app be installed beside the production app.
module.exports = {
  ...expo,
  slug: 'onshop-dev',
  scheme: 'onshop-dev',
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
