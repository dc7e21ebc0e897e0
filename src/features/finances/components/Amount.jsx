import { Text } from '@shared/components';
import { showAmount } from '../utils/showAmount.js';

/** An amount as a figure. With `signed`, income carries a plus. */
export function Amount({ amountMinor, currency, signed = false, ...text }) {
  return (
    <Text variant="number" {...text}>
      {(signed && amountMinor > 0 ? '+' : '') + showAmount(amountMinor, currency)}
    </Text>
  );
}
