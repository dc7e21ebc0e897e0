import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDiscardDraft,
  useFlipSides,
  usePublishSchedule,
  useSwapGames,
} from '@features/leagues/services/leagueMutations.js';
import { agreesTo } from '@features/leagues/utils/agreesTo.js';
import { spanOfDays } from '@features/leagues/utils/leagueLabels.js';
import { Button, Notice, ScreenFrame, Section, Tag, Text } from '@shared/components';
import { showToast } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { FairnessTable } from './FairnessTable.jsx';
import { FixtureList, sectionsByDay } from './FixtureList.jsx';
import { NewcomerNotice } from './NewcomerNotice.jsx';

export function DraftSchedule({ frame, league, season, schedule }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const { newId } = useServices();
  const [swapping, setSwapping] = useState(null);
  const swapGames = useSwapGames();
  const flipSides = useFlipSides();
  const discardDraft = useDiscardDraft();
  const publishSchedule = usePublishSchedule();
  const { draft } = schedule;
  const sections = useMemo(() => sectionsByDay(draft.fixtures), [draft.fixtures]);
  const target = { leagueId: league.id, seasonId: season.id };
  const isPlayoffs = Boolean(draft.fixtures[0].series);
  const editOf = (fixture) => ({ seasonId: season.id, fixtureId: fixture.id, editId: newId() });

  async function publish() {
    if (!(await agreesTo('draft.publish'))) return;
    publishSchedule.attempt({ seasonId: season.id, stageIndex: draft.stageIndex }, () => {
      showToast(t('draft.published'));
      if (navigation.isFocused())
        navigation.popTo('League', { ...target, tab: isPlayoffs ? 'standings' : 'games' });
    });
  }

  async function discard() {
    if (await agreesTo('draft.discard')) discardDraft.attempt({ seasonId: season.id });
  }

  function swapWith(other) {
    setSwapping(null);
    if (other.id !== swapping.id) swapGames.attempt({ ...editOf(swapping), otherId: other.id });
  }

  const optionsFor = (fixture) => [
    {
      label: t('schedule.move'),
      icon: 'calendar-clock-outline',
      onPress: () => navigation.navigate('MoveGame', { ...target, fixtureId: fixture.id }),
    },
    { label: t('draft.swap'), icon: 'swap-vertical', onPress: () => setSwapping(fixture) },
    { label: t('draft.flip'), icon: 'swap-horizontal', onPress: () => flipSides.attempt(editOf(fixture)) },
  ];
  const changingId = swapping?.id ?? (swapGames.pendingInput ?? flipSides.pendingInput)?.fixtureId;

  function markOf({ id, calledOff, timeTbd }) {
    if (id === changingId) return <Tag label={t('draft.changing')} tone="accent" />;
    if (calledOff) return <Tag label={t('schedule.calledOff')} />;
    return timeTbd ? <Tag label={t('draft.postponed')} tone="warning" /> : undefined;
  }

  const header = (
    <Section title={t('draft.title')} action={{ label: t('draft.discard'), onPress: discard }}>
      <Text variant="label">{spanOfDays(sections[0].rows[0].day, sections.at(-1).rows[0].day)}</Text>
      <Text tone="muted">{t(isPlayoffs ? 'draft.playoffsHint' : 'draft.hint')}</Text>
      <NewcomerNotice league={league} season={season} />
      {!isPlayoffs && <FairnessTable league={league} season={season} draft={draft} />}
    </Section>
  );
  const footer = swapping ? (
    <Notice
      text={t('draft.swapHint')}
      action={{ label: t('action.cancel'), onPress: () => setSwapping(null) }}
    />
  ) : (
    <Button
      label={t('draft.publishGames', { count: draft.fixtures.length })}
      busy={publishSchedule.isPending}
      onPress={publish}
    />
  );

  return (
    <ScreenFrame {...frame} footer={footer}>
      <FixtureList
        league={league}
        season={season}
        schedule={schedule}
        sections={sections}
        header={header}
        optionsFor={optionsFor}
        markOf={markOf}
        onPick={swapping && swapWith}
      />
    </ScreenFrame>
  );
}
