const { isDevelopmentVariant } = require('./config/variants');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native code needs a project's configuration files, which a development build lacks.
module.exports = {
  dependencies: isDevelopmentVariant(process.env)
    ? { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED }
    : {},
};
