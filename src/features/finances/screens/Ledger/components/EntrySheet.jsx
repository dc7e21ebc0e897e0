import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAskToReverse } from '@features/finances/hooks/useAskToReverse.js';
import { useCanKeepKitty } from '@features/finances/hooks/useCanKeepKitty.js';
import { Button, RowGroup, Sheet, Text } from '@shared/components';
import { formatDate } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { EntryRow } from './EntryRow.jsx';

export function EntrySheet({ entry, onClose, ...row }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { id: entryId, teamId, chargeId, method } = entry;
  const { reverse } = useAskToReverse();
  const canReverse = useCanKeepKitty(teamId) && !entry.reversed && !entry.reversalOf;
  const kind = chargeId ? 'payment' : 'entry';

  const closeAnd = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={t(`ledger.${entry.reversalOf ? 'reversal' : entry.type}`)} onClose={onClose}>
      <RowGroup>
        <EntryRow entry={entry} {...row} />
      </RowGroup>
      <Text variant="caption" tone="muted">
        {joinFacts(
          t('ledger.recorded', { day: formatDate(entry.createdAt) }),
          method && t(`method.${method}`),
        )}
      </Text>
      {Boolean(chargeId) && (
        <Button
          kind="secondary"
          label={t('ledger.openCharge')}
          onPress={closeAnd(() => navigation.navigate('Charge', { chargeId }))}
        />
      )}
      {canReverse && (
        <Button
          kind="danger"
          label={t(`reverse.${kind}.action`)}
          onPress={closeAnd(() => reverse({ teamId, entryId }, kind))}
        />
      )}
    </Sheet>
  );
}
