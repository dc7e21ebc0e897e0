import { CURRENCY_DECIMALS } from '@rinkday/domain';
import { getLocales } from 'expo-localization';

/** The currency that a new team starts with. */
export function deviceCurrency() {
  const [{ currencyCode }] = getLocales();
  return currencyCode in CURRENCY_DECIMALS ? currencyCode : 'USD';
}
