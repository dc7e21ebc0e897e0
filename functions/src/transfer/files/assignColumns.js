import { IMPORT_FIELDS, tidyText } from '@rinkday/domain';
import { compact, range } from 'es-toolkit';
import {
  isUndecided,
  looksLikeDay,
  looksLikeTime,
  positionIn,
  sideIn,
  splitMoment,
  typeIn,
} from '../cells/index.js';
import { recogniseHeadings } from './headings.js';

const SAMPLE_SIZE = 12;

const holdsDay = (cell) => !looksLikeTime(cell) && looksLikeDay(splitMoment(cell).day);

/** What a column with no known heading seems to hold. The first test that its cells pass counts. */
const BY_CONTENT = {
  roster: {
    jersey: (cell) => /^#?\d\d?$/.test(cell),
    email: (cell) => cell.includes('@'),
    birthDate: holdsDay,
    phone: (cell) => /^[+(\d][\d\s().-]{6,}$/.test(cell),
    position: positionIn,
    name: (cell) => /\p{L}/u.test(cell),
  },
  schedule: {
    time: looksLikeTime,
    date: holdsDay,
    side: sideIn,
    type: (cell) => !cell.includes(' ') && typeIn(cell),
  },
};

const NEEDS_ONE_OF = { roster: ['name', 'firstName', 'lastName'], schedule: ['date'] };

/** Whether these fields are enough to import anything. */
export const suffices = (kind, fields) => NEEDS_ONE_OF[kind].some((field) => fields.includes(field));

// With none of these, "Description" is what tells one event from another.
const SAYS_WHAT = ['type', 'opponent', 'homeTeam', 'awayTeam', 'secondTeam'];

const allAre = (sample, test) => sample.length > 0 && sample.every(test);

/** Some headings mean what their cells say: "Home" over yes and no, "Venue" over H and A, "Start" over dates. */
function fieldsByHeading(kind, headings, samples) {
  const fields = recogniseHeadings(kind, headings, (index) => samples[index].length > 0);
  function rename(from, to, test) {
    const index = fields.indexOf(from);
    if (index >= 0 && !fields.includes(to) && allAre(samples[index], test)) fields[index] = to;
  }
  for (const field of ['homeTeam', 'type']) rename(field, 'side', sideIn);
  rename('rink', 'side', (cell) => /^(h|a|home|away)$/i.test(cell));
  rename('time', 'date', holdsDay);
  rename('title', 'id', (cell) => /^\d+$/.test(cell));
  const isDescribed = /description|details/i.test(headings[fields.indexOf('note')]);
  if (isDescribed && !SAYS_WHAT.some((field) => fields.includes(field))) rename('note', 'title', Boolean);
  return fields;
}

function addFieldsByContent(kind, known, samples) {
  const fields = [...known];
  samples.forEach((sample, index) => {
    const fits = ([field, test]) => !fields.includes(field) && allAre(sample, test);
    fields[index] ??= Object.entries(BY_CONTENT[kind]).find(fits)?.[0] ?? null;
  });
  return fields;
}

/** Each column as `{ heading, example, field }`. Where headings do not suffice, it suggests and asks. */
export function assignColumns(kind, { header, body }, interview) {
  const width = Math.max(...compact([header, ...body]).map(({ cells }) => cells.length));
  const headings = range(width).map((index) => header?.cells[index] ?? '');
  const samples = range(width).map((index) =>
    compact(body.map(({ cells }) => cells[index]))
      .slice(0, SAMPLE_SIZE)
      .filter((cell) => !isUndecided(cell)),
  );

  const chosen = interview.answers.columns?.map((field) =>
    IMPORT_FIELDS[kind].includes(field) ? field : null,
  );
  let fields = chosen?.slice(0, width) ?? fieldsByHeading(kind, headings, samples);
  if (!suffices(kind, fields)) {
    if (!chosen) fields = addFieldsByContent(kind, fields, samples);
    const isPlainList = width === 1 && suffices(kind, fields);
    if (!isPlainList)
      interview.questions.push({
        id: 'columns',
        params: { context: kind },
        choices: IMPORT_FIELDS[kind],
      });
  }
  return headings.map((heading, index) => ({
    heading: tidyText(heading).slice(0, 80),
    example: (samples[index][0] ?? '').slice(0, 80),
    field: fields[index] ?? null,
  }));
}
