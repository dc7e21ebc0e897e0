import { formatAmount } from '@rinkday/domain';
import { getLocales } from 'expo-localization';

// A phone in Canada may speak American English, and its dollars are still Canadian.
const [{ languageCode, regionCode }] = getLocales();
const locale = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');

/** An amount as this phone's region writes it. */
export const showAmount = (amountMinor, currency) => formatAmount(amountMinor, currency, locale);
