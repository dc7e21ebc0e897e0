import { NAMED_OPPONENT_ID, suggestAbbr, teamIdOn } from '@rinkday/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@features/teams';

export const realTeamIdOn = (game, side) =>
  game && teamIdOn(game, side) !== NAMED_OPPONENT_ID ? teamIdOn(game, side) : null;

/** The team on one side of a game. It always has a name, also while it loads and when it is nothing more. */
export function useGameTeam(game, side) {
  const { t } = useTranslation('games');
  const teamId = realTeamIdOn(game, side);
  const { data: team } = useTeam(teamId);
  const typedName = teamId ? null : game?.opponentName;
  return useMemo(
    () => team ?? { name: typedName ?? t(`side.${side}`), abbr: typedName && suggestAbbr(typedName) },
    [team, typedName, side, t],
  );
}
