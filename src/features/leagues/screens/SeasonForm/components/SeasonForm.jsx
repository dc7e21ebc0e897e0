import {
  POINT_SYSTEMS,
  seasonSchema,
  systemHasTies,
  teamsOfLeague,
  TIE_BREAKS,
  withoutTies,
} from '@rinkday/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GameRulesField } from '@features/games';
import { LEAGUE_GLOW } from '@features/leagues/constants/leagueGlow.js';
import { useSaveSeason } from '@features/leagues/services/leagueMutations.js';
import { AfterFirstFrame, Button, Notice, RowGroup, SwitchRow } from '@shared/components';
import {
  ChoiceField,
  DateField,
  FieldPair,
  FormScreen,
  SegmentField,
  SwitchField,
  TextField,
  TimeField,
  useSchemaForm,
} from '@shared/forms';
import { BlackoutField } from './BlackoutField.jsx';
import { StagesField } from './StagesField.jsx';
import { WeeklyIceField } from './WeeklyIceField.jsx';

function ExplainedSegments({ form, name, values, labelOf }) {
  const { t } = useTranslation('leagues');
  const chosen = useWatch({ control: form.control, name });
  return (
    <SegmentField
      form={form}
      name={name}
      label={t(`season.${name}`)}
      hint={t(`${name}Hint.${chosen}`)}
      options={values.map((value) => ({ value, label: labelOf(value) }))}
    />
  );
}

/** A point for a tie means nothing while the game settings call for a winner. */
function TiesSwitch({ form }) {
  const { t } = useTranslation('leagues');
  const [pointSystem, rules] = useWatch({ control: form.control, name: ['pointSystem', 'rules'] });
  if (!systemHasTies(pointSystem)) return null;

  function allow(tiesAllowed) {
    const changed = tiesAllowed ? { ...rules, tiesAllowed, shootoutRounds: 0 } : withoutTies(rules);
    form.setValue('rules', changed, { shouldDirty: true });
  }
  return (
    <RowGroup>
      <SwitchRow
        title={t('season.ties')}
        subtitle={t('season.tiesHint')}
        value={rules.tiesAllowed}
        onChange={allow}
      />
    </RowGroup>
  );
}

function MoreSettings({ form, isDraft }) {
  const { t } = useTranslation('leagues');
  const [isOpen, setOpen] = useState(false);
  const pointSystem = useWatch({ control: form.control, name: 'pointSystem' });
  if (!isOpen)
    return <Button kind="secondary" icon="tune" label={t('season.more')} onPress={() => setOpen(true)} />;
  return (
    <AfterFirstFrame>
      <BlackoutField form={form} />
      {isDraft && <GameRulesField form={form} name="rules" tiesOffered={systemHasTies(pointSystem)} />}
      <ExplainedSegments
        form={form}
        name="tieBreak"
        values={Object.keys(TIE_BREAKS)}
        labelOf={(value) => t(`tieBreak.${value}`)}
      />
      <TimeField form={form} name="lateFrom" label={t('season.lateFrom')} hint={t('season.lateFromHint')} />
      {isDraft && (
        <TextField form={form} name="gameMinutes" label={t('season.gameMinutes')} inputMode="numeric" />
      )}
      <SwitchField
        form={form}
        name="allowTwiceADay"
        label={t('season.twiceADay')}
        hint={t('season.twiceADayHint')}
      />
    </AfterFirstFrame>
  );
}

export function SeasonForm({ league, season, onDone, ...screen }) {
  const { t } = useTranslation('leagues');
  const form = useSchemaForm({
    schema: seasonSchema,
    defaultValues: { ...season, seasonId: season.id, leagueId: league.id },
    onSubmit: useSaveSeason().run,
    onDone,
  });
  const isDraft = season.publishedStages === 0;
  const teams = teamsOfLeague(league).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormScreen form={form} glow={LEAGUE_GLOW} {...screen}>
      {season.state && <Notice text={t(isDraft ? 'season.draftNotice' : 'season.publishedNotice')} />}
      <TextField form={form} name="name" label={t('season.name')} />
      {isDraft && (
        <ChoiceField
          form={form}
          name="teamIds"
          label={t('season.teams')}
          hint={teams.length < 2 ? t('setup.teamsText') : null}
          options={teams}
          multiple
        />
      )}
      <FieldPair>
        <DateField form={form} name="firstDay" label={t('season.firstDay')} />
        <DateField form={form} name="lastDay" label={t('season.lastDay')} />
      </FieldPair>
      <WeeklyIceField form={form} />
      <StagesField form={form} lockedCount={season.publishedStages} />
      {isDraft && (
        <ExplainedSegments
          form={form}
          name="pointSystem"
          values={Object.keys(POINT_SYSTEMS)}
          labelOf={String}
        />
      )}
      {isDraft && <TiesSwitch form={form} />}
      <MoreSettings form={form} isDraft={isDraft} />
    </FormScreen>
  );
}
