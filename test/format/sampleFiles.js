import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { fromRoot } from '../../dev/backend/paths.js';

// A sample has Firestore's documents by path, a phone's storage by key, and the ids that tests need by name.
const PARTS = ['firestore', 'phone', 'names'];

const folderOf = (format) => fromRoot(`test/format/samples/${format}`);

function toJson(field) {
  if (field instanceof Timestamp) return { $timestamp: field.toDate().toISOString() };
  return Buffer.isBuffer(field) ? { $bytes: field.toString('base64') } : field;
}

function fromJson(_key, value) {
  if (value?.$timestamp) return Timestamp.fromDate(new Date(value.$timestamp));
  return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
}

/** Fails if the format has a sample already: a sample is worth something only while it stays as it was. */
export function writeSample(format, { firestore, ...others }) {
  const sample = { ...others, firestore: mapValues(firestore, (fields) => mapValues(fields, toJson)) };
  mkdirSync(folderOf(format), { recursive: true });
  for (const part of PARTS) {
    const lines = Object.entries(sample[part]).map((entry) => `${JSON.stringify(entry)}\n`);
    writeFileSync(`${folderOf(format)}/${part}.jsonl`, lines.join(''), { flag: 'wx' });
  }
}

export function readSample(format) {
  const readPart = (part) =>
    readFileSync(`${folderOf(format)}/${part}.jsonl`, 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line, fromJson));
  return Object.fromEntries(PARTS.map((part) => [part, Object.fromEntries(readPart(part))]));
}
