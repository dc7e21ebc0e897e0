import { useTranslation } from 'react-i18next';
import { ListRow, Tag } from '@shared/components';
import { Amount } from './Amount.jsx';

const SYSTEM_ICONS = {
  hatTrick: 'hat-fedora',
  shutout: 'shield-check-outline',
  birthday: 'cake-variant-outline',
};

/** A system item with no `amountMinor` is off. */
export function PriceRow({ item: { name, systemCode, amountMinor }, currency, ...row }) {
  const { t } = useTranslation('finances');
  return (
    <ListRow
      icon={SYSTEM_ICONS[systemCode] ?? 'tag-outline'}
      title={name ?? t(`system.${systemCode}`)}
      subtitle={systemCode && t(`systemWhen.${systemCode}`)}
      trailing={
        amountMinor ? (
          <Amount amountMinor={amountMinor} currency={currency} />
        ) : (
          <Tag label={t('prices.off')} />
        )
      }
      {...row}
    />
  );
}
