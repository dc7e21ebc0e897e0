import { IMPORT_COLUMN_LIMIT, IMPORT_ROW_LIMIT, Refusal } from '@rinkday/domain';
import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { cleanText } from '../cells/index.js';
import { refuseFile } from '../preview/index.js';
import { boundWorkbook } from './boundWorkbook.js';
import { recogniseHeadings } from './headings.js';

/** How far down the headings may stand. */
export const TOP_ROWS = 30;
export const LINE_LIMIT = IMPORT_ROW_LIMIT + TOP_ROWS;

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;

export const tooManyRows = () => refuseFile('tooManyRows', { limit: IMPORT_ROW_LIMIT });

/** Also drops the apostrophe or `="…"` that keeps a spreadsheet from computing a cell. */
const cleanCell = (text) =>
  cleanText(text)
    .replace(/^'(?='*[=+\-@])/, '')
    .replace(/^="([^"]*)"$/, '$1');

/** The rows that hold a letter or a digit, numbered as in a spreadsheet, up to one too many. */
function toLines(grid, toText = String) {
  const lines = [];
  for (const [index, values] of grid.entries()) {
    if (!values.some((value) => /[\p{L}\p{N}]/u.test(value ?? ''))) continue;
    const width = values.findLastIndex((value) => /\S/.test(value ?? '')) + 1;
    if (width > IMPORT_COLUMN_LIMIT) throw refuseFile('tooManyColumns', { limit: IMPORT_COLUMN_LIMIT });
    const cells = values.slice(0, width).map((value) => cleanCell(toText(value)));
    if (lines.push({ row: index + 1, cells, span: values.length }) > LINE_LIMIT) break;
  }
  return lines;
}

/** A title above the table misleads Papa's own guess, so take the delimiter that shows the most headings. */
function findDelimiter(kind, text) {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse(text.trimStart().slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const top = data.slice(0, TOP_ROWS);
    const scores = top.map((cells) => {
      const headings = recogniseHeadings(kind, cells).filter(Boolean).length;
      return headings && headings * SAMPLE_LENGTH + cells.length;
    });
    return Math.max(...scores, top.filter((cells) => cells.length > 1).length);
  });
}

export function readDelimited(kind, fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(kind, text);
  // Papa takes a quote after a space for part of the cell.
  const quotedCell = new RegExp(`(?<=^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`, 'gm');
  const { data, errors } = Papa.parse(text.replace(quotedCell, '$1'), { delimiter, newline: '\n' });
  if (errors.length > 0) throw refuseFile('quotes', { row: errors[0].row + 1 });
  return [{ name: '', lines: toLines(data) }];
}

/** A workbook's dates come as UTC but mean the wall clock. A bare time is a date on its first day. */
function workbookText(value) {
  if (!(value instanceof Date)) return String(value ?? '');
  const [day, time] = new Date(Math.round(value / 60_000) * 60_000).toISOString().split(/[T.]/);
  if (day < '1905') return time;
  return time === '00:00:00' ? day : `${day} ${time}`;
}

export async function readWorkbookSheets(bytes) {
  let sheets;
  try {
    sheets = await readWorkbook(boundWorkbook(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : refuseFile('workbook');
  }
  return sheets.map(({ sheet, data }) => ({ name: sheet, lines: toLines(data, workbookText) }));
}
