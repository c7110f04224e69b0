module.exports = {
  dependencies: {
    // Its Android module is a stub that does not implement its own spec, so it
    // would fail to compile. Wear OS uses the LinelightAndroid module.
    'react-native-watch-connectivity': {platforms: {android: null}},
  },
};
