import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, QueryView, ScrollBody, SectionedList } from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatAs } from '@shared/libs/formatTime.js';
import { space } from '@shared/theme';
import { useAgenda, useAudience, useManagedTeamIds, useUpcomingAgenda } from '../hooks/useAgenda.js';
import { eventQueries, useEventPages, useGameRequests } from '../services/eventQueries.js';
import { EventRow, rowsOf } from './EventRow.jsx';
import { GameRequestCard } from './GameRequestCard.jsx';
import { NoEvents } from './NoEvents.jsx';

const PAGE_SIZE = 20;

function AgendaList({ agenda, header, empty, Mark }) {
  const now = useNow();

  function renderList(entries) {
    const byMonth = groupBy(rowsOf(entries), ({ event }) =>
      formatAs('LLLL yyyy', event.start, event.timeZone),
    );
    return (
      <SectionedList
        sections={Object.entries(byMonth).map(([title, rows]) => ({ title, rows }))}
        pages={agenda}
        header={header}
        renderRow={(row) => <EventRow row={row} now={now} Mark={Mark} />}
      />
    );
  }

  const nothing = (
    <ScrollBody>
      {header}
      {empty}
    </ScrollBody>
  );
  return (
    <QueryView query={agenda} empty={nothing}>
      {renderList}
    </QueryView>
  );
}

export function UpcomingEvents({ teamIds, Mark }) {
  const agenda = useUpcomingAgenda(teamIds, PAGE_SIZE);
  const { data: requests = [] } = useGameRequests(useManagedTeamIds(teamIds));
  const cards = requests.map((request) => <GameRequestCard key={request.id} request={request} />);
  const header = cards.length > 0 ? <View style={styles.requests}>{cards}</View> : null;
  return <AgendaList agenda={agenda} header={header} empty={<NoEvents teamIds={teamIds} />} Mark={Mark} />;
}

export function PastEvents({ teamIds, Mark }) {
  const { t } = useTranslation('events');
  const pages = useEventPages(eventQueries.past(...useAudience(teamIds)), PAGE_SIZE);
  const empty = <BlankSlate icon="history" title={t('empty.pastTitle')} text={t('empty.pastText')} />;
  return <AgendaList agenda={useAgenda(teamIds, pages)} empty={empty} Mark={Mark} />;
}

const styles = StyleSheet.create({
  requests: { gap: space.md },
});
