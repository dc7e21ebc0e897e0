import { formatAmount } from '@rinkday/domain';
import { getLocales } from 'expo-localization';

const [{ languageTag }] = getLocales();

/** An amount as this phone's region writes it. */
export const showAmount = (amountMinor, currency) => formatAmount(amountMinor, currency, languageTag);
