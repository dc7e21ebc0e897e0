import { withTypedAmount } from '@rinkday/domain';
import { useMemo } from 'react';
import { useSchemaForm } from '@shared/forms';

/** `useSchemaForm` for an action that takes an amount in the team's currency. */
export function useAmountForm({ id: teamId, currency }, { schema, defaultValues, ...handlers }) {
  return useSchemaForm({
    schema: useMemo(() => withTypedAmount(schema, currency), [schema, currency]),
    defaultValues: { teamId, currency, amountMinor: '', ...defaultValues },
    ...handlers,
  });
}
