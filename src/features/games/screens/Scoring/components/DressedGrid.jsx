import { xor } from 'es-toolkit/array';
import { JerseyGrid } from '@features/games/components/entry/JerseyGrid.jsx';

/** A team's whole roster, with those who dressed switched on. */
export function DressedGrid({ bench, playerIds, onChange }) {
  const rosterIds = (bench.roster?.active ?? []).filter(({ plays }) => plays).map(({ id }) => id);
  return (
    <JerseyGrid
      bench={bench}
      playerIds={[...rosterIds, ...playerIds]}
      markOf={(id) => playerIds.includes(id)}
      onPick={(id) => onChange(xor(playerIds, [id]))}
    />
  );
}
