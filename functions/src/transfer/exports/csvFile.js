import { plainAmount } from '@rinkday/domain';
import Papa from 'papaparse';
import { t } from './texts.js';

// An apostrophe keeps a spreadsheet from computing such text. The import takes one off again, so text that
// has one already gets a second. A negative number is no formula.
const FORMULA = /^(?!-\d+([.,]\d+)?$)'*[=+\-@\t\r]/;

/** Marks text such as '12.50' as a number, so that it gets the reader's decimal sign. */
export const decimal = (digits) => ({ digits });

export const amountCell = (amountMinor, currency) => decimal(plainAmount(amountMinor, currency));

/** `rows` are objects, keyed by the `columns`. Excel needs the mark to read UTF-8. */
export function csvFile(name, { columns, rows }, decimalComma) {
  const cellOf = (value) => value?.digits?.replace('.', decimalComma ? ',' : '.') ?? value;
  const lines = [
    columns.map((column) => t(`column.${column}`)),
    ...rows.map((row) => columns.map((column) => cellOf(row[column]))),
  ];
  const csv = Papa.unparse(lines, {
    delimiter: decimalComma ? ';' : ',',
    escapeFormulae: FORMULA,
    quotes: (cell) => /[;\t]/.test(cell),
  });
  return { name: `${name}.csv`, mimeType: 'text/csv', content: `${Papa.BYTE_ORDER_MARK}${csv}\r\n` };
}
