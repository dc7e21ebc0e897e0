import { STAT_COLUMNS } from '@rinkday/domain';
import { useState } from 'react';

// As many thumb-sized columns as fit beside a name on a small phone.
const COLUMNS_AT_ONCE = 4;

export const mainColumns = (board) => STAT_COLUMNS[board].slice(0, COLUMNS_AT_ONCE);

/** Which half of a board's columns is in view. */
export function useColumnPage(board) {
  const [isMain, setMain] = useState(true);
  const columns = isMain ? mainColumns(board) : STAT_COLUMNS[board].slice(COLUMNS_AT_ONCE);
  return { columns, isMain, turn: () => setMain(!isMain) };
}
