import { roundSize } from '@rinkday/domain';
import { formatDate } from '@shared/libs/formatTime.js';
import { i18n } from '@shared/libs/i18n.js';

const NAMED_ROUNDS = { 2: 'final', 4: 'semiFinals', 8: 'quarterFinals' };

/** "Semi-finals" */
export function roundName(round, seeds) {
  const teams = roundSize(round, seeds.length);
  return i18n.t(`leagues:round.${NAMED_ROUNDS[teams] ?? 'early'}`, { teams });
}

/** "+4", "0" or "−4" */
export const goalDifferenceOf = ({ gf, ga }) => (gf > ga ? `+${gf - ga}` : String(gf - ga).replace('-', '−'));

/** "W3" */
export const streakOf = ({ streak }) =>
  streak ? i18n.t(`leagues:column.${streak.kind}`) + streak.count : '—';

/** "14 Jan 2027 – 4 Feb 2027" */
export const spanOfDays = (first, last, format = formatDate) =>
  first === last ? format(first) : `${format(first)} – ${format(last)}`;
