import {
  formatHostname,
  getSupportCountry,
  listCarerServices,
  listPrimaryServices,
  listSecondaryServices,
} from '@/lib/support';

function getNames(services) {
  return services.map(({ name }) => name);
}

describe('getSupportCountry', () => {
  it.each([
    ['AU', '000'],
    ['CA', '911'],
    ['GB', '999'],
    ['IE', '112 or 999'],
    ['IN', '112'],
    ['NZ', '111'],
    ['US', '911'],
    ['ZA', '112'],
  ])('gives %s the emergency number %s', (countryCode, expectedNumber) => {
    expect(getSupportCountry(countryCode).emergencyNumber).toBe(expectedNumber);
  });

  it.each(['FR', 'ZZ', '419', null])(
    'gives the unlisted region %p no emergency number',
    (countryCode) => {
      expect(getSupportCountry(countryCode)).toMatchObject({ code: 'ZZ', emergencyNumber: null });
    },
  );
});

describe('service lists', () => {
  it('lists a child’s 24-hour helplines as primary', () => {
    const services = listPrimaryServices(getSupportCountry('GB'));

    expect(getNames(services)).toEqual(['Childline', 'Shout', 'Samaritans', 'NHS 111']);
  });

  it('lists the international directories as primary for an unlisted region', () => {
    const services = listPrimaryServices(getSupportCountry('FR'));

    expect(getNames(services)).toEqual(['Child Helpline International', 'Find A Helpline']);
  });

  it('lists a child’s remaining services and the directories as secondary', () => {
    const services = listSecondaryServices(getSupportCountry('US'));

    expect(getNames(services)).toEqual([
      'Nemours KidsHealth',
      'Child Helpline International',
      'Find A Helpline',
    ]);
  });

  it('lists the services that are only for carers', () => {
    const services = listCarerServices(getSupportCountry('GB'));

    expect(getNames(services)).toEqual(['NSPCC Helpline', 'YoungMinds Parents Helpline']);
  });
});

describe('formatHostname', () => {
  it.each([
    ['https://www.childline.org.uk/info', 'childline.org.uk'],
    ['https://111.nhs.uk/', '111.nhs.uk'],
  ])('formats %s as %s', (url, expectedHostname) => {
    expect(formatHostname(url)).toBe(expectedHostname);
  });
});
