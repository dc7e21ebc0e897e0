import { useNavigation } from '@react-navigation/native';
import { groupBy, orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallOffGame, usePostponeGame } from '@features/leagues/services/leagueMutations.js';
import { ScreenFrame, Text } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { FixtureList, sectionsByDay } from './FixtureList.jsx';

function statusOf(fixture, results) {
  if (results[fixture.gameId]) return 'played';
  if (fixture.cancelled) return fixture.calledOff ? 'calledOff' : 'notNeeded';
  return fixture.timeTbd ? 'postponed' : 'ahead';
}

function sectionsOf({ fixtures, results }, t) {
  const byStatus = groupBy(fixtures, (fixture) => statusOf(fixture, results));
  const section = (status) => ({
    title: t(`schedule.${status}`),
    rows: orderBy(byStatus[status] ?? [], ['start'], ['desc']).map((fixture) => ({
      ...fixture,
      showsDay: true,
    })),
  });
  return [
    section('postponed'),
    ...sectionsByDay(byStatus.ahead ?? []),
    section('calledOff'),
    section('played'),
  ];
}

export function PublishedSchedule({ frame, league, season, schedule }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const postponeGame = usePostponeGame();
  const callOffGame = useCallOffGame();
  const sections = useMemo(() => sectionsOf(schedule, t), [schedule, t]);

  function optionsFor(fixture) {
    const { gameId } = fixture;
    const status = statusOf(fixture, schedule.results);
    const isOpen = status === 'ahead' || status === 'postponed';
    const target = { leagueId: league.id, seasonId: season.id, fixtureId: fixture.id };
    const opens = (name, icon, screen, params) => ({
      label: t(`schedule.${name}`),
      icon,
      onPress: () => navigation.navigate(screen, params),
    });
    function asksFirst(name, icon, action, destructive = false) {
      const label = t(`schedule.${name}`);
      const question = {
        title: t(`schedule.${name}Title`),
        text: t(`schedule.${name}Text`),
        confirmLabel: label,
        destructive,
      };
      return {
        label,
        icon,
        destructive,
        onPress: async () => (await askToConfirm(question)) && action.attempt(target),
      };
    }
    return [
      gameId && status !== 'calledOff' && opens('result', 'scoreboard-outline', 'GameResult', { gameId }),
      status !== 'played' && opens('move', 'calendar-clock-outline', 'MoveGame', target),
      status === 'ahead' && asksFirst('postpone', 'calendar-question', postponeGame),
      gameId && opens('open', 'hockey-puck', 'Match', { gameId }),
      isOpen && !fixture.series && asksFirst('callOff', 'calendar-remove-outline', callOffGame, true),
    ];
  }

  function markOf({ gameId }) {
    const result = schedule.results[gameId];
    return result && <Text variant="number">{`${result.homeGoals}–${result.awayGoals}`}</Text>;
  }

  return (
    <ScreenFrame {...frame}>
      <FixtureList
        league={league}
        season={season}
        schedule={schedule}
        sections={sections}
        optionsFor={optionsFor}
        markOf={markOf}
      />
    </ScreenFrame>
  );
}
