import { CODE_MINUTES, PASSWORD_LENGTH } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@shared/components';
import { showToast } from '@shared/feedback';
import { CodeField, PasswordField } from '@shared/forms';
import { useRequestCode } from '../services/authMutations.js';

export function CurrentPasswordField({ form, ...props }) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      form={form}
      name="password"
      label={t('password')}
      autoComplete="current-password"
      onSubmitEditing={form.submit}
      {...props}
    />
  );
}

export function NewPasswordField({ form, ...props }) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      form={form}
      name="password"
      label={t('newPassword')}
      hint={t('passwordHint', { count: PASSWORD_LENGTH })}
      autoComplete="new-password"
      onSubmitEditing={form.submit}
      {...props}
    />
  );
}

/** For the code that `request` (`{ purpose, address }`) sent, with a button that sends another. */
export function SentCodeField({ form, request }) {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const resend = (
    <Button
      compact
      kind="quiet"
      label={t('code.resend')}
      busy={requestCode.isPending}
      onPress={() => requestCode.attempt(request, () => showToast(t('code.resent')))}
    />
  );
  return (
    <CodeField
      form={form}
      label={t('code.label')}
      hint={t('code.hint', { address: request.address, count: CODE_MINUTES })}
      trailing={resend}
      autoFocus
      autoComplete="one-time-code"
    />
  );
}
