import { useNavigation } from '@react-navigation/native';
import { byDueDate, CHARGES_PER_PAYMENT, sumUnpaid } from '@rinkday/domain';
import { chunk, groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section, Text } from '@shared/components';
import { askToConfirm, showToast } from '@shared/feedback';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useDeclineReport, useRecordPayment } from '../services/financeMutations.js';
import { useReportedCharges } from '../services/financeQueries.js';
import { refsTo } from '../utils/refsTo.js';
import { showAmount } from '../utils/showAmount.js';
import { DecisionRow } from './DecisionRow.jsx';

function ReportRow({ charges, name }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const record = useRecordPayment();
  const decline = useDeclineReport();
  const [{ teamId, spotId, title, currency, reportedMethod: method }] = charges;
  const amount = showAmount(sumUnpaid(charges), currency);
  const numbers = t('charges.numbers', { numbers: charges.map(({ number }) => number).join(', ') });

  async function askAndDecline() {
    const question = { title: t('report.declineTitle', { amount }), text: t('report.declineText', { name }) };
    if (await askToConfirm({ ...question, confirmLabel: t('report.decline') }))
      decline.attempt(refsTo(charges));
  }

  return (
    <DecisionRow
      title={name}
      subtitle={`${t('charges.some', { title, count: charges.length })}\n${joinFacts(t(`method.${method}`), numbers)}`}
      trailing={<Text variant="number">{amount}</Text>}
      onPress={() => navigation.navigate('MemberCharges', { teamId, spotId })}
      accept={{
        label: t('report.confirm'),
        'aria-label': t('report.confirmFrom', { name, amount }),
        busy: record.isPending,
        onPress: () =>
          record.attempt({ ...refsTo(charges), method }, () => showToast(t('record.done', { amount }))),
      }}
      reject={{
        label: t('report.decline'),
        'aria-label': t('report.declineFrom', { name }),
        busy: decline.isPending,
        onPress: askAndDecline,
      }}
    />
  );
}

/** What members say they have paid: a row for each member and method. */
export function ReportedPayments({ team, roster }) {
  const { t } = useTranslation('finances');
  const { data: reported } = useReportedCharges(team.id);
  if (!reported?.length) return null;

  const payments = Object.values(
    groupBy([...reported].sort(byDueDate), (charge) => charge.spotId + charge.reportedMethod),
  );
  return (
    <Section title={t('report.title')}>
      <RowGroup>
        {payments
          .flatMap((charges) => chunk(charges, CHARGES_PER_PAYMENT))
          .map((charges) => (
            <ReportRow key={charges[0].id} charges={charges} name={roster.byId[charges[0].spotId]?.name} />
          ))}
      </RowGroup>
    </Section>
  );
}
