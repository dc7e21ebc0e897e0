import { emailField, jerseyField, personNameField } from '@rinkday/domain';
import { compact, isSubset } from 'es-toolkit';
import { parsePhone } from '../../people/index.js';
import { createDayReader, isGarbled, isUndecided, positionIn, splitMoment, wordsOf } from '../cells/index.js';
import { remark, rowProblem, tryReading } from '../preview/index.js';

const NUMBER_BEFORE = /^#?\s?(\d\d?)(?: ?[-–:])? (?=\p{L})/u;
const NUMBER_AFTER = / (?:#\s?(\d\d?)|\(#?(\d\d?)\))$/;
const CAPTAIN_OR_FOOTNOTE = / \(([CA]|captain)\)$| ?\*+$/i;
const EMPHASIS = /(\*+|_+)([^*_]+)\1$/;
const LIST_MARK = /^(\d+[.)]|[-•*]) /;
const SURNAME_FIRST = /^([^,]+), ?(?!\s|(?:jr|sr|ii|iii|iv)\.?$)([^,]+)(, (?:jr|sr|ii|iii|iv)\.?)?$/i;
const SUBHEADING =
  /^((totals?|forwards|defen[cs]e(men)?|goalies|goaltenders|spares|subs|staff|coaches|players|skaters)\b[\s:\d()]*)+$/i;

const orBlank = (text) => (isUndecided(text) ? '' : text);

function parseCell(field, text, why, quoted = text) {
  const { success, data } = field.safeParse(text);
  if (!success) throw rowProblem(why, quoted);
  return data;
}

function readName(text) {
  if (isGarbled(text)) throw rowProblem('garbled', text);
  return parseCell(personNameField, text, 'longName');
}

/** Beside a first name, "Name" is the surname, and the other way round, unless it is the whole name already. */
function joinName({ name, firstName, lastName }) {
  const isWhole = name && isSubset(wordsOf(name), wordsOf(`${firstName} ${lastName}`));
  if (isWhole || !(firstName || lastName)) return name.replace(LIST_MARK, '');
  return compact([firstName, !(firstName && lastName) && name, lastName]).join(' ');
}

function readNameAndNumber(values) {
  // A row of our own export holds the name and nothing else.
  if (values.id && values.name) return { name: readName(values.name) };
  const typed = joinName(values).replace(EMPHASIS, '$2').replace(CAPTAIN_OR_FOOTNOTE, '');
  const number = compact((NUMBER_BEFORE.exec(typed) ?? NUMBER_AFTER.exec(typed) ?? []).slice(1))[0];
  const name = typed.replace(NUMBER_BEFORE, '').replace(NUMBER_AFTER, '');
  if (/^(tb[da]|n\/a|[-–—?]*)$/i.test(name)) throw rowProblem('noName');
  if (SUBHEADING.test(name) || /^[\d.,]+$/.test(name)) throw rowProblem('notAPlayer');
  const ordered = /^[\p{L}\p{M} ,.'’-]+$/u.test(name) ? name.replace(SURNAME_FIRST, '$2 $1$3') : name;
  return { name: readName(ordered), number };
}

const readJersey = (text) =>
  parseCell(jerseyField, text.replace(/^(no|nr)\.?|^'|[.,]0*$/gi, ''), 'jersey', text);

/** Of several addresses in one cell, the first counts. */
const readEmail = (text) =>
  parseCell(
    emailField,
    text.split(/[\s,;<>:]+/).find((word) => word.includes('@')),
    'email',
    text,
  );

/** A number with no country code stays as typed, since it is only shown. */
function readPhone(text) {
  const first = text.split(/[;,]/)[0].trim();
  if (!/^[+(]?\d[\d ()+./-]{4,30}((x|ext\.? ?)\d{1,5})?$/i.test(first.replace(/^\(\+/, '+')))
    throw rowProblem('phone', text);
  return parsePhone(first)?.spacedPhone ?? first;
}

function readPosition(text) {
  const position = positionIn(text);
  if (!position) throw rowProblem('position', text);
  return position;
}

function readPlayer(values, { readDay, today }) {
  const remarks = [];
  // A detail that cannot be read is left out and pointed out, and the player still comes in.
  function optional(read, text) {
    const { value = null, problem } = orBlank(text) ? tryReading(() => read(text)) : {};
    if (problem) remarks.push(problem);
    return value;
  }

  function readBirthDate(text) {
    const day = readDay(splitMoment(text).day);
    if (day > today) throw rowProblem('birthDate', text);
    return day;
  }

  const readGuardian = (who) => ({
    name: optional(readName, values[`${who}Name`]),
    email: optional(readEmail, values[`${who}Email`]),
    phone: optional(readPhone, values[`${who}Phone`]),
  });

  const { name, number = '' } = readNameAndNumber(values);
  const position = optional(readPosition, values.position) ?? positionIn(values.role);
  const player = {
    id: values.id || null,
    name,
    jersey: optional(readJersey, values.jersey || number),
    position: position === 'staff' ? null : position,
    plays: position && position !== 'staff',
    birthDate: optional(readBirthDate, values.birthDate),
    email: optional(readEmail, values.email),
    phone: optional(readPhone, values.phone),
    guardians: ['guardian', 'secondGuardian']
      .map(readGuardian)
      .filter((one) => compact(Object.values(one)).length > 0),
  };
  const roleRemarks = /admin|coach|manager|captain|treasurer|external|spare|\bsub/i.test(values.role)
    ? [remark('row.role', { value: values.role.slice(0, 60) })]
    : [];
  return { ...player, remarks, roleRemarks };
}

/** Returns `read(values)`, which gives the player in one of the `records` or throws why there is none. */
export function createPlayerReader(records, { interview, now }) {
  const texts = records.map(({ values }) => splitMoment(values.birthDate).day);
  const readDay = createDayReader(texts, { interview, now, latestYear: now.slice(0, 4), needsYear: true });
  return (values) => readPlayer(values, { readDay, today: now.slice(0, 10) });
}
