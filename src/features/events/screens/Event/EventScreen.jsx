import {
  byJersey,
  can,
  isAskedTo,
  isCancelled,
  isExternal,
  pendingSpots,
  playingPosition,
  spotIdsAnswering,
} from '@rinkday/domain';
import { compact } from 'es-toolkit/array';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpotRow } from '@features/teams';
import { Notice, ScreenFrame, SectionedList } from '@shared/components';
import { useNow } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useFamily, useSession } from '@shared/session';
import { space } from '@shared/theme';
import { AnswerPills } from '../../components/AnswerPills.jsx';
import { EventCard } from '../../components/EventCard.jsx';
import { EventGate } from '../../components/EventGate.jsx';
import { playersAmong } from '../../hooks/useAgenda.js';
import { useAnswerNotes } from '../../services/eventQueries.js';
import { useWithSentAnswers } from '../../store/sentAnswers.js';
import { AnswerNotes } from './components/AnswerNotes.jsx';
import { EventFacts } from './components/EventFacts.jsx';
import { EventLinks } from './components/EventLinks.jsx';
import { EventMenu } from './components/EventMenu.jsx';
import { SignUpSummary } from './components/SignUpSummary.jsx';

/** The waitlist is in its own order, and the others in the roster's. */
function signUpsOf(event, roster) {
  const answering = (state) => compact(spotIdsAnswering(event, state).map((spotId) => roster.byId[spotId]));
  return {
    in: answering('in').sort(byJersey),
    waiting: answering('waiting'),
    out: answering('out').sort(byJersey),
    pending: pendingSpots(event, roster.active),
  };
}

const EventDetail = memo(function EventDetail({ event, team, roster }) {
  const { t } = useTranslation('events');
  const { uid, access } = useSession();
  const now = useNow();
  const players = playersAmong(useFamily().everyone, uid, event, roster);
  const { data: notes = {} } = useAnswerNotes(event);
  const manages = can(access, team.id, 'manageEvents');
  const signUps = signUpsOf(event, roster);

  const header = (
    <View style={styles.header}>
      {isCancelled(event) && <Notice tone="danger" text={t('detail.cancelled')} />}
      <EventCard {...{ event, team, players }} />
      {event.invitedTeamId && !isCancelled(event) && (
        <Notice icon="timer-sand" text={t('request.awaited', { opponent: event.opponentName })} />
      )}
      {event.declined && !isCancelled(event) && (
        <Notice tone="warning" text={t('request.wasDeclined', { opponent: event.opponentName })} />
      )}
      <AnswerNotes {...{ event, players, notes, now }} />
      <EventFacts {...{ event, now }} />
      <EventLinks {...{ event, team, players, now }} />
      <SignUpSummary {...{ event, roster, signUps, now }} />
    </View>
  );

  const renderRow = (spot) => (
    <SpotRow
      spot={spot}
      subtitle={joinFacts(
        t(`position.${playingPosition(spot)}`),
        isExternal(spot) && t('spares.tag'),
        notes[spot.id] && t('note.quoted', { note: notes[spot.id] }),
      )}
      trailing={null}
      actions={
        manages &&
        !isCancelled(event) &&
        isAskedTo(event, spot) && <AnswerPills event={event} spot={spot} about={spot.name} />
      }
    />
  );

  return (
    <ScreenFrame
      title={t(`type.${event.type}`)}
      glow={[team.colorPrimary]}
      actions={manages && <EventMenu event={event} />}
    >
      <SectionedList
        header={header}
        sections={Object.entries(signUps).map(([state, rows]) => ({
          title: joinFacts(t(`list.${state}`), rows.length),
          rows,
        }))}
        renderRow={renderRow}
      />
    </ScreenFrame>
  );
});

/** A tap on In or Out draws its own buttons first. The lists, in which a row changes its place, follow. */
function DeferredDetail({ event, ...loaded }) {
  return <EventDetail {...loaded} event={useDeferredValue(useWithSentAnswers(event))} />;
}

export function EventScreen({ route: { params } }) {
  const { t } = useTranslation('events');
  return (
    <EventGate eventId={params.eventId} title={t('detail.title')}>
      {(loaded) => <DeferredDetail key={params.eventId} {...loaded} />}
    </EventGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
