import { Refusal } from '@rinkday/domain';

const QUOTED_LENGTH = 60;

/** Something that the preview says of a row or of the file. */
export const remark = (key, params = {}) => ({ reason: `transfer:${key}`, params });

export const refuseFile = (why, params) => new Refusal(`transfer:refusal.${why}`, { params });

/** Thrown for a cell that cannot be used, which `value` quotes. */
export const rowProblem = (why, value = '') =>
  new Refusal(`transfer:row.${why}`, { params: { value: value.slice(0, QUOTED_LENGTH) } });

/** `{ value }` from `read()`, or the `{ problem }` that it threw, as a remark. */
export function tryReading(read) {
  try {
    return { value: read() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { problem: { reason: error.reason, params: error.params } };
  }
}

export const skippedRow = ({ row, text }, problem) => ({ row, action: 'skip', text, remarks: [problem] });

/** One remark on the file for all the rows that share it, or none. */
export const countedRemark = (key, rows) => (rows.length > 0 ? [remark(key, { count: rows.length })] : []);
