import { useNavigation } from '@react-navigation/native';
import { dayOf, teamsOfFixture } from '@rinkday/domain';
import { groupBy, orderBy, sortBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallOffGame, usePostponeGame } from '@features/leagues/services/leagueMutations.js';
import { askingOption } from '@features/leagues/utils/agreesTo.js';
import { ChipFilter, ScreenFrame, Section, Tag, Text } from '@shared/components';
import { useNow } from '@shared/hooks';
import { FixtureList, sectionsByDay } from './FixtureList.jsx';

function statusOf(fixture, results, today) {
  if (results[fixture.gameId]) return 'played';
  if (fixture.cancelled) return fixture.calledOff ? 'calledOff' : 'notNeeded';
  if (fixture.timeTbd) return 'postponed';
  return fixture.gameId && fixture.day < today ? 'overdue' : 'ahead';
}

function sectionsOf({ fixtures, results }, teamId, today, t) {
  const shown = fixtures.filter((fixture) => !teamId || teamsOfFixture(fixture).includes(teamId));
  const byStatus = groupBy(shown, (fixture) => statusOf(fixture, results, today));
  const section = (status) => ({
    title: t(`schedule.${status}`),
    rows: orderBy(byStatus[status] ?? [], ['start'], ['desc']).map((fixture) => ({
      ...fixture,
      showsDay: true,
    })),
  });
  return [
    section('postponed'),
    section('overdue'),
    ...sectionsByDay(byStatus.ahead ?? []),
    section('calledOff'),
    section('played'),
  ];
}

function Score({ result: { homeGoals, awayGoals, decidedIn } }) {
  const { t } = useTranslation('leagues');
  return (
    <>
      {['OT', 'SO'].includes(decidedIn) && <Tag label={t(`schedule.${decidedIn}`)} />}
      <Text variant="number">{`${homeGoals}–${awayGoals}`}</Text>
    </>
  );
}

/** How far the season is, and the choice of one team's games. */
function Progress({ league, season, schedule: { fixtures, results, ended }, teamId, onChoose }) {
  const { t } = useTranslation('leagues');
  const games = fixtures.filter(({ cancelled }) => !cancelled);
  const teamIds = sortBy(season.teamIds, [(id) => league.teams[id].name]);
  const played = games.filter(({ gameId }) => results[gameId]).length;
  return (
    <Section title={t('schedule.progress', { played, count: games.length })}>
      <Text tone="muted">{t(ended ? 'schedule.endedHint' : 'schedule.hint')}</Text>
      <ChipFilter
        label={t('season.teams')}
        options={[
          { value: null, label: t('schedule.allTeams') },
          ...teamIds.map((id) => ({ value: id, label: league.teams[id].name })),
        ]}
        value={teamId}
        onChange={onChoose}
      />
    </Section>
  );
}

export function PublishedSchedule({ frame, league, season, schedule }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const postponeGame = usePostponeGame();
  const callOffGame = useCallOffGame();
  const [teamId, setTeamId] = useState(null);
  const today = dayOf(useNow(), season.timeZone);
  const sections = useMemo(() => sectionsOf(schedule, teamId, today, t), [schedule, teamId, today, t]);

  function optionsFor(fixture) {
    const { gameId } = fixture;
    const status = statusOf(fixture, schedule.results, today);
    const isOpen = status !== 'played' && status !== 'calledOff';
    const target = { leagueId: league.id, seasonId: season.id, fixtureId: fixture.id };
    const opens = (name, icon, screen, params) => ({
      label: t(`schedule.${name}`),
      icon,
      onPress: () => navigation.navigate(screen, params),
    });
    const asksFirst = (name, icon, action, options) =>
      askingOption(`schedule.${name}`, icon, () => action.attempt(target), options);
    return [
      gameId && status !== 'calledOff' && opens('result', 'scoreboard-outline', 'GameResult', { gameId }),
      status !== 'played' && !schedule.ended && opens('move', 'calendar-clock-outline', 'MoveGame', target),
      isOpen && !fixture.timeTbd && asksFirst('postpone', 'calendar-question', postponeGame),
      gameId && opens('open', 'hockey-puck', 'Match', { gameId }),
      isOpen &&
        !fixture.series &&
        asksFirst('callOff', 'calendar-remove-outline', callOffGame, { destructive: true }),
    ];
  }

  function markOf({ gameId }) {
    const result = schedule.results[gameId];
    return result && <Score result={result} />;
  }

  return (
    <ScreenFrame {...frame}>
      <FixtureList
        league={league}
        season={season}
        schedule={schedule}
        sections={sections}
        header={
          <Progress
            league={league}
            season={season}
            schedule={schedule}
            teamId={teamId}
            onChoose={setTeamId}
          />
        }
        optionsFor={optionsFor}
        markOf={markOf}
      />
    </ScreenFrame>
  );
}
