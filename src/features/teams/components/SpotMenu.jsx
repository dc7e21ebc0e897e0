import { useNavigation } from '@react-navigation/native';
import { can, isActive, unlinkSpotSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, IconButton, OptionsMenu } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { SubmitButton, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useSession } from '@shared/session';
import { useRemoveSpot, useUnlinkSpot } from '../services/teamMutations.js';

function UnlinkDialog({ ids, onClose }) {
  const { t } = useTranslation('teams');
  const form = useSchemaForm({
    schema: unlinkSpotSchema,
    defaultValues: { ...ids, typedName: '' },
    onSubmit: useUnlinkSpot().run,
    onDone: onClose,
  });
  return (
    <Dialog hasCancel title={t('spot.unlink')} text={t('spot.unlinkText')} onDismiss={onClose}>
      <TextField form={form} name="typedName" label={t('spot.unlinkName')} autoCapitalize="words" />
      <SubmitButton form={form} kind="danger" label={t('spot.unlink')} />
      <Button kind="quiet" label={t('action.cancel')} onPress={onClose} />
    </Dialog>
  );
}

/** What an admin can do with a spot. */
export function SpotMenu({ spot }) {
  const { t } = useTranslation('teams');
  const { uid, access } = useSession();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const removeSpot = useRemoveSpot();
  const [isUnlinking, setUnlinking] = useState(false);
  if (!can(access, spot.teamId, 'manageTeam') || !isActive(spot)) return null;

  const ids = { teamId: spot.teamId, spotId: spot.id };
  const isOwn = spot.userId === uid;

  async function remove() {
    const question = { title: t('spot.removeTitle', { name: spot.name }), text: t('spot.removeText') };
    if (await askToConfirm({ ...question, confirmLabel: t('spot.remove'), destructive: true }))
      removeSpot.attempt(ids, goBack);
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('spot.editTitle')}
        onPress={() => navigation.navigate('EditSpot', ids)}
      />
      <OptionsMenu
        title={spot.name}
        options={[
          spot.userId &&
            !isOwn && { label: t('spot.unlink'), icon: 'link-off', onPress: () => setUnlinking(true) },
          !isOwn && {
            label: t('spot.remove'),
            icon: 'account-remove-outline',
            destructive: true,
            onPress: remove,
          },
        ]}
      />
      {isUnlinking && <UnlinkDialog ids={ids} onClose={() => setUnlinking(false)} />}
    </>
  );
}
