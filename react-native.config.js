module.exports = {
  dependencies: {
    // On iOS this library reports only key releases, which cannot hold a PTT.
    'react-native-keyevent': {platforms: {ios: null}},
  },
};
