import { getLocales } from 'expo-localization';

/** Returns the device's ISO 3166 alpha-2 region code, or `null` if it has none. */
export function getRegionCode() {
  return getLocales()[0].regionCode;
}
