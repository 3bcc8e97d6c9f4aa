const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {string} = require('yup');

const {AISLEWAY_API_URL = '', AISLEWAY_SUPPORT_EMAIL = ''} = process.env;
const defaultConfig = getDefaultConfig(__dirname);

function validateReleaseEnvironment() {
  const httpsUrlSchema = string()
    .url()
    .matches(/^https:/);
  const errors = [
    !httpsUrlSchema.isValidSync(AISLEWAY_API_URL) &&
      `AISLEWAY_API_URL must be an https:// URL, got "${AISLEWAY_API_URL}".`,
    !string().email().required().isValidSync(AISLEWAY_SUPPORT_EMAIL) &&
      `AISLEWAY_SUPPORT_EMAIL must be an email address, got "${AISLEWAY_SUPPORT_EMAIL}".`,
  ].filter(Boolean);
  if (errors.length > 0) {
    throw new Error(
      `Cannot build a release bundle (see docs/releasing.md). ${errors.join(' ')}`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines both values, so they are part of the transform cache key.
  cacheVersion: `${AISLEWAY_API_URL} ${AISLEWAY_SUPPORT_EMAIL}`,
  resolver: {blockList: [/[/\\]server[/\\]\.venv[/\\]/]},
  transformer: {
    getTransformOptions(entryPoints, options) {
      if (!options.dev) {
        validateReleaseEnvironment();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
      );
    },
  },
});
