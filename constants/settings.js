export const DEFAULT_SETTINGS = {
  onboarded: false,
  textScale: 'm',
  theme: 'system',
  reduceMotion: false,
  haptics: true,
  weekStart: 'monday',
  // An ISO 3166 alpha-2 code. `null` follows the device's region.
  helpCountry: null,
  showEstimateOnHome: true,
  lockEnabled: false,
  biometrics: false,
};
