import { useNavigation } from '@react-navigation/native';
import { answerOf, attendeeIds, daysOf, eventName, isCancelled, isOnNow, underWayAt } from '@rinkday/domain';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Tag, Text } from '@shared/components';
import { formatAs } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { takesAnswers } from '../hooks/useAnswer.js';
import { useWithSentAnswers } from '../store/sentAnswers.js';
import { startTimeOf } from '../utils/eventTime.js';
import { AnswerPills, AnswerTag } from './AnswerPills.jsx';

const RESULT_TONES = { won: 'good', tied: 'muted', lost: 'danger' };

/** A row for each of the family's players in each entry of an agenda, or one for an event with none. */
export const rowsOf = (entries) =>
  entries.flatMap(({ players, ...entry }) =>
    (players.length > 0 ? players : [null]).map((player) => ({
      ...entry,
      player,
      id: `${entry.event.id}/${player?.id}`,
    })),
  );

/** Without its address or pad, and no more words than a row has room for. */
const shortRink = ({ rink }) => rink?.split(',')[0].replace(/^(?=.{30})(.{1,28}) .*/u, '$1…');

function DayBlock({ day }) {
  return (
    <View style={styles.day}>
      <Text variant="small" tone="muted" className="uppercase" maxFontSizeMultiplier={1.3}>
        {formatAs('ccc', day, 'utc')}
      </Text>
      <Text variant="number">{Number(day.slice(8))}</Text>
    </View>
  );
}

function standingOf(event, player, t) {
  if (isCancelled(event)) return <Tag label={t('cancelled')} tone="danger" />;
  if (event.result) {
    const { goalsFor, goalsAgainst } = event.result;
    const outcome = ['lost', 'tied', 'won'][Math.sign(goalsFor - goalsAgainst) + 1];
    return <Tag label={t(`result.${outcome}`, event.result)} tone={RESULT_TONES[outcome]} />;
  }
  if (!player) return <Tag label={t('headcount.total', { total: attendeeIds(event).length })} />;
  return event.answers[player.id] ? <AnswerTag event={event} spot={player} /> : undefined;
}

function AgendaRow({ row: { event: stored, team, isOnlyTeam, player, clashes }, now, Mark }) {
  const event = useWithSentAnswers(stored);
  const { t } = useTranslation('events');
  const { access } = useSession();
  const navigation = useNavigation();
  const days = daysOf(event);
  const hasBegun = underWayAt(event) <= now;
  const asks =
    player && !hasBegun && takesAnswers(access, event, now) && answerOf(event, player.id) !== 'waiting';
  const title = joinFacts(player?.firstName, eventName(event, t));
  const mark = Mark && hasBegun && event.gameId && <Mark gameId={event.gameId} teamId={event.teamId} />;
  const standing = standingOf(event, player, t);
  const tag = mark && standing ? <View style={styles.besideMark}>{standing}</View> : standing;

  return (
    <ListRow
      leading={<DayBlock day={days[0]} />}
      title={title}
      tone={isCancelled(event) ? 'muted' : 'ink'}
      subtitle={
        <>
          {joinFacts(
            isOnNow(event, now) ? t('when.now') : startTimeOf(event),
            days.length > 1 && t('when.days', { count: days.length }),
            isOnlyTeam ? shortRink(event) : team.name,
          )}
          {clashes && !hasBegun && <Text variant="label" tone="warning">{`\n${t('clash')}`}</Text>}
        </>
      }
      trailing={asks ? null : tag}
      actions={asks ? <AnswerPills event={event} spot={player} about={title} /> : mark}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}

/**
 * `Mark` is drawn beside a game that has begun, for what another feature knows of it.
 * Rows are compared by value, so that an answer redraws its own row and not the list.
 */
export const EventRow = memo(AgendaRow, isEqual);

const styles = StyleSheet.create({
  day: { minWidth: 32, alignItems: 'center' },
  // Takes the row's gap back, since a mark may draw nothing.
  besideMark: { marginRight: -space.sm },
});
