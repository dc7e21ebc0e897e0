import { STAT_COLUMNS } from '@rinkday/domain';
import { chunk } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { useState } from 'react';

// As many thumb-sized columns as fit beside a name on a small phone.
const COLUMNS_AT_ONCE = 4;

const PAGES = mapValues(STAT_COLUMNS, (columns) => chunk(columns, COLUMNS_AT_ONCE));

export const mainColumns = (board) => PAGES[board][0];

/** Which half of a board's columns is in view. */
export function useColumnPage(board) {
  const [isMain, showMain] = useState(true);
  return { columns: PAGES[board][isMain ? 0 : 1], isMain, showMain };
}
