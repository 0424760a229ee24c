const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  server: {
    // A debug build would fetch the PDF code on first use, and fail offline.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
