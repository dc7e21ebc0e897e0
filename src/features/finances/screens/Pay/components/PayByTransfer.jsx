import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, QrCode, Text } from '@shared/components';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { space } from '@shared/theme';
import { CopyRows } from './CopyRows.jsx';

const FIELDS = ['payee', 'iban', 'bic', 'amount', 'variableSymbol', 'reference'];

function SharedCode({ request: { payload, format } }) {
  const { t } = useTranslation('finances');
  const { sharing } = useServices();
  const drawing = useRef(null);

  const share = () =>
    drawing.current.toDataURL((content) => {
      const name = `${t('pay.fileName')}.png`;
      sharing.shareFile({ name, mimeType: 'image/png', content, encoding: 'base64' }).catch(showError);
    });

  return (
    <View style={styles.code}>
      <QrCode value={payload} label={t('pay.code')} getRef={drawing} />
      <Text variant="caption" tone="muted" centered>
        {t(format ? 'pay.scanWithBank' : 'pay.scanWithCamera')}
      </Text>
      <Button compact kind="secondary" icon="share-variant-outline" label={t('pay.share')} onPress={share} />
    </View>
  );
}

export function PayByTransfer({ request }) {
  return (
    <>
      {Boolean(request.payload) && <SharedCode request={request} />}
      {Boolean(request.instructions) && (
        <Card>
          <Text selectable>{request.instructions}</Text>
        </Card>
      )}
      <CopyRows request={request} fields={FIELDS} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: space.md },
});
