import { eventName } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollBody, Text } from '@shared/components';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { startTimeOf } from '@features/events/utils/eventTime.js';

/** The screen around a lineup, which says what event it is for. */
export function LineupFrame({ event, team, footer, children }) {
  const { t } = useTranslation('events');
  return (
    <ScreenFrame title={t('lineup.title')} glow={[team.colorPrimary]} footer={footer}>
      <ScrollBody>
        <Text variant="caption" tone="muted" centered>
          {joinFacts(eventName(event, t), formatDay(event.start, event.timeZone), startTimeOf(event))}
        </Text>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
