import { currentPasswordSchema, dependsOnlyOn, inviteCodeSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasUnsyncedScoring } from '@features/games';
import { ListRow, Notice, RowGroup, ScreenFrame, ScrollBody } from '@shared/components';
import { askToConfirm, showToast } from '@shared/feedback';
import { SubmitButton, useSchemaForm } from '@shared/forms';
import { useServices } from '@shared/libs/services.js';
import { useFamily, useSession } from '@shared/session';
import { ProofField } from '../../components/ProofField.jsx';
import { useDeleteAccount } from '../../services/settingsMutations.js';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { auth } = useServices();
  const { user, signOut } = useSession();
  const leavingChildren = useFamily().dependents.filter((child) => dependsOnlyOn(child, user.id));
  const isUnsynced = useHasUnsyncedScoring();
  const deleteAccount = useDeleteAccount();
  const [usesCode, setUsesCode] = useState(false);

  const form = useSchemaForm({
    schema: usesCode ? inviteCodeSchema : currentPasswordSchema,
    defaultValues: { password: '', code: '' },
    async onSubmit({ password, code }) {
      if (password) await auth.signInAgain(password);
      const question = t('deletion.question', { returnObjects: true });
      return (await askToConfirm({ ...question, destructive: true })) && deleteAccount.run({ code });
    },
    onDone: () => signOut().then(() => showToast(t('deletion.done'))),
  });

  return (
    <ScreenFrame
      title={t('deletion.title')}
      footer={<SubmitButton form={form} kind="danger" label={t('deletion.submit')} />}
    >
      <ScrollBody>
        <RowGroup>
          <ListRow icon="trash-can-outline" title={t('deletion.goes')} subtitle={t('deletion.goesText')} />
          <ListRow icon="scoreboard-outline" title={t('deletion.stays')} subtitle={t('deletion.staysText')} />
        </RowGroup>
        {leavingChildren.length > 0 && (
          <Notice
            tone="warning"
            text={t('deletion.children', {
              count: leavingChildren.length,
              names: leavingChildren.map((child) => child.displayName).join(', '),
            })}
          />
        )}
        {isUnsynced && <Notice tone="warning" text={t('deletion.unsynced')} />}
        <ProofField
          form={form}
          purpose="deletion"
          usesCode={usesCode}
          onCodeSent={() => setUsesCode(true)}
          hint={t('deletion.passwordHint')}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
