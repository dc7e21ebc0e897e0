import { moveFixtureSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryScreen, Text } from '@shared/components';
import { DateField, FieldPair, FormScreen, TextField, TimeField, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { SeasonGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useMoveGame } from '../../services/leagueMutations.js';
import { useSchedule } from '../../services/leagueQueries.js';
import { pairingOf } from '../../utils/fixtureLabels.js';
import { FreeIceSheet } from './components/FreeIceSheet.jsx';

function MoveForm({ league, season, fixtures, fixture }) {
  const { t } = useTranslation('leagues');
  const [isFinding, setFinding] = useState(false);
  const { id: fixtureId, day, time, rink } = fixture;
  const form = useSchemaForm({
    schema: moveFixtureSchema,
    defaultValues: { seasonId: season.id, fixtureId, day, time, rink },
    onSubmit: useMoveGame().run,
    onDone: useGoBack(),
  });

  function takeIce(ice) {
    setFinding(false);
    for (const [name, value] of Object.entries(ice))
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} title={t('schedule.moveTitle')} glow={LEAGUE_GLOW}>
      <Text variant="heading">{pairingOf(league, fixture)}</Text>
      <FieldPair>
        <DateField form={form} name="day" label={t('ice.day')} />
        <TimeField form={form} name="time" label={t('ice.time')} />
      </FieldPair>
      <TextField form={form} name="rink" label={t('ice.rink')} autoCapitalize="words" />
      <Button
        kind="secondary"
        icon="magnify"
        label={t('schedule.findFreeIce')}
        onPress={() => setFinding(true)}
      />
      {Boolean(fixture.gameId) && <Notice text={t('schedule.moveNotice')} />}
      {isFinding && (
        <FreeIceSheet
          season={season}
          fixtures={fixtures}
          fixture={fixture}
          onPick={takeIce}
          onClose={() => setFinding(false)}
        />
      )}
    </FormScreen>
  );
}

export function MoveGameScreen({ route: { params } }) {
  const { t } = useTranslation('leagues');
  const { data: schedule, error, refetch } = useSchedule(params.seasonId);
  const fixtures = schedule && [...schedule.fixtures, ...(schedule.draft?.fixtures ?? [])];
  const data = fixtures && (fixtures.find(({ id }) => id === params.fixtureId) ?? null);
  return (
    <SeasonGate {...params} title={t('schedule.moveTitle')} forOrganizers>
      {({ league, season }) => (
        <QueryScreen title={t('schedule.moveTitle')} query={{ data, error, refetch }}>
          {(fixture) => <MoveForm league={league} season={season} fixtures={fixtures} fixture={fixture} />}
        </QueryScreen>
      )}
    </SeasonGate>
  );
}
