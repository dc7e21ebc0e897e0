import { attendeeIds, headcountOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Text } from '@shared/components';

/** "9 F · 4 D · no goalie" */
export function Headcount({ event }) {
  const { t } = useTranslation('events');
  const { F, D, G } = headcountOf(event);
  if (attendeeIds(event).length === 0) return <Text variant="caption">{t('headcount.nobody')}</Text>;
  return (
    <Text variant="caption">
      {t('headcount.skaters', { F, D })}
      {G > 0 ? (
        t('headcount.goalies', { G })
      ) : (
        <Text variant="label" tone="warning">
          {t('headcount.noGoalie')}
        </Text>
      )}
    </Text>
  );
}
