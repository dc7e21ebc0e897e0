import { useTranslation } from 'react-i18next';
import { usePrivacyChoice } from '@features/family';
import { SwitchRow } from '@shared/components';
import { useSession } from '@shared/session';

export function AvailabilitySwitch() {
  const { t } = useTranslation('people');
  return (
    <SwitchRow
      icon="account-search-outline"
      title={t('search.available')}
      subtitle={t('search.availableHint')}
      {...usePrivacyChoice(useSession().user, 'availableForHire')}
    />
  );
}
