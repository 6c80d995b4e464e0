const { createAppConfig } = require('../client/createAppConfig');

const config = createAppConfig({
  clientDirectory: '../client',
  serverUrl: process.env.KAKOU_SERVER_URL,
  mapKeys: {
    android: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
    ios: process.env.GOOGLE_MAPS_IOS_API_KEY,
  },
});

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: config.icon },
};
