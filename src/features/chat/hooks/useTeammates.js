import { keyBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRosters } from '@features/teams';
import { useProfile } from '@shared/session';

/** The people on these teams' rosters, as their spots by user id. */
export function useTeammates(teamIds) {
  const { data: rosters } = useRosters(teamIds);
  return useMemo(() => {
    const claimed = rosters?.flatMap((roster) => roster?.active ?? []).filter((spot) => spot.userId);
    return keyBy(claimed ?? [], (spot) => spot.userId);
  }, [rosters]);
}

/** A teammate goes by the name on the roster, and anyone else by their public one. Empty while it loads. */
export function usePersonName(userId, teammates) {
  const { t } = useTranslation();
  const spot = teammates[userId];
  const { data: profile } = useProfile(spot ? null : userId);
  return spot?.name ?? (profile === null ? t('person.former') : (profile?.name ?? ''));
}
