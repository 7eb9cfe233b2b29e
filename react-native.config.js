const IOS_ONLY = {platforms: {android: null}};

module.exports = {
  dependencies: {
    // Only HealthKit uses Nitro, so Android need not compile its C++.
    'react-native-nitro-modules': IOS_ONLY,
  },
};
