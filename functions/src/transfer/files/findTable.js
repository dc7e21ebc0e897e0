import { IMPORT_ROW_LIMIT } from '@rinkday/domain';
import { compact, isEqual, maxBy, median } from 'es-toolkit';
import { looksLikeDay, looksLikeTime, positionIn, splitMoment } from '../cells/index.js';
import { refuseFile, remark } from '../preview/index.js';
import { suffices } from './assignColumns.js';
import { recogniseHeadings } from './headings.js';
import { LINE_LIMIT, tooManyRows, TOP_ROWS } from './readSheets.js';

const filledCount = ({ cells }) => compact(cells).length;

const looksLikeData = (cell) =>
  /^#?\d+\b|#\d|\S@\S/.test(cell) || looksLikeTime(cell) || looksLikeDay(splitMoment(cell).day);

/** The line with the most known headings, if any has one. */
function findKnownHeader(kind, lines) {
  const scored = lines.slice(0, TOP_ROWS).map((line) => {
    const fields = compact(recogniseHeadings(kind, line.cells));
    // A row of data can hold a word such as "Home" too.
    const isData = fields.length < 3 && fields.length <= line.cells.filter(looksLikeData).length;
    return { line, fields, score: isData && !suffices(kind, fields) ? 0 : fields.length };
  });
  const best = maxBy(scored, ({ score, line }) => score && score + filledCount(line) / 1000);
  return best.score > 0 ? best : null;
}

/** `{ header, body }` where no heading is known: they are in another language, or there are none. */
function splitUnknown(lines, interview) {
  const usualWidth = median(lines.map(filledCount));
  const isTitle = (line) => filledCount(line) === 1 && usualWidth >= 2;
  const [first, ...rest] = lines.slice(lines.findIndex((line) => !isTitle(line)));
  const firstRow = first.cells.some((cell) => looksLikeData(cell) || (cell.length < 3 && positionIn(cell)))
    ? 'data'
    : interview.ask('firstRow', () => ({
        choices: ['data', 'headings'],
        params: { value: compact(first.cells).join(', ').slice(0, 80) },
      }));
  if (!firstRow) return null;
  if (firstRow === 'headings') return { header: first, body: rest };
  const body = lines.map((line) => (line.row < first.row ? { ...line, problem: remark('row.title') } : line));
  return { header: null, body };
}

function chooseSheet(kind, sheets, interview) {
  const filled = sheets.filter(({ lines }) => lines.length > 0);
  if (filled.length === 0) throw refuseFile('empty');
  const fitting = filled.filter(({ lines }) => suffices(kind, findKnownHeader(kind, lines)?.fields ?? []));
  const offered = fitting.length > 0 ? fitting : filled;
  if (offered.length === 1) return offered[0];
  const name = interview.ask('sheet', () => ({ choices: offered.map((sheet) => sheet.name) }));
  const chosen = filled.find((sheet) => sheet.name === name);
  if (name && !chosen) throw refuseFile('noSuchSheet', { name });
  return chosen;
}

/** The `header` line, if there is one, and the `body` below it. Null while a question is open. */
export function findTable(kind, sheets, interview) {
  const { lines } = chooseSheet(kind, sheets, interview) ?? {};
  if (!lines) return null;
  if (lines.length > LINE_LIMIT) throw tooManyRows();

  const header = findKnownHeader(kind, lines)?.line;
  // A printed list repeats its headings on every page.
  const isBelow = ({ row, cells }) => row > header.row && !isEqual(cells, header.cells);
  const table = header ? { header, body: lines.filter(isBelow) } : splitUnknown(lines, interview);
  if (table?.body.length === 0) throw refuseFile('empty');
  if (table?.body.length > IMPORT_ROW_LIMIT) throw tooManyRows();
  return table;
}
