import { countBy, sortBy } from 'es-toolkit';
import { hashedId } from '../core/index.js';
import { readRecords } from './files/index.js';
import { createInterview, skippedRow, tryReading } from './preview/index.js';
import { planRoster, createPlayerReader } from './roster/index.js';
import { planSchedule, createEventReader } from './schedule/index.js';

const KINDS = {
  roster: { createReader: createPlayerReader, plan: planRoster },
  schedule: { createReader: createEventReader, plan: planSchedule },
};

/**
 * Reads a file for a `team`, without the database. Returns the players or events in it as `entries`, and
 * `previewAgainst(stored)`, which says of each row whether it would `create`, `change`, `keep` or `skip`.
 */
export async function readImport({ kind, bytes, answers, ...setting }) {
  const interview = createInterview(answers);
  const { records, columns, remarks } = await readRecords(kind, bytes, { ...setting, interview });
  const read = KINDS[kind].createReader(records, { ...setting, interview });
  const entries = [];
  const unread = [];
  for (const record of records) {
    const { value, problem } = record.problem ? record : tryReading(() => read(record.values));
    if (problem) unread.push(skippedRow(record, problem));
    else entries.push({ row: record.row, text: record.text, ...value });
  }

  function previewAgainst(stored) {
    const followUp = createInterview(answers);
    const plan = KINDS[kind].plan(entries, stored, { ...setting, interview: followUp });
    const rows = sortBy([...plan.rows, ...unread], ['row']);
    return {
      questions: [...interview.questions, ...followUp.questions],
      counts: { create: 0, change: 0, keep: 0, skip: 0, ...countBy(rows, ({ action }) => action) },
      remarks: [...remarks, ...plan.remarks],
      rows,
      columns,
      fingerprint: hashedId(rows),
    };
  }

  return { entries, previewAgainst };
}
