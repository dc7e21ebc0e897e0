import { useNavigation } from '@react-navigation/native';
import { firstDayLeft, generateSchema, stageToPlan } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useGenerateSchedule } from '@features/leagues/services/leagueMutations.js';
import { Button, Notice, Section, Text } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { DateField, FormScreen, useSchemaForm } from '@shared/forms';
import { useNow } from '@shared/hooks';
import { formatDate } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { NewcomerNotice } from './NewcomerNotice.jsx';
import { SeedList, useSeeding } from './SeedList.jsx';

export function PlanStage({ frame, league, season, standings }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const fromDay = firstDayLeft(season, useNow());
  const { type, rounds, groupCount, bestOf } = stageToPlan(season, standings);
  const stageIndex = standings.stages.length;
  const seeding = useSeeding(season, standings, stageIndex);
  const { count, order, hasTie } = seeding;
  const tieText = t(stageIndex === 0 ? 'plan.unseeded' : 'plan.tie');
  const generate = useGenerateSchedule();

  async function onSubmit(values) {
    const question = { title: t('plan.confirmTitle'), text: tieText, confirmLabel: t('plan.confirm') };
    return (!hasTie || (await askToConfirm(question))) && generate.run({ ...values, order });
  }

  const form = useSchemaForm({
    schema: generateSchema,
    defaultValues: { seasonId: season.id, stageIndex, fromDay },
    onSubmit,
  });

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
      {type === 'groups' && stageIndex === 0 && <Text tone="muted">{t('plan.dealing')}</Text>}
      <NewcomerNotice league={league} season={season} />
      <SeedList league={league} seeding={seeding} />
    </FormScreen>
  );
}
