import { NOTIFICATION_TOPICS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { AlertsOffNotice } from '@features/notifications';
import { RowGroup, ScreenFrame, ScrollBody, Section, SwitchRow, Text } from '@shared/components';
import { useSession } from '@shared/session';
import { useSavePreference } from '../../services/settingsMutations.js';

export function AlertSettingsScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  const savePreference = useSavePreference();

  const renderToggle = (toggle) => (
    <SwitchRow
      key={toggle}
      title={t(`alerts.${toggle}.title`)}
      subtitle={t(`alerts.${toggle}.hint`)}
      value={user.notify[toggle]}
      onChange={(isOn) => savePreference({ notify: { [toggle]: isOn } })}
    />
  );

  return (
    <ScreenFrame title={t('alerts.title')}>
      <ScrollBody>
        <AlertsOffNotice />
        <RowGroup>{renderToggle('email')}</RowGroup>
        <Section title={t('alerts.onPhone')}>
          <RowGroup>{NOTIFICATION_TOPICS.map(renderToggle)}</RowGroup>
          <Text variant="caption" tone="muted">
            {t('alerts.listStays')}
          </Text>
        </Section>
      </ScrollBody>
    </ScreenFrame>
  );
}
