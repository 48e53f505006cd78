const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and these libraries each need their own.
module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      reactNative(name, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
