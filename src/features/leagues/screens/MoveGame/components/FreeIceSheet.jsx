import { findFreeIce } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Sheet, Text } from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatDay, formatTime } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';

function FreeIce({ season, fixtures, fixture, onPick }) {
  const { t } = useTranslation('leagues');
  const sheets = findFreeIce(fixture, fixtures, season, useNow());
  return (
    <>
      <Text tone="muted">{t(sheets.length > 0 ? 'schedule.freeIceText' : 'schedule.noFreeIce')}</Text>
      <RowGroup>
        {sheets.map(({ start, ...ice }) => (
          <ListRow
            key={start + ice.rink}
            title={joinFacts(formatDay(ice.day), formatTime(start, season.timeZone))}
            subtitle={ice.rink}
            trailing={null}
            onPress={() => onPick(ice)}
          />
        ))}
      </RowGroup>
    </>
  );
}

/** The search runs in the sheet's content, so that the sheet answers the tap first. */
export function FreeIceSheet({ onClose, ...props }) {
  const { t } = useTranslation('leagues');
  return (
    <Sheet title={t('schedule.freeIce')} onClose={onClose}>
      <FreeIce {...props} />
    </Sheet>
  );
}
