const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

const PLATFORM_EXTENSION = /^\.(native|ios|android)\./;

/** Chains the libraries' resolvers, and selects WatermelonDB's Node build (better-sqlite3). */
module.exports = (request, options) => {
  const isInsideWatermelonDb = options.basedir.includes('watermelondb');
  return resolveReanimated(request, {
    ...options,
    extensions: isInsideWatermelonDb
      ? options.extensions?.filter((extension) => !PLATFORM_EXTENSION.test(extension))
      : options.extensions,
    defaultResolver: (path, chainedOptions) =>
      resolveReactNative(path, { ...chainedOptions, defaultResolver: options.defaultResolver }),
  });
};
