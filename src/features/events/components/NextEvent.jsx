import { useNavigation } from '@react-navigation/native';
import { Card, QueryView } from '@shared/components';
import { useHomeAgenda } from '../hooks/useHomeAgenda.js';
import { EventCard } from './EventCard.jsx';
import { NoEvents } from './NoEvents.jsx';

export function NextEvent() {
  const navigation = useNavigation();
  const { teamIds, agenda, next } = useHomeAgenda();
  if (teamIds.length === 0) return null;
  if (next)
    return <EventCard {...next} onPress={() => navigation.navigate('Event', { eventId: next.event.id })} />;
  if (agenda.data?.length > 0) return null;
  return (
    <Card flush>
      <QueryView query={agenda} empty={<NoEvents teamIds={teamIds} />} />
    </Card>
  );
}
