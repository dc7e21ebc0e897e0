import { IMPORT_ROW_LIMIT, Refusal, shiftDay } from '@rinkday/domain';
import { groupBy } from 'es-toolkit';
import ICAL from 'ical.js';
import { DateTime, IANAZone } from 'luxon';
import { countedRemark, refuseFile, remark } from '../preview/index.js';
import { tooManyRows } from './readSheets.js';

// Daily for fifty years: what it may take to reach today from an old series' start.
const STEP_LIMIT = 20_000;
const LONGEST_INTERVAL = 52;
const PLAIN_RULES = /^((DAILY|WEEKLY|MONTHLY)( BYDAY)?|MONTHLY (BYMONTHDAY|BYDAY BYSETPOS))$/;

/** ical.js knows only the zones that a file defines, and many files just name theirs. */
class NamedZone extends ICAL.Timezone {
  utcOffset({ year, month, day, hour, minute }) {
    return DateTime.fromObject({ year, month, day, hour, minute }, { zone: this.tzid }).offset * 60;
  }
}

const zoneNameOf = (entry, property = 'dtstart') => entry.getFirstProperty(property)?.getParameter('tzid');

function registerZones(entries) {
  for (const tzid of new Set(entries.flatMap((entry) => [zoneNameOf(entry), zoneNameOf(entry, 'dtend')])))
    if (tzid?.includes('/') && IANAZone.isValidZone(tzid))
      ICAL.TimezoneService.register(new NamedZone({ tzid }));
}

function parseEntries(text) {
  try {
    const parsed = ICAL.parse(
      text
        .trim()
        .replace(/\r\n?/g, '\n')
        // Before a folded line, a space is part of the text.
        .replace(/(?<![ \t])[ \t]+(?=\n[^ \t])/g, ''),
    );
    const calendars = typeof parsed[0] === 'string' ? [parsed] : parsed;
    return calendars.flatMap((calendar) => new ICAL.Component(calendar).getAllSubcomponents('vevent'));
  } catch {
    throw refuseFile('calendar');
  }
}

const isFloating = (time) => time.isDate || time.zone === ICAL.Timezone.localTimezone;
const momentText = (time) => (isFloating(time) ? time.toString() : time.toJSDate().toISOString());

/** An occurrence in the words of a spreadsheet row, so that both are read by the same rules. */
function describe({ item, startDate, endDate }, id) {
  const entry = item.component;
  const [rink, ...address] = (item.location ?? '').split('\n');
  // An all-day entry ends on the morning after its last day.
  const end = endDate.isDate ? shiftDay(endDate.toString(), { days: -1 }) : momentText(endDate);
  return {
    id,
    date: momentText(startDate),
    endDate: endDate.compare(startDate) === 0 ? '' : end,
    timeZone: zoneNameOf(entry) ?? entry.parent.getFirstPropertyValue('x-wr-timezone'),
    title: item.summary,
    type: entry.getFirstPropertyValue('categories'),
    rink,
    address: address.join(', '),
    note: item.description,
    status: entry.getFirstPropertyValue('status'),
  };
}

const rulesOf = (entry) => entry.getAllProperties('rrule').map((property) => property.getFirstValue());

// ical.js searches without end for a rule that no day meets, such as daily on 30 February.
function isPlainRule({ freq, interval, parts }) {
  const shape = [freq, ...Object.keys(parts).sort()].join(' ');
  if (shape === 'DAILY BYDAY' && interval > 1) return false;
  if (freq !== 'MONTHLY' && /\d/.test(parts.BYDAY)) return false;
  return PLAIN_RULES.test(shape) && interval <= LONGEST_INTERVAL;
}

/** Of a series with no end, the coming year counts. */
function expand(event, { isEndless, today, budget }) {
  const lastDay = shiftDay(today, { years: 1 });
  const occurrences = [];
  const starts = event.iterator();
  for (let start = starts.next(); start; start = starts.next()) {
    const day = start.toString().slice(0, 10);
    if (isEndless && day >= lastDay) break;
    budget.steps -= 1;
    if (budget.steps < 0 || occurrences.length > IMPORT_ROW_LIMIT) throw tooManyRows();
    if (!isEndless || day >= today)
      occurrences.push(describe(event.getOccurrenceDetails(start), `${event.uid}/${day}`));
  }
  return occurrences;
}

/** A calendar's `lines`, one for each occurrence. `row` counts its entries. */
export function readCalendar(text, { now }) {
  const entries = parseEntries(text);
  if (entries.length === 0) throw refuseFile('empty');
  if (entries.length > IMPORT_ROW_LIMIT) throw tooManyRows();
  registerZones(entries);

  const familyKey = (entry) => `uid:${entry.getFirstPropertyValue('uid')}`;
  const families = groupBy(entries, familyKey);
  const budget = { steps: STEP_LIMIT };
  const endless = [];

  function occurrencesOf(entry) {
    const family = families[familyKey(entry)];
    const isException = (member) => member.hasProperty('recurrence-id');
    if (isException(entry) && family.some((member) => member.hasProperty('rrule'))) return [];
    const event = new ICAL.Event(entry, { exceptions: isException(entry) ? [] : family.filter(isException) });
    if (!event.isRecurring())
      return [describe({ item: event, startDate: event.startDate, endDate: event.endDate }, event.uid)];
    const isEndless = rulesOf(entry).some((rule) => !rule.isFinite());
    if (isEndless) endless.push(entry);
    return expand(event, { isEndless, today: now.slice(0, 10), budget });
  }

  const lines = entries.flatMap((entry, index) => {
    const line = { row: index + 1, cells: [entry.getFirstPropertyValue('summary')], given: {} };
    try {
      if (!rulesOf(entry).every(isPlainRule)) return { ...line, problem: remark('row.repeatRule') };
      return occurrencesOf(entry).map((given) => ({
        ...line,
        cells: [given.title, given.date.slice(0, 10)],
        given,
      }));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      // ical.js parses a value when it is first read, and throws plain errors.
      return { ...line, problem: remark('row.calendarEntry') };
    }
  });
  if (lines.length > IMPORT_ROW_LIMIT) throw tooManyRows();
  return { lines, remarks: countedRemark('file.endless', endless) };
}
