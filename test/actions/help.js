import { pressButton, pressControl } from '@/test/actions';

export async function selectCountry(countryName) {
  await pressButton(/Country for helplines/);
  await pressControl('radio', countryName);
}
