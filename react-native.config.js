// The ML Kit pods have no arm64 simulator slice. See docs/releasing.md.
module.exports = {
  dependencies: process.env.AISLEWAY_EXCLUDE_ML_KIT
    ? {'@react-native-ml-kit/text-recognition': {platforms: {ios: null}}}
    : {},
};
