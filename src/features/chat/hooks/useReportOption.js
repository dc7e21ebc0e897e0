import { REPORT_REASONS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { askToChoose, showToast } from '@shared/feedback';
import { useReport } from '../services/chatMutations.js';

/**
 * The menu option that reports the message or the clip at `place` to the team's admins, or with no `teamId`
 * to the moderators. `nextStep` is a `{ label, onPress }` to offer once it is sent.
 */
export function useReportOption(place, teamId, nextStep) {
  const { t } = useTranslation('chat');
  const { attempt } = useReport(place);
  return {
    label: t('report.action'),
    icon: 'flag-outline',
    async onPress() {
      const reason = await askToChoose({
        title: t('report.question'),
        text: t(teamId ? 'report.toAdmins' : 'report.toModerators'),
        choices: REPORT_REASONS.map((value) => ({ value, label: t(`report.reason.${value}`) })),
      });
      if (reason) attempt({ ...place, reason }, () => showToast(t('report.sent'), nextStep));
    },
  };
}
