import { PENALTY_TYPES } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Dialog, ListRow, SearchedRows, Text } from '@shared/components';

/** The whole catalog of penalty types. */
export function PenaltySearch({ onPick, onDismiss }) {
  const { t } = useTranslation('games');
  const nameOf = ({ code }) => t(`penaltyType.${code}`);

  function pick(type) {
    onPick(type);
    onDismiss();
  }

  const renderRow = (type) => (
    <ListRow
      key={type.code}
      title={nameOf(type)}
      trailing={
        <Text variant="caption" tone="muted">
          {t(type.sendsOff ? 'severity.majorAndGame' : 'penalty.minutes', { minutes: type.defaultMinutes })}
        </Text>
      }
      onPress={() => pick(type)}
    />
  );

  return (
    <Dialog title={t('penalty.allTypes')} onDismiss={onDismiss}>
      <SearchedRows autoFocus items={PENALTY_TYPES} textOf={nameOf} renderRow={renderRow} />
    </Dialog>
  );
}
