import { inviteCodeSchema } from '@rinkday/domain';
import { CodeField, FormScreen, useSchemaForm } from '@shared/forms';

/** A screen that asks for an invite's code. `check({ code })` may refuse it; otherwise it goes to `onFound`. */
export function CodeLookUp({ label, hint, check, onFound, ...screen }) {
  const form = useSchemaForm({
    schema: inviteCodeSchema,
    defaultValues: { code: '' },
    onSubmit: check,
    onDone: (_invite, { code }) => onFound(code),
  });
  return (
    <FormScreen form={form} {...screen}>
      <CodeField form={form} label={label} hint={hint} autoFocus />
    </FormScreen>
  );
}
