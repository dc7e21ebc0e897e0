import { mapValues, sumBy } from 'es-toolkit';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { refuseFile } from '../preview/index.js';

// Both are far more than the rows that are allowed can fill, and little enough to parse in a moment.
const UNPACKED_BYTE_LIMIT = 12 * 1024 * 1024;
const CELL_LIMIT = 1_000_000;
// A slice unpacks to at most a thousand times its size, which is how far the limit can be overrun.
const SLICE_BYTES = 2048;

const BLANK_CELL = /<(\w+:)?c\b[^<>]*\/>/g;
const BLANK_ROW = /<(\w+:)?row\b[^<>]*(\/>|>\s*<\/\1row>)/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/g;

/** The XML parts by path. It counts the bytes that come out, since a zip can declare any size. */
function unpackParts(bytes) {
  const parts = {};
  let unpacked = 0;
  const unzip = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks = (parts[part.name] = []);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    unzip.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    if (unpacked > UNPACKED_BYTE_LIMIT) throw refuseFile('workbookTooLarge');
  }
  return mapValues(parts, (chunks) => Buffer.concat(chunks).toString());
}

const isSheet = (xml) => /<(\w+:)?sheetData\b/.test(xml);

// A format applied to whole rows or columns leaves blank cells as far as the sheet goes.
const withoutBlanks = (xml) => (isSheet(xml) ? xml.replace(BLANK_CELL, '').replace(BLANK_ROW, '') : xml);

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/** The parser fills in every cell up to the farthest, so one stray value can stand for billions. */
function cellsSpanned(sheet) {
  let [rows, columns] = [0, 1];
  for (const [, letters, row] of sheet.matchAll(ADDRESS)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

/** Refuses a workbook that would take long to parse. Otherwise packs it anew from just what was measured. */
export function boundWorkbook(bytes) {
  const parts = mapValues(unpackParts(bytes), withoutBlanks);
  const cells = sumBy(Object.values(parts).filter(isSheet), cellsSpanned);
  if (!(cells <= CELL_LIMIT)) throw refuseFile('workbookTooLarge');
  const files = mapValues(parts, (xml) => Buffer.from(xml));
  return Buffer.from(zipSync(files, { level: 0 }));
}
