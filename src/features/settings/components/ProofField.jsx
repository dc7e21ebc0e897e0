import { useTranslation } from 'react-i18next';
import { CurrentPasswordField, SentCodeField, useRequestCode } from '@features/auth';
import { Button } from '@shared/components';
import { useSession } from '@shared/session';

/** Asks for the password. With `onCodeSent`, it offers to mail a code for `purpose` instead. */
export function ProofField({ form, purpose, usesCode, onCodeSent, ...passwordField }) {
  const { t } = useTranslation('settings');
  const request = { purpose, address: useSession().user.email };
  const { attempt, isPending } = useRequestCode();
  if (usesCode) return <SentCodeField form={form} request={request} />;
  return (
    <>
      <CurrentPasswordField form={form} {...passwordField} />
      {onCodeSent && (
        <Button
          kind="quiet"
          label={t('useCode')}
          busy={isPending}
          onPress={() => attempt(request, onCodeSent)}
        />
      )}
    </>
  );
}
