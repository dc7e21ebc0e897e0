import { shownPhoneOf, THEMES } from '@rinkday/domain';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { DownloadDataRow } from '@features/transfer';
import {
  Avatar,
  ListRow,
  RowGroup,
  ScreenFrame,
  ScrollBody,
  Section,
  Segments,
  Text,
} from '@shared/components';
import { useSession } from '@shared/session';
import { usePreference } from '../../services/settingsMutations.js';
import { PhoneRow } from './components/PhoneRow.jsx';
import { PrivacySection } from './components/PrivacySection.jsx';
import { SignOutRow } from './components/SignOutRow.jsx';

function ThemeSection() {
  const { t } = useTranslation('settings');
  const options = THEMES.map((value) => ({ value, label: t(`theme.${value}`) }));
  return (
    <Section title={t('theme.title')}>
      <Segments label={t('theme.title')} options={options} {...usePreference('theme')} />
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const opening = (route, params) => () => navigation.navigate(route, params);

  return (
    <ScreenFrame title={t('title')}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            leading={<Avatar name={user.displayName} size={52} />}
            title={user.displayName}
            subtitle={user.email}
            onPress={opening('EditPerson', { userId: user.id })}
          />
          <ListRow icon="account-child-outline" title={t('family:title')} onPress={opening('Family')} />
          <ListRow icon="bell-outline" title={t('alerts.title')} onPress={opening('AlertSettings')} />
        </RowGroup>
        <ThemeSection />
        <PrivacySection user={user} />
        <Section title={t('account')}>
          <RowGroup>
            <PhoneRow phone={shownPhoneOf(user)} />
            <ListRow icon="lock-outline" title={t('password.title')} onPress={opening('ChangePassword')} />
            <DownloadDataRow />
            <ListRow
              icon="shield-lock-outline"
              title={t('notice.title')}
              onPress={opening('PrivacyNotice')}
            />
            <ListRow icon="file-document-outline" title={t('terms.title')} onPress={opening('Terms')} />
          </RowGroup>
        </Section>
        <RowGroup>
          <SignOutRow />
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('deletion.title')}
            onPress={opening('DeleteAccount')}
          />
        </RowGroup>
        <Text variant="small" tone="muted" centered>
          {t('version', { version: Constants.expoConfig.version })}
        </Text>
      </ScrollBody>
    </ScreenFrame>
  );
}
