import { useNavigation } from '@react-navigation/native';
import { Card, QueryView } from '@shared/components';
import { useCalendarTeamIds } from '../hooks/useAgenda.js';
import { useNextEvent } from '../hooks/useHomeAgenda.js';
import { EventCard } from './EventCard.jsx';
import { NoEvents } from './NoEvents.jsx';

export function NextEvent() {
  const navigation = useNavigation();
  const teamIds = useCalendarTeamIds();
  const query = useNextEvent(teamIds);
  const next = query.data?.[0];
  if (teamIds.length === 0) return null;
  return next ? (
    <EventCard {...next} onPress={() => navigation.navigate('Event', { eventId: next.event.id })} />
  ) : (
    <Card flush>
      <QueryView query={query} empty={<NoEvents teamIds={teamIds} />} />
    </Card>
  );
}
