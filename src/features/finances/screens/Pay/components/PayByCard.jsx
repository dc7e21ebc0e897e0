import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Text } from '@shared/components';
import { showError } from '@shared/feedback';
import { CopyRows } from './CopyRows.jsx';

export function PayByCard({ request }) {
  const { t } = useTranslation('finances');
  return (
    <>
      <Text tone="muted" centered>
        {t('pay.cardText', { site: new URL(request.link).hostname })}
      </Text>
      <Button
        kind="secondary"
        icon="open-in-new"
        label={t('pay.openLink')}
        onPress={() => Linking.openURL(request.link).catch(showError)}
      />
      <CopyRows request={request} fields={['amount', 'reference', 'link']} />
    </>
  );
}
