const APP_PRESETS = [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'];

// The router requires every route file, and a library's index imports all of its modules. With lazy
// imports, a test transforms and loads only the modules that it uses.
const LAZY_IMPORT_PATTERN = /^(\.|@\/components\/|@\/hooks\/)/;

// NativeWind's runtime is inactive under Jest, so its preset is omitted.
const TEST_PRESETS = [
  ['babel-preset-expo', { lazyImports: (source) => LAZY_IMPORT_PATTERN.test(source) }],
];

module.exports = (api) => ({ presets: api.env('test') ? TEST_PRESETS : APP_PRESETS });
