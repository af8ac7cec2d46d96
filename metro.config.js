const {getDefaultConfig} = require('expo/metro-config');
const {isSupportedCountry} = require('libphonenumber-js');

function isHttpsUrl(value) {
  return value.startsWith('https://') && URL.canParse(value);
}

// Gradle, Xcode and `npm run bundle` all load this file, so an invalid value fails each kind of build.
function assertBuildEnvironment({NODE_ENV, EXPO_PUBLIC_API_URL: apiUrl = '', EXPO_PUBLIC_DEFAULT_COUNTRY: country}) {
  if (NODE_ENV === 'production' && !isHttpsUrl(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, received "${apiUrl}"`);
  }
  if (country && !isSupportedCountry(country)) {
    throw new Error(`EXPO_PUBLIC_DEFAULT_COUNTRY must be an ISO 3166-1 alpha-2 code such as IQ, received "${country}"`);
  }
}

assertBuildEnvironment(process.env);

// The `@/` alias comes from `paths` in tsconfig.json.
module.exports = getDefaultConfig(__dirname);
