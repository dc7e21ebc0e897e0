import { dayOf, eventName, hasGame, inZone, isCancelled, isOnNow, suggestAbbr } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '@features/teams';
import { Crest, Icon, TeamGradient, Text, Touchable } from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatNearDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { radius, space, teamPaint } from '@shared/theme';
import { answerLabel, takesAnswers } from '../hooks/useAnswer.js';
import { useWithSentAnswers } from '../store/sentAnswers.js';
import { startTimeOf } from '../utils/eventTime.js';
import { AnswerButtons } from './AnswerButtons.jsx';
import { Headcount } from './Headcount.jsx';

const EVENING_FROM_HOUR = 17;

function whenOf(event, now, t) {
  const { start, timeZone, timeTbd } = event;
  if (isOnNow(event, now)) return t('when.now');
  const isToday = dayOf(start, timeZone) === dayOf(now, timeZone);
  const isTonight = isToday && !timeTbd && inZone(start, timeZone).hour >= EVENING_FROM_HOUR;
  return `${isTonight ? t('when.tonight') : formatNearDay(start, now, timeZone)} ${startTimeOf(event)}`;
}

function PlayerAnswer({ event: stored, player, isNamed, now }) {
  const event = useWithSentAnswers(stored);
  const { t } = useTranslation('events');
  const { access } = useSession();
  const name = player.firstName ?? t('person.you');

  if (!takesAnswers(access, event, now)) {
    return (
      <View style={styles.fact}>
        <Icon name="lock-outline" size={16} />
        <Text variant="label" style={styles.fill}>
          {joinFacts(name, answerLabel(event, player.id, t), now < event.end && t('detail.closed'))}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.answer}>
      {isNamed && <Text variant="label">{name}</Text>}
      <AnswerButtons event={event} spot={player} about={name} />
    </View>
  );
}

/**
 * An event in its team's colours, with In and Out for each of the family's `players`.
 * Home's has `onPress`, and adds the type and the rink, which the event's own screen shows elsewhere.
 */
export function EventCard({ event, team, players, onPress }) {
  const { t } = useTranslation('events');
  const now = useNow();
  const { data: opponent } = useTeam(event.opponentTeamId ?? event.invitedTeamId);
  // Without a ring, the team's own crest would melt into its card.
  const ringed = { ...team, colorSecondary: team.colorSecondary ?? teamPaint(team.colorPrimary).ink };
  const crest = event.opponentName ? (opponent ?? { abbr: suggestAbbr(event.opponentName) }) : ringed;
  const Summary = onPress ? Touchable : View;

  return (
    <TeamGradient color={isCancelled(event) ? null : team.colorPrimary} style={styles.card}>
      <Summary onPress={onPress} style={styles.summary}>
        <View style={styles.line}>
          <Text variant="overline" className="uppercase" style={styles.fill}>
            {joinFacts(onPress && t(`next.${event.type}`), whenOf(event, now, t))}
          </Text>
          {hasGame(event) && (
            <Text variant="caption">{t(event.isHome === false ? 'side.away' : 'side.home')}</Text>
          )}
        </View>
        <View style={styles.line}>
          <Crest team={crest} size={52} />
          <View style={styles.fill}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
              {eventName(event, t)}
            </Text>
            {onPress && event.rink && (
              <View style={styles.fact}>
                <Icon name="map-marker-outline" size={16} />
                <Text variant="caption" style={styles.fill}>
                  {event.rink}
                </Text>
              </View>
            )}
          </View>
        </View>
        <View style={styles.spread}>
          <Headcount event={event} now={now} />
          <Text variant="caption" style={styles.shrink}>
            {team.name}
          </Text>
        </View>
      </Summary>
      {!isCancelled(event) &&
        players.map((player) => (
          <PlayerAnswer
            key={player.id}
            {...{ event, player, now }}
            isNamed={players.some(({ firstName }) => firstName)}
          />
        ))}
    </TeamGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  summary: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  spread: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  answer: { gap: space.xs },
});
