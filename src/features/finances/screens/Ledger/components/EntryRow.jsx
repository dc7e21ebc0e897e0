import { signedAmount } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Amount } from '@features/finances/components/Amount.jsx';
import { CATEGORY_ICONS } from '@features/finances/constants/categoryIcons.js';
import { ListRow } from '@shared/components';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';

export function EntryRow({ entry, roster, currency, onPress }) {
  const { t } = useTranslation('finances');
  const category = t(`category.${entry.category}`);
  const payer = roster.byId[entry.spotId]?.name;
  const mistake = (entry.reversed && t('ledger.reversed')) || (entry.reversalOf && t('ledger.reversal'));
  const tone = mistake ? 'muted' : 'ink';
  return (
    <ListRow
      icon={entry.reversalOf ? 'undo' : CATEGORY_ICONS[entry.category]}
      tone={tone}
      title={entry.note ?? category}
      subtitle={joinFacts(mistake, payer ?? (entry.note && category), formatDay(entry.date))}
      trailing={
        <Amount
          signed
          amountMinor={signedAmount(entry)}
          currency={currency}
          tone={entry.type === 'income' && !mistake ? 'good' : tone}
        />
      }
      onPress={onPress}
    />
  );
}
