const { createAppConfig } = require('./createAppConfig');

const REQUIRED_VARIABLES = [
  'KAKOU_SERVER_URL',
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

function isValidServerUrl(value) {
  return /^https:\/\/[^\s?#]+$/.test(value) && URL.canParse(value);
}

function readSettings(environment) {
  const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. See docs/release.md.`,
    );
  }
  const serverUrl = environment.KAKOU_SERVER_URL;
  if (!isValidServerUrl(serverUrl)) {
    throw new Error(
      `KAKOU_SERVER_URL must be an https:// URL without a query or fragment, got "${serverUrl}".`,
    );
  }
  return {
    serverUrl,
    mapKeys: {
      android: environment.GOOGLE_MAPS_ANDROID_API_KEY,
      ios: environment.GOOGLE_MAPS_IOS_API_KEY,
    },
  };
}

module.exports = () => createAppConfig({ clientDirectory: '.', ...readSettings(process.env) });
