import { playerSearchSchema } from '@rinkday/domain';
import { debounce } from 'es-toolkit/function';
import { useEffect, useState } from 'react';
import { useSchemaForm } from '@shared/forms';

const NO_FILTERS = playerSearchSchema.parse({});
const TYPING_PAUSE_MS = 500;

/** A form with no button: `filters` follows a tap at once, and typing when it pauses. */
export function useSearchFilters() {
  const [filters, setFilters] = useState(NO_FILTERS);
  const form = useSchemaForm({ schema: playerSearchSchema, defaultValues: NO_FILTERS });
  const { subscribe, trigger, getValues } = form;

  useEffect(() => {
    const apply = debounce(() => {
      const { data } = playerSearchSchema.safeParse(getValues());
      if (data) setFilters(data);
      trigger();
    }, TYPING_PAUSE_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name }) {
        apply();
        if (name === 'position') apply.flush();
      },
    });
    return () => {
      unsubscribe();
      apply.cancel();
    };
  }, [getValues, subscribe, trigger]);

  function clear() {
    form.reset(NO_FILTERS);
    setFilters(NO_FILTERS);
  }

  return { form, filters, clear };
}
