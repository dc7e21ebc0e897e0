import { REPORT_REASONS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { askToChoose, showToast } from '@shared/feedback';
import { useReport } from '../services/chatMutations.js';

/** The menu option that reports the message or the clip at `place`. With no `teamId`, it has no admins to go to. */
export function useReportOption(place, teamId) {
  const { t } = useTranslation('chat');
  const { attempt } = useReport(place);
  return {
    label: t('report.action'),
    icon: 'flag-outline',
    async onPress() {
      const reason = await askToChoose({
        title: t('report.question'),
        text: t(teamId ? 'report.toAdmins' : 'report.toOperator'),
        choices: REPORT_REASONS.map((value) => ({ value, label: t(`report.reason.${value}`) })),
      });
      if (reason) attempt({ ...place, reason }, () => showToast(t('report.sent')));
    },
  };
}
