const yup = require('yup');

const AD_APP_ID_PATTERN = /^ca-app-pub-\d+~\d+$/;
const AD_UNIT_ID_PATTERN = /^ca-app-pub-\d+\/\d+$/;
const GOOGLE_CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;
const APP_IDENTIFIER_PATTERN = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i;
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#@]+\/?$/;

function requireFormat(pattern, example) {
  return yup
    .string()
    .required(({ path }) => `${path} is missing`)
    .matches(
      pattern,
      ({ path, value }) => `${path} must look like ${example}, received "${value}"`,
    );
}

const schema = yup.object({
  API_BASE_URL: requireFormat(HTTPS_ORIGIN_PATTERN, 'https://api.example.com (HTTPS, no path)'),
  APP_IDENTIFIER: requireFormat(APP_IDENTIFIER_PATTERN, 'com.example.atajo'),
  ADMOB_ANDROID_APP_ID: requireFormat(AD_APP_ID_PATTERN, 'ca-app-pub-123~456'),
  ADMOB_ANDROID_BANNER_ID: requireFormat(AD_UNIT_ID_PATTERN, 'ca-app-pub-123/456'),
  ADMOB_IOS_APP_ID: requireFormat(AD_APP_ID_PATTERN, 'ca-app-pub-123~456'),
  ADMOB_IOS_BANNER_ID: requireFormat(AD_UNIT_ID_PATTERN, 'ca-app-pub-123/456'),
  GOOGLE_IOS_CLIENT_ID: requireFormat(GOOGLE_CLIENT_ID_PATTERN, '123.apps.googleusercontent.com'),
  GOOGLE_WEB_CLIENT_ID: requireFormat(GOOGLE_CLIENT_ID_PATTERN, '123.apps.googleusercontent.com'),
  // The Firebase plugin stops the prebuild when one of these files does not exist.
  GOOGLE_SERVICES_JSON: yup.string().default('./google-services.json'),
  GOOGLE_SERVICES_PLIST: yup.string().default('./GoogleService-Info.plist'),
  REMOVE_ADS_PRODUCT_ID: yup.string().default('remove_ads'),
  EAS_PROJECT_ID: yup.string(),
});

/** Returns the release settings in `environment`, or throws one error that lists every problem. */
function parseReleaseSettings(environment) {
  // `NAME=` in a .env file counts as unset.
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return schema.validateSync(values, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw new Error(
      [
        'Invalid release settings (see docs/release.md):',
        ...error.errors.map((message) => `  ${message}`),
        'For a development build, set APP_VARIANT=development.',
      ].join('\n'),
    );
  }
}

module.exports = { parseReleaseSettings };
