const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Resolves like Metro: a package's `react-native` field takes precedence over `main`. */
module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
