const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Jest takes one resolver, and both React Native's preset and Reanimated have their own. */
module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWithPreset(innerRequest, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
