import { useTranslation } from 'react-i18next';
import { useRosters } from '@features/teams';

/** A clip's `minute` as shown, and `names`: its tagged players, as this user may see them. */
export function useClipCaption({ minute, teamIds, playerIds }) {
  const { t } = useTranslation('clips');
  const { data: rosters = [] } = useRosters(teamIds);
  const names = playerIds.flatMap((id) => rosters.map((roster) => roster.byId[id]?.name)).filter(Boolean);
  return {
    minute: minute.includes(':') ? minute : t('wholeMinute', { minute }),
    names: names.join(', ') || t('untagged'),
  };
}
