import { inZone } from '@rinkday/domain';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ListRow, RowGroup } from '@shared/components';
import { showError } from '@shared/feedback';
import { deviceTimeZone, formatAs, formatNearDay, formatTime } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { timeSpanOf, zoneNameOf } from '@features/events/utils/eventTime.js';

const MAP_SEARCH = Platform.select({ android: 'geo:0,0?q=', default: 'https://maps.apple.com/?q=' });

export function EventFacts({ event, now }) {
  const { t } = useTranslation('events');
  const { start, timeZone, rink, deadline, note } = event;
  const isElsewhere = inZone(start, timeZone).offset !== inZone(start, deviceTimeZone()).offset;

  return (
    <RowGroup>
      <ListRow
        icon="clock-outline"
        title={formatAs('cccc d LLLL yyyy', start, timeZone)}
        subtitle={joinFacts(
          timeSpanOf(event),
          isElsewhere && zoneNameOf(event),
          event.recurrenceId && t('when.weekly'),
        )}
      />
      {rink && (
        <ListRow
          role="link"
          icon="map-marker-outline"
          title={rink}
          subtitle={t('detail.openMaps')}
          onPress={() => openURL(MAP_SEARCH + encodeURIComponent(rink)).catch(showError)}
        />
      )}
      {deadline && now < event.end && (
        <ListRow
          icon="timer-lock-outline"
          title={t(deadline > now ? 'detail.closes' : 'detail.closed')}
          subtitle={`${formatNearDay(deadline, now, timeZone)} ${formatTime(deadline, timeZone)}`}
        />
      )}
      {note && <ListRow icon="note-text-outline" title={note} isSentence />}
    </RowGroup>
  );
}
