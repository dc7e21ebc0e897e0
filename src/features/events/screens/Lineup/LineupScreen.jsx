import { can, isCancelled } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { BlankSlate, QueryScreen } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useSession } from '@shared/session';
import { EventGate } from '../../components/EventGate.jsx';
import { useLineupDraft } from '../../services/eventQueries.js';
import { LineupBoard } from './components/LineupBoard.jsx';
import { LineupEditor } from './components/LineupEditor.jsx';
import { LineupFrame } from './components/LineupFrame.jsx';

function PublishedLineup({ event, team, roster }) {
  const { t } = useTranslation('events');
  return (
    <LineupFrame event={event} team={team}>
      {event.lineup ? (
        <LineupBoard event={event} roster={roster} lineup={event.lineup} />
      ) : (
        <BlankSlate
          icon="clipboard-account-outline"
          title={t('lineup.notPublished')}
          text={t('lineup.awaited')}
        />
      )}
    </LineupFrame>
  );
}

function DraftLineup(loaded) {
  const { t } = useTranslation('events');
  return (
    <QueryScreen title={t('lineup.title')} query={combineQueries([useLineupDraft(loaded.event)])}>
      {([draft]) => <LineupEditor {...loaded} saved={draft?.lineup ?? loaded.event.lineup ?? {}} />}
    </QueryScreen>
  );
}

export function LineupScreen({ route: { params } }) {
  const { t } = useTranslation('events');
  const { access } = useSession();
  const edits = (event) => can(access, event.teamId, 'editLineup') && !isCancelled(event);
  return (
    <EventGate eventId={params.eventId} title={t('lineup.title')}>
      {(loaded) => (edits(loaded.event) ? <DraftLineup {...loaded} /> : <PublishedLineup {...loaded} />)}
    </EventGate>
  );
}
