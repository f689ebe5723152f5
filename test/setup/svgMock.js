// SVG shapes take a sixth of a screen test's time, so the iOS project renders the common ones as
// host elements. The Android project renders every illustration through the real library.
jest.mock('react-native-svg', () => ({
  ...jest.requireActual('react-native-svg'),
  __esModule: true,
  default: 'Svg',
  Svg: 'Svg',
  Circle: 'Circle',
  G: 'G',
  Path: 'Path',
  Rect: 'Rect',
}));
