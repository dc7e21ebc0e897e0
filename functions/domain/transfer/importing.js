import { z } from 'zod';
import { idField, Refusal } from '../common/index.js';
import { EVENT_TYPES } from '../events/index.js';

const IMPORT_MEGABYTES = 2;
export const IMPORT_ROW_LIMIT = 2000;
export const IMPORT_COLUMN_LIMIT = 200;

/** What a column can hold, for each kind of import. */
// prettier-ignore
export const IMPORT_FIELDS = {
  roster: [
    'name', 'firstName', 'lastName', 'jersey', 'position', 'birthDate', 'email', 'phone',
    'guardianName', 'guardianEmail', 'guardianPhone', 'secondGuardianName', 'secondGuardianEmail', 'secondGuardianPhone',
    'role', 'id',
  ],
  schedule: [
    'date', 'time', 'endDate', 'endTime', 'duration', 'timeZone', 'type', 'title', 'opponent', 'side',
    'homeTeam', 'awayTeam', 'firstTeam', 'secondTeam', 'rink', 'pad', 'address', 'note', 'status', 'id',
  ],
};

export function requireImportSize(bytes) {
  if (bytes > IMPORT_MEGABYTES * 1024 * 1024)
    throw new Refusal('transfer:refusal.tooLarge', { params: { limit: IMPORT_MEGABYTES } });
}

/** Each key answers the preview's question of that id. `columns` has a field, or null, for each column. */
export const importAnswersSchema = z
  .object({
    sheet: z.string().max(100),
    firstRow: z.enum(['headings', 'data']),
    columns: z.array(z.enum(Object.values(IMPORT_FIELDS).flat()).nullable()).max(IMPORT_COLUMN_LIMIT),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    year: z.string().regex(/^20\d\d$/),
    clock: z.enum(['am', 'pm']),
    ourTeam: z.string().max(200),
    untyped: z.enum([...EVENT_TYPES, 'skip']),
    moved: z.enum(['move', 'add']),
  })
  .partial();

/** `content` is the file in base64, or with `pasted`, the text itself. */
export const importSchema = z.object({
  teamId: idField,
  kind: z.enum(Object.keys(IMPORT_FIELDS)),
  content: z.string(),
  pasted: z.boolean().default(false),
  answers: importAnswersSchema.default({}),
});

/** `fingerprint` comes from the preview, so that only what the user saw is written. */
export const confirmImportSchema = importSchema.extend({ fingerprint: idField });

export const pastedRowsSchema = z.object({ content: z.string().regex(/\S/) });
