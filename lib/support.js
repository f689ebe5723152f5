import SUPPORT from '@/content/support.json';

// ISO 3166 assigns no country to 'ZZ'.
const UNLISTED_COUNTRY = {
  code: 'ZZ',
  name: 'Somewhere else',
  emergencyNumber: null,
  services: [],
};

export const SUPPORT_COUNTRIES = [
  ...[...SUPPORT.countries].sort((first, second) => first.name.localeCompare(second.name)),
  UNLISTED_COUNTRY,
];

export const INTERNATIONAL_SERVICES = SUPPORT.international;

/** Falls back to a country with no emergency number and no services if `countryCode` is unlisted. */
export function getSupportCountry(countryCode) {
  return SUPPORT_COUNTRIES.find(({ code }) => code === countryCode) ?? UNLISTED_COUNTRY;
}

export function listCarerServices(country) {
  return country.services.filter(({ audience }) => audience === 'carer');
}

export function listChildServices(country) {
  return country.services.filter(({ audience }) => audience !== 'carer');
}

/** Returns a child's 24-hour helplines, or the international directories if `country` has none. */
export function listPrimaryServices(country) {
  const helplines = listChildServices(country).filter(({ isAlwaysOpen }) => isAlwaysOpen);
  return helplines.length > 0 ? helplines : INTERNATIONAL_SERVICES;
}

/** Returns the services for a child that `listPrimaryServices` omits. */
export function listSecondaryServices(country) {
  const primaryServices = listPrimaryServices(country);
  return [...listChildServices(country), ...INTERNATIONAL_SERVICES].filter(
    (service) => !primaryServices.includes(service),
  );
}

/** Returns "childline.org.uk" for "https://www.childline.org.uk/info". */
export function formatHostname(url) {
  return new URL(url).hostname.replace(/^www\./, '');
}
