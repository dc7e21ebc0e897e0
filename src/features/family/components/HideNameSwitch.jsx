import { initialsOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@shared/components';
import { usePrivacyChoice } from '../services/familyMutations.js';

export function HideNameSwitch({ person }) {
  const { t } = useTranslation('family');
  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('hideName')}
      subtitle={t('hideNameHint', { initials: initialsOf(person.displayName).replace(' ', '\u00A0') })}
      {...usePrivacyChoice(person, 'hideName')}
    />
  );
}
