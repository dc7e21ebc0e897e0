import { useNavigation } from '@react-navigation/native';
import { coachedTeamIds, isMember, setsGameRules } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { describeRules } from '@features/games/components/rules/GameRulesField.jsx';
import { useTeamEvent } from '@features/games/hooks/useTeamEvent.js';
import { ListRow, RowGroup, Section } from '@shared/components';
import { formatDate, formatTime } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';

export function GameFacts({ match: { game, summary } }) {
  const { t } = useTranslation('games');
  const { access } = useSession();
  const navigation = useNavigation();
  const { start, timeZone } = game;
  const isAhead = game.state === 'scheduled' && summary.state === 'scheduled';
  const { event } = useTeamEvent(
    game.id,
    game.teamIds.find((teamId) => isAhead && isMember(access, teamId)),
  );
  const opens = (screen) => () => navigation.navigate(screen, { gameId: game.id });

  return (
    <Section title={t('match.facts')}>
      <RowGroup>
        <ListRow
          icon="calendar-blank-outline"
          title={joinFacts(formatDate(start, timeZone), !game.timeTbd && formatTime(start, timeZone))}
          subtitle={game.rink}
        />
        {event && (
          <ListRow
            icon="account-group-outline"
            title={t('match.event')}
            onPress={() => navigation.navigate('Event', { eventId: event.id }, { pop: true })}
          />
        )}
        <ListRow
          icon="timer-outline"
          title={t('rules.title')}
          subtitle={describeRules(summary.rules)}
          onPress={isAhead && setsGameRules(access, game) ? opens('GameSettings') : undefined}
        />
        {isAhead && coachedTeamIds(access, game).length > 0 && (
          <ListRow
            icon="account-edit-outline"
            title={t('scorekeepers.name')}
            subtitle={t('scorekeepers.named', { count: game.scorekeeperIds.length })}
            onPress={opens('Scorekeepers')}
          />
        )}
        {game.locked && (
          <ListRow icon="lock-outline" title={t('match.official')} subtitle={t('refusal.locked')} />
        )}
      </RowGroup>
    </Section>
  );
}
