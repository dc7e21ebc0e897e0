import { NOTIFICATION_TOPICS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { AlertsOffNotice } from '@features/notifications';
import { RowGroup, ScreenFrame, ScrollBody, Section, SwitchRow, Text } from '@shared/components';
import { usePreference } from '../../services/settingsMutations.js';

function AlertSwitch({ toggle }) {
  const { t } = useTranslation('settings');
  return (
    <SwitchRow
      title={t(`alerts.${toggle}.title`)}
      subtitle={t(`alerts.${toggle}.hint`)}
      {...usePreference('notify', toggle)}
    />
  );
}

export function AlertSettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <ScreenFrame title={t('alerts.title')}>
      <ScrollBody>
        <AlertsOffNotice />
        <RowGroup>
          <AlertSwitch toggle="email" />
        </RowGroup>
        <Section title={t('alerts.onPhone')}>
          <RowGroup>
            {NOTIFICATION_TOPICS.map((topic) => (
              <AlertSwitch key={topic} toggle={topic} />
            ))}
          </RowGroup>
          <Text variant="caption" tone="muted">
            {t('alerts.listStays')}
          </Text>
        </Section>
      </ScrollBody>
    </ScreenFrame>
  );
}
