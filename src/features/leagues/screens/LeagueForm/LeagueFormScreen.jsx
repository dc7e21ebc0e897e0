import { leagueSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField, TimeZoneField, useSchemaForm } from '@shared/forms';
import { useGoBack, useNewId } from '@shared/hooks';
import { deviceTimeZone } from '@shared/libs/formatTime.js';
import { LeagueGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useSaveLeague } from '../../services/leagueMutations.js';

function LeagueForm({ league: { id, name, timeZone }, onDone, ...screen }) {
  const { t } = useTranslation('leagues');
  const form = useSchemaForm({
    schema: leagueSchema,
    defaultValues: { leagueId: id, name, timeZone },
    onSubmit: useSaveLeague().run,
    onDone,
  });
  return (
    <FormScreen form={form} glow={LEAGUE_GLOW} {...screen}>
      <TextField form={form} name="name" label={t('form.name')} autoCapitalize="words" />
      <TimeZoneField form={form} name="timeZone" label={t('form.timeZone')} hint={t('form.timeZoneHint')} />
    </FormScreen>
  );
}

export function NewLeagueScreen({ navigation }) {
  const { t } = useTranslation('leagues');
  return (
    <LeagueForm
      title={t('form.newTitle')}
      submitLabel={t('form.submit')}
      league={{ id: useNewId(), name: '', timeZone: deviceTimeZone() }}
      onDone={({ leagueId }) => navigation.replace('League', { leagueId })}
    />
  );
}

export function EditLeagueScreen({ route }) {
  const { t } = useTranslation('leagues');
  const goBack = useGoBack();
  return (
    <LeagueGate leagueId={route.params.leagueId} title={t('form.editTitle')} forOrganizers>
      {(league) => <LeagueForm title={t('form.editTitle')} league={league} onDone={goBack} />}
    </LeagueGate>
  );
}
