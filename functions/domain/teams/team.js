import { uniq } from 'es-toolkit/array';
import { z } from 'zod';
import {
  foldText,
  FORMAT_VERSION,
  idField,
  lineField,
  optionalField,
  problem,
  storageKeyField,
  tidyText,
  timeZoneField,
} from '../common/index.js';

/** The currencies a team can keep its kitty in, with their ISO 4217 number of decimals. */
// prettier-ignore
export const CURRENCY_DECIMALS = {
  AED: 2, AUD: 2, BRL: 2, CAD: 2, CHF: 2, CNY: 2, CZK: 2, DKK: 2, EUR: 2, GBP: 2, HKD: 2, HUF: 2,
  ILS: 2, INR: 2, ISK: 0, JPY: 0, KRW: 0, KWD: 3, KZT: 2, MXN: 2, NOK: 2, NZD: 2, PLN: 2, RON: 2,
  RSD: 2, RUB: 2, SEK: 2, SGD: 2, THB: 2, TRY: 2, TWD: 2, UAH: 2, USD: 2, ZAR: 2,
};

export const TEAM_COLORS = {
  blue: '#1F63D6',
  navy: '#1B2F6B',
  sky: '#3FA9E0',
  teal: '#0F8B8D',
  green: '#17935F',
  gold: '#D9A400',
  orange: '#D9572B',
  red: '#C8202F',
  berry: '#C2356B',
  purple: '#7B4FD0',
  black: '#22262B',
  white: '#F2F4F7',
};

const colorField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#[0-9A-F]{6}$/, problem('teams:problem.color'));

export const teamSchema = z.object({
  teamId: idField,
  name: lineField(40),
  abbr: z.string().toUpperCase().pipe(lineField(4)),
  colorPrimary: colorField,
  colorSecondary: optionalField(colorField),
  logoKey: optionalField(storageKeyField),
  currency: z.enum(Object.keys(CURRENCY_DECIMALS)),
  timeZone: timeZoneField,
  adult: z.boolean().default(false),
});

/** `plays` is the founder's. */
export const newTeamSchema = teamSchema.extend({ plays: z.boolean().default(true) });

/** What finds a team: the start of its abbreviation, or of its name from any word on. */
function searchTermsOf({ name, abbr }) {
  const words = foldText(name).split(' ');
  const phrases = [foldText(abbr), ...words.map((_, index) => words.slice(index).join(' '))];
  const startsOf = (letters) => letters.map((_, index) => letters.slice(0, index + 1).join(''));
  return uniq(phrases.flatMap((phrase) => startsOf([...phrase]).slice(1)));
}

/** A `teams` document. `currencyLocked` is set with the team's first amount of money. */
export const newTeam = (fields) => ({
  format: FORMAT_VERSION,
  colorSecondary: null,
  logoKey: null,
  adult: false,
  archived: false,
  currencyLocked: false,
  leagueIds: [],
  ...fields,
  searchTerms: searchTermsOf(fields),
});

const SAYS_NOTHING = /^(ICE|HOCKEY|CLUB|TEAM|I?HC|U-?\d+|\d+[U+]?|I+|A+|.)$/;

/** "Ice Owls" → "OWL": teams go by their last word that tells them from others. */
export function suggestAbbr(name) {
  const words = tidyText(name).toUpperCase().split(' ');
  return [...(words.findLast((word) => !SAYS_NOTHING.test(word)) ?? words.at(-1))].slice(0, 3).join('');
}
