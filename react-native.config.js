module.exports = {
  project: {ios: {automaticPodsInstallation: true}},
  dependencies: {
    // Sign in with Apple is offered on iOS only.
    '@invertase/react-native-apple-authentication': {
      platforms: {android: null},
    },
    // ML Kit's pods have no arm64 simulator slice.
    ...(process.env.EXCLUDE_ML_KIT === '1' && {
      '@react-native-ml-kit/text-recognition': {platforms: {ios: null}},
    }),
  },
};
