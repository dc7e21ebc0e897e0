import { namedTeamSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useNameTeam } from '@features/leagues/services/leagueMutations.js';
import { Button, Dialog } from '@shared/components';
import { SubmitButton, TextField, useSchemaForm } from '@shared/forms';
import { deviceCurrency } from '@shared/libs/deviceCurrency.js';

export function NameTeamDialog({ league, team, onClose }) {
  const { t } = useTranslation('leagues');
  const form = useSchemaForm({
    schema: namedTeamSchema,
    defaultValues: { leagueId: league.id, teamId: team.id, name: team.name, currency: deviceCurrency() },
    onSubmit: useNameTeam().run,
    onDone: onClose,
  });
  return (
    <Dialog title={t(team.name ? 'members.rename' : 'members.addByName')} hasCancel onDismiss={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('members.teamName')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t(team.name ? 'action.save' : 'members.add')} />
      <Button kind="quiet" label={t('action.cancel')} onPress={onClose} />
    </Dialog>
  );
}
