const { expo } = require('@mall/mobile/app.json');

// Its own identifiers let the dev app be installed beside the production app.
module.exports = {
  ...expo,
  slug: 'onshop-dev',
  scheme: 'onshop-dev',
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
