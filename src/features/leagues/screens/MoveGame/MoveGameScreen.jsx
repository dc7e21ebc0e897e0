import { moveFixtureSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice, QueryScreen, Text } from '@shared/components';
import { DateField, FieldPair, FormScreen, TextField, TimeField, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { LeagueGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useMoveGame } from '../../services/leagueMutations.js';
import { useSchedule } from '../../services/leagueQueries.js';
import { pairingOf } from '../../utils/fixtureLabels.js';

function MoveForm({ league, seasonId, fixture }) {
  const { t } = useTranslation('leagues');
  const { id: fixtureId, day, time, rink } = fixture;
  const form = useSchemaForm({
    schema: moveFixtureSchema,
    defaultValues: { seasonId, fixtureId, day, time, rink },
    onSubmit: useMoveGame().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t('schedule.moveTitle')} glow={LEAGUE_GLOW}>
      <Text variant="heading">{pairingOf(league, fixture)}</Text>
      <FieldPair>
        <DateField form={form} name="day" label={t('ice.day')} />
        <TimeField form={form} name="time" label={t('ice.time')} />
      </FieldPair>
      <TextField form={form} name="rink" label={t('ice.rink')} autoCapitalize="words" />
      {Boolean(fixture.gameId) && <Notice text={t('schedule.moveNotice')} />}
    </FormScreen>
  );
}

export function MoveGameScreen({ route: { params } }) {
  const { t } = useTranslation('leagues');
  const { data: schedule, error, refetch } = useSchedule(params.seasonId);
  const fixtures = schedule && [...schedule.fixtures, ...(schedule.draft?.fixtures ?? [])];
  const data = fixtures && (fixtures.find(({ id }) => id === params.fixtureId) ?? null);
  return (
    <LeagueGate leagueId={params.leagueId} title={t('schedule.moveTitle')} forOrganizers>
      {(league) => (
        <QueryScreen title={t('schedule.moveTitle')} query={{ data, error, refetch }}>
          {(fixture) => <MoveForm league={league} seasonId={params.seasonId} fixture={fixture} />}
        </QueryScreen>
      )}
    </LeagueGate>
  );
}
