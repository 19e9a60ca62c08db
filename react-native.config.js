const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  // react-native-vlc-media-player depends on these for its own controls, which the app does not use.
  dependencies: { 'react-native-vector-icons': UNLINKED, 'react-native-slider': UNLINKED },
};
