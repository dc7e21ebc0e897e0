import { IMPORT_FIELDS, requireImportSize, tidyText } from '@rinkday/domain';
import { compact } from 'es-toolkit';
import { cleanText, zoneInHeading } from '../cells/index.js';
import { refuseFile, remark } from '../preview/index.js';
import { assignColumns } from './assignColumns.js';
import { findTable } from './findTable.js';
import { readCalendar } from './readCalendar.js';
import { readDelimited, readWorkbookSheets } from './readSheets.js';

// How .xlsx begins, and the older .xls, which is refused as a workbook and not as text.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refuseFile('encoding');
  }
}

/** Gives every field of the kind a value, which is blank where the file has none. Only a note keeps its lines. */
function toRecord(kind, { row, cells, given, problem = null }) {
  const valueOf = (field) => cleanText(field === 'note' ? (given.note ?? '') : tidyText(given[field] ?? ''));
  return {
    row,
    text: tidyText(compact(cells).join(' · ')).slice(0, 120),
    values: Object.fromEntries(IMPORT_FIELDS[kind].map((field) => [field, valueOf(field)])),
    problem,
  };
}

function readTable(kind, sheets, interview) {
  const table = findTable(kind, sheets, interview);
  const columns = table ? assignColumns(kind, table, interview) : [];
  if (interview.questions.length > 0) return { columns, lines: [] };
  const starts = columns.filter(({ field }) => field === 'date' || field === 'time');
  const timeZone = starts.map(({ heading }) => zoneInHeading(heading)).find(Boolean);
  const lines = table.body.map(({ row, cells, problem }) => ({
    row,
    cells,
    given: { timeZone, ...Object.fromEntries(cells.map((cell, index) => [columns[index].field, cell])) },
    // An unquoted delimiter has pushed the cells under the wrong headings.
    problem: cells.length > table.header?.span ? remark('row.extraCells') : problem,
  }));
  return { columns, lines };
}

async function readLines(kind, bytes, options) {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4)))
    return readTable(kind, await readWorkbookSheets(bytes), options.interview);
  const text = decode(bytes);
  if (!/^\s*BEGIN:VCALENDAR/i.test(text))
    return readTable(kind, readDelimited(kind, text), options.interview);
  if (kind !== 'schedule') throw refuseFile('calendarAsRoster');
  return readCalendar(text, options);
}

/** A file as `records`, each `{ row, text, values, problem }`, with its `columns` and any `remarks` on it. */
export async function readRecords(kind, bytes, options) {
  requireImportSize(bytes.length);
  const { lines, columns = [], remarks = [] } = await readLines(kind, bytes, options);
  return { records: lines.map((line) => toRecord(kind, line)), columns, remarks };
}
