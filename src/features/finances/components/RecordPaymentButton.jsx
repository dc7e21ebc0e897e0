import { useNavigation } from '@react-navigation/native';
import { PAYMENT_METHODS, sumUnpaid } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@shared/components';
import { askToChoose, showToast } from '@shared/feedback';
import { useRecordPayment } from '../services/financeMutations.js';
import { paramsFor, refsTo } from '../utils/refsTo.js';
import { showAmount } from '../utils/showAmount.js';

export function RecordPaymentButton({ charges }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { attempt, isPending } = useRecordPayment();
  const amount = showAmount(sumUnpaid(charges), charges[0].currency);

  async function record() {
    const method = await askToChoose({
      title: t('record.how', { amount }),
      text: t('charges.some', { title: charges[0].title, count: charges.length }),
      choices: [
        ...PAYMENT_METHODS.map((value) => ({ value, label: t(`method.${value}`) })),
        { value: 'other', label: t('record.other') },
      ],
    });
    if (method === 'other') navigation.navigate('RecordPayment', paramsFor(charges));
    else if (method) attempt({ ...refsTo(charges), method }, () => showToast(t('record.done', { amount })));
  }

  return <Button icon="check" label={t('record.action', { amount })} busy={isPending} onPress={record} />;
}
