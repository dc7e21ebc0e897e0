import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { rowProblem } from '../preview/index.js';

// People write "EST" all year round, so these name a region and not an offset.
const REGIONS = {
  'America/Halifax': /^(a[sd]?t$|atlantic)/i,
  'America/Toronto': /^(e[sd]?t$|eastern(?! europe))/i,
  'America/Chicago': /^(c[sd]?t$|central(?! europe))/i,
  'America/Denver': /^(m[sd]?t$|mountain)/i,
  'America/Vancouver': /^(p[sd]?t$|pacific)/i,
  'Europe/Berlin': /^(ces?t$|mes?z$|(central|w\.) europe)/i,
  'Europe/Helsinki': /^(ees?t$|eastern europe)/i,
  'Europe/London': /^bst$/i,
};

// As in "(UTC-05:00) Eastern Time" and "/mozilla.org/20050126_1/America/New_York".
const PROGRAM_PREFIX = /^\((utc|gmt)[^)]*\) +|^\/[^/]+\/([^/]*\d[^/]*\/|Tzfile\/)?/i;

const winterOffset = (zone) => DateTime.fromObject({ month: 1 }, { zone }).offset;

/** The luxon zone that a file names. With none, or with the team's own region, it is the team's. */
export function readZone(named, teamZone) {
  if (!named) return teamZone;
  const text = named.replace(PROGRAM_PREFIX, '');
  const fixed = FixedOffsetZone.parseSpecifier(
    text.replace(/^(z|utc|gmt)?/i, 'utc').replace(/(\d\d)(\d\d)$/, '$1:$2'),
  );
  if (fixed) return fixed;
  if (text.includes('/') && IANAZone.create(text).isValid) return text;
  const region = Object.keys(REGIONS).find((zone) => REGIONS[zone].test(text));
  if (!region) throw rowProblem('timeZone', named);
  return winterOffset(region) === winterOffset(teamZone) ? teamZone : region;
}
