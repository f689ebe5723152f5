const APP_PRESETS = [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'];

// NativeWind's runtime is inactive under Jest. The router requires every route file, and lazy
// imports keep a test from also loading the screens that it never renders.
const TEST_PRESETS = [
  ['babel-preset-expo', { lazyImports: (source) => /^@\/(components|hooks)\//.test(source) }],
];

module.exports = (api) => ({ presets: api.env('test') ? TEST_PRESETS : APP_PRESETS });
