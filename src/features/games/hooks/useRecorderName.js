import { useTranslation } from 'react-i18next';
import { useProfile } from '@shared/session';

export function useRecorderName(recorderId) {
  const { t } = useTranslation('games');
  return useProfile(recorderId).data?.name ?? t('unknownScorer');
}
