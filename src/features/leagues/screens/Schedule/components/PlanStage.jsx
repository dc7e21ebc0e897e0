import { useNavigation } from '@react-navigation/native';
import { dayOf, fieldOf, generateSchema, stageToPlan } from '@rinkday/domain';
import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGenerateSchedule } from '@features/leagues/services/leagueMutations.js';
import { Button, Crest, IconButton, ListRow, Notice, RowGroup, Section, Text } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { DateField, FormScreen, useSchemaForm } from '@shared/forms';
import { useNow } from '@shared/hooks';
import { formatDate } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';

/** The stage's teams in order, with any who are level with the last of them. `moveUp(index)` settles a tie. */
function useSeeding(season, standings) {
  const [chosenOrder, setChosenOrder] = useState([]);
  const { tiers, count } = fieldOf(season, standings.stages.length, standings.stages.at(-1)?.tables);
  const seeds = tiers
    .flatMap(({ entrants, needsOrder }) =>
      sortBy(entrants, [({ teamId }) => chosenOrder.indexOf(teamId)]).map(({ teamId }, index) => ({
        teamId,
        isLevel: needsOrder,
        canMoveUp: needsOrder && index > 0,
      })),
    )
    .filter(({ isLevel }, index) => index < count || isLevel);
  const order = seeds.map(({ teamId }) => teamId);
  const moveUp = (index) =>
    setChosenOrder([...order.slice(0, index - 1), order[index], order[index - 1], ...order.slice(index + 1)]);
  return { seeds, count, order, moveUp };
}

export function PlanStage({ frame, league, season, standings }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const today = dayOf(useNow(), season.timeZone);
  const { type, rounds, groupCount, bestOf } = stageToPlan(season, standings);
  const stageIndex = standings.stages.length;
  const { seeds, count, order, moveUp } = useSeeding(season, standings);
  const hasTie = seeds.some(({ isLevel }) => isLevel);
  const tieText = t(stageIndex === 0 ? 'plan.unseeded' : 'plan.tie');
  const generate = useGenerateSchedule();

  async function onSubmit(values) {
    const question = { title: t('plan.confirmTitle'), text: tieText, confirmLabel: t('plan.confirm') };
    return (!hasTie || (await askToConfirm(question))) && generate.run({ ...values, order });
  }

  const form = useSchemaForm({
    schema: generateSchema,
    defaultValues: {
      seasonId: season.id,
      stageIndex,
      fromDay: today > season.firstDay ? today : season.firstDay,
    },
    onSubmit,
  });

  function renderSeed({ teamId, canMoveUp }, index) {
    const team = league.teams[teamId];
    const place = index < count ? t('plan.seed', { number: index + 1 }) : t('plan.out');
    return (
      <ListRow
        key={teamId}
        leading={<Crest team={team} size={36} />}
        title={team.name}
        subtitle={(stageIndex > 0 || hasTie) && place}
        actions={
          canMoveUp && (
            <IconButton
              icon="arrow-up"
              label={t('plan.moveUp', { team: team.name })}
              onPress={() => moveUp(index)}
            />
          )
        }
      />
    );
  }

  return (
    <FormScreen form={form} submitLabel={t('plan.generate')} {...frame}>
      <Section title={t(`stage.${type}`)}>
        <Text tone="muted">
          {joinFacts(
            t('teamCount', { count }),
            type === 'groups' && t('plan.groups', { groups: groupCount }),
            type === 'playoffs' ? t('series.bestOf', { count: bestOf }) : t('plan.rounds', { count: rounds }),
            t('plan.slots', { count: season.slots.length }),
            t('plan.until', { day: formatDate(season.lastDay) }),
          )}
        </Text>
        <Button
          kind="secondary"
          icon="tune"
          label={t('season.editTitle')}
          onPress={() => navigation.navigate('EditSeason', { leagueId: league.id, seasonId: season.id })}
        />
      </Section>
      <DateField form={form} name="fromDay" label={t('plan.fromDay')} hint={t('plan.fromDayHint')} />
      {hasTie && <Notice tone="warning" text={tieText} />}
      <RowGroup>{seeds.map(renderSeed)}</RowGroup>
    </FormScreen>
  );
}
