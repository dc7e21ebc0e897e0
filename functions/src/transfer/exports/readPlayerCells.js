import { keyBy } from 'es-toolkit';
import { readRoster } from '../../people/index.js';
import { t } from './texts.js';

/** Returns `playerCells(spotId)`: the name and number of a present or former player, as the team sees them. */
export async function readPlayerCells(context, team) {
  const spots = keyBy(await readRoster(context, team.id), ({ id }) => id);
  return (spotId) => ({ name: spots[spotId]?.name ?? t('formerPlayer'), jersey: spots[spotId]?.jersey });
}
