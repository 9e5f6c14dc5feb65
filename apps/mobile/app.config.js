const { APP_LINK_PATH_PREFIXES } = require('@mall/core/app-links');

/** Adds universal links and App Links to app.json, for the server that this build calls. */
module.exports = ({ config }) => {
  const serverUrl = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
  if (serverUrl?.protocol !== 'https:') {
    if (process.env.EAS_BUILD)
      throw new Error('EXPO_PUBLIC_API_URL must be an https:// address in an EAS build');
    return config;
  }

  const host = serverUrl.hostname;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
