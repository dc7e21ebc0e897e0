import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@shared/components';
import { useNow } from '@shared/hooks';
import { useCalendarTeamIds } from '../hooks/useAgenda.js';
import { useLaterEvents } from '../hooks/useHomeAgenda.js';
import { EventRow, rowsOf } from './EventRow.jsx';

/** What follows the next event. */
export function ComingUp() {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const now = useNow();
  const rows = rowsOf(useLaterEvents(useCalendarTeamIds()));
  if (rows.length === 0) return null;
  return (
    <Section
      title={t('comingUp')}
      action={{ label: t('seeAll'), onPress: () => navigation.navigate('Calendar') }}
    >
      <RowGroup>
        {rows.map((row) => (
          <EventRow key={row.id} row={row} now={now} />
        ))}
      </RowGroup>
    </Section>
  );
}
