import { newEvent } from '@rinkday/domain';
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { previewOf } from '../../../test/support/importFiles.js';

const oneOf = (choices) => fc.constantFrom(...choices.split('|'));

// Few values, so that rows often collide with each other and with what an earlier file left.
const fileOf = (headings, ...cells) =>
  fc
    .array(fc.tuple(...cells.map(oneOf)), { minLength: 1, maxLength: 5 })
    .map((rows) => [headings, ...rows].join('\n'));

const isDue = ({ action }) => action === 'create' || action === 'change';

test.each([
  [
    'roster',
    fileOf(
      'Name,Number,Position,Born',
      'Sam Berg|sam BERG|Kim Roy',
      '|4|9',
      '|G|Coach',
      '|1990-04-23|2015-01-20',
    ),
    (row) => ({ ...row, userId: null, roles: [], status: 'active' }),
  ],
  [
    'schedule',
    fileOf(
      'Date,Time,Opponent,Status,Game ID',
      '2027-11-20|2027-11-27',
      '19:00|21:00|TBD',
      'Yetis|@ Moose|TBD|Practice',
      '||Cancelled',
      '|g1|g2',
    ),
    (row) => newEvent({ ...row, timeZone: 'America/Toronto' }),
  ],
])('any %s changes nothing when it is imported again', async (kind, file, toStored) => {
  const dueRows = async (content, stored) =>
    (await previewOf(kind, content, { stored, answers: { moved: 'move' } })).rows.filter(isDue);

  async function importInto(stored, content) {
    const rows = await dueRows(content, stored);
    const edits = (id) => rows.filter((row) => row.id === id).map((row) => pick(row, row.changed));
    const created = rows
      .filter(({ id }) => !id)
      .map(({ row, ...fields }) => toStored({ ...fields, id: `${stored.length}.${row}` }));
    return [...stored.map((item) => Object.assign({}, item, ...edits(item.id))), ...created];
  }

  await fc.assert(
    fc.asyncProperty(file, file, async (earlier, content) => {
      const stored = await importInto(await importInto([], earlier), content);
      expect(await dueRows(content, stored)).toEqual([]);
    }),
    { seed: 9, numRuns: 200 },
  );
});
