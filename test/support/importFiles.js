import { strToU8, zipSync } from 'fflate';
import { readImport } from '../../functions/src/transfer/readImport.js';

const SETTING = {
  team: { name: 'Ice Owls', timeZone: 'America/Toronto' },
  now: '2027-10-01T12:00:00.000Z',
  isAdmin: true,
};

/** The server's preview of a file, given as text or bytes, against the `stored` spots or events. */
export async function previewOf(kind, file, { answers = {}, stored = [], ...setting } = {}) {
  const { previewAgainst } = await readImport({
    kind,
    bytes: Buffer.from(file),
    answers,
    ...SETTING,
    ...setting,
  });
  return previewAgainst(stored);
}

export const reasonsOf = ({ remarks }) => remarks.map(({ reason }) => reason.replace(/^transfer:\w+\./, ''));

/** An .ics file. Each entry is a list of its lines. */
export const calendarOf = (...entries) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...entries.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');

function cellXml(value, address) {
  if (typeof value === 'string') return `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${address}"${value.serial ? ' s="1"' : ''}><v>${value.serial ?? value}</v></c>`;
}

const rowXml = (cells, row) =>
  `<row r="${row + 1}">${cells.map((value, column) => cellXml(value, `${'ABCDEFGH'[column]}${row + 1}`)).join('')}</row>`;

/**
 * An .xlsx file of `{ sheetName: rows }`. A cell is text, a number, or `{ serial }` for one of Excel's dates.
 * `moreXml` follows each sheet's rows.
 */
export function workbookOf(sheets, moreXml = '') {
  const names = Object.keys(sheets);
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const listed = names.map((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="s${id}"/>`);
  const related = names.map(
    (_, id) => `<Relationship Id="s${id}" Type="${relations}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const parts = [
    ['workbook.xml', `<workbook xmlns:r="${relations}"><sheets>${listed.join('')}</sheets></workbook>`],
    [
      '_rels/workbook.xml.rels',
      `<Relationships>${related.join('')}<Relationship Id="x" Type="${relations}/styles" Target="styles.xml"/></Relationships>`,
    ],
    ['styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>'],
    ...names.map((name, id) => [
      `worksheets/sheet${id}.xml`,
      `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}${moreXml}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml]) => [`xl/${path}`, strToU8(xml)]))));
}
