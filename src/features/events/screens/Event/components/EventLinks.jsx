import { useNavigation } from '@react-navigation/native';
import { can, dropoutIds, isCancelled, LINEUP_SLOTS, slotOf } from '@rinkday/domain';
import { isEqual } from 'es-toolkit/predicate';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Tag } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { useAddToPhoneCalendar } from '@features/events/hooks/useAddToPhoneCalendar.js';
import { useLineupDraft } from '@features/events/services/eventQueries.js';

function lineupStanding({ lineup }, players, t) {
  if (!lineup) return t('lineup.notPublished');
  const places = players
    .filter(({ id }) => slotOf(lineup, id))
    .map(({ id, firstName }) => {
      const { place, number } = LINEUP_SLOTS[slotOf(lineup, id)];
      return `${firstName ?? t('person.you')}: ${t(`lineup.slot.${place}`, { number })}`;
    });
  return joinFacts(...places) || t('lineup.published');
}

export function EventLinks({ event, team, players, now }) {
  const { t } = useTranslation('events');
  const { access } = useSession();
  const navigation = useNavigation();
  const phoneCalendar = useAddToPhoneCalendar(event, team);
  const { data: draft } = useLineupDraft(event);
  if (isCancelled(event)) return null;

  const { gameId, lineup, result } = event;
  const hasNewDraft = draft && !isEqual(draft.lineup, lineup ?? {});
  const count = lineup ? dropoutIds(lineup, event).length : 0;
  return (
    <RowGroup>
      {gameId && (
        <ListRow
          icon="scoreboard-outline"
          title={t('detail.match')}
          subtitle={result && t('result.final', result)}
          onPress={() => navigation.navigate('Match', { gameId })}
        />
      )}
      {gameId && !result && can(access, team.id, 'scoreGames') && (
        <ListRow
          icon="whistle-outline"
          title={t('detail.score')}
          onPress={() => navigation.navigate('Scoring', { gameId })}
        />
      )}
      {(lineup || can(access, team.id, 'editLineup')) && (
        <ListRow
          icon="clipboard-account-outline"
          title={t('lineup.title')}
          subtitle={hasNewDraft ? t('lineup.drafted') : lineupStanding(event, players, t)}
          trailing={count > 0 ? <Tag tone="warning" label={t('lineup.dropouts', { count })} /> : undefined}
          onPress={() => navigation.navigate('Lineup', { eventId: event.id })}
        />
      )}
      {now < event.end && (
        <ListRow
          icon="calendar-plus"
          title={t('phone.add')}
          trailing={phoneCalendar.isAdded ? <Tag tone="good" label={t('phone.tag')} /> : null}
          onPress={phoneCalendar.add}
        />
      )}
    </RowGroup>
  );
}
