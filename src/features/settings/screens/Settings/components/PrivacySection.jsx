import { useNavigation } from '@react-navigation/native';
import { CONTACT_VISIBILITIES, isMinor } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { HideNameSwitch, usePrivacyChoice } from '@features/family';
import { AvailabilitySwitch } from '@features/people';
import { ListRow, RowGroup, Section, Segments } from '@shared/components';
import { FieldShell } from '@shared/forms';
import { useNow } from '@shared/hooks';

export function PrivacySection({ user }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isAdult = !isMinor(user, useNow());
  const visibility = usePrivacyChoice(user, 'contactVisibility');
  const audiences = CONTACT_VISIBILITIES.filter((value) => isAdult || value !== 'everyone');

  return (
    <>
      <Section title={t('privacy.title')}>
        <RowGroup>
          <HideNameSwitch person={user} />
          {isAdult && <AvailabilitySwitch />}
          <ListRow
            icon="account-cancel-outline"
            title={t('chat:block.title')}
            onPress={() => navigation.navigate('Blocked')}
          />
        </RowGroup>
      </Section>
      <FieldShell label={t('privacy.contacts')} hint={t(`privacy.audienceHint.${visibility.value}`)}>
        <Segments
          label={t('privacy.contacts')}
          options={audiences.map((value) => ({ value, label: t(`privacy.audience.${value}`) }))}
          {...visibility}
        />
      </FieldShell>
    </>
  );
}
