import { tidyText } from '@rinkday/domain';
import { compact } from 'es-toolkit';
import { CALLED_OFF, isUndecided, typeIn, wordsOf } from '../cells/index.js';

const LONGEST_TITLE = 200;
const LONGEST_NAME_WORDS = 5;

export const SIDE_MARK = /[([](home|away|h|a)[)\]]/i;

const CLOCK = /(?:(?:\bat|@) ?)?\b\d\d?(?:[:h]\d\d(?: ?[ap]\.?m\b\.?| uhr)?|(?:\.\d\d)? ?[ap]\.?m\b\.?)/gi;
const PICTURE = /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\uFE0F|\u200D/gu;
const SEPARATOR = / [-/x] |^- | -$|[–—|•·:()[\]]/;

// These are tried on single words, without case or accents.
const HOME = /^(home|heim(spiel)?|domicile|doma(ci)?|hemma(match)?|hjemme(kamp)?|koti(ottelu|peli)?)$/;
const AWAY = /^(away|road|auswarts(spiel)?|exterieur|v[eo]nku|bort[ae](match|kamp)?|vieras(ottelu|peli)?)$/;
const GAME =
  /^(game|\w*(match|spiel|kamp|ottelu)|partie|zapas|utkani|peli|playoffs?|(semi|quarter)?finals?|friendly|exhibition|scrimmage)$/;
const ABOUT_A_GAME = new RegExp(
  `^(${[
    'ice|hockey|league|regular|(pre|post)?season|tournament|championship|semi|quarter|bronze|gold|medal|amical',
    'round|week|div|division|group|pool|no|nr|[a-z]?\\d+(st|nd|rd|th)?|[a-z]',
    'the|our|next|first|last|big|opener|make|up|makeup|pickup|rescheduled|(mon|tues|wednes|thurs|fri|satur|sun)?day|(to)?night',
  ].join('|')})$`,
);

const PLACE =
  /\b(arena|rink|centre|center|pad|iceplex|complex|coliseum|\w*(halle|hall|hallen|halli|stadion))\b|^home$/;
const COMPETITION = /\b(cup|tournament|classic|showcase|league|liga|division|pokal)( \d+)?$/;
const OFF_ICE =
  /\b(party|meeting|photos?|pictures?|social|dinner|lunch|banquet|bbq|fundraiser|drinks|review|jerseys?)\b/;

const plainWords = (text) => wordsOf(text).join(' ');

const withoutCallOff = (title) =>
  title.slice(0, LONGEST_TITLE).replace(new RegExp(`[[(*]*${CALLED_OFF.source}[\\])*:! -]*`, 'iu'), '');

/** The title as it is stored when it names no opponent. */
export const withoutMarks = (title) => withoutCallOff(title).replace(SIDE_MARK, '').trim();

/** The title without what is never part of a name. */
export const bareTitle = (title) => tidyText(withoutCallOff(title).replace(CLOCK, '').replace(PICTURE, ''));

/** "Game 3: Hogs (Away)" has three parts. A hyphen with no spaces belongs to a name, as in Wilkes-Barre. */
export const partsOf = (text) => compact(text.split(SEPARATOR).map(tidyText));

/** Whether the text only says what kind of game it is, as "Away game" and "Playoffs, round 2" do. */
export const isLabel = (text) =>
  wordsOf(text).every((word) => [GAME, HOME, AWAY, ABOUT_A_GAME].some((kind) => kind.test(word)));

const says = (label, kind) => wordsOf(label).some((word) => kind.test(word));

export const isGameLabel = (text) => isLabel(text) && says(text, GAME);

/** Whether what stands before "vs" is no team. "Gold" and "1st" may be teams, and "Week 3" is not. */
export function isLeadIn(text) {
  if (!text.includes(' ') && typeIn(text)) return true;
  return (
    isLabel(text) &&
    [GAME, HOME, AWAY, /^(hockey|league|season|week|round|day)$/].some((kind) => says(text, kind))
  );
}

/** 'home' or 'away' if a label in the text says so, or else null. */
export function sideInLabels(text) {
  const [, mark] = SIDE_MARK.exec(text) ?? [];
  if (mark) return /^h/i.test(mark) ? 'home' : 'away';
  const labels = partsOf(text).filter(isLabel).join(' ');
  if (says(labels, AWAY)) return 'away';
  return says(labels, HOME) ? 'home' : null;
}

export const isPlace = (text) => PLACE.test(plainWords(text));

export const isOffIce = (text) => OFF_ICE.test(plainWords(text));

/** Whether a part can be a team, and not a place, a cup or a remark such as "bring both socks". */
export function canBeTeam(part) {
  const words = part.split(' ');
  const uncapitalised = words.filter((word) => /^\p{Ll}{4}/u.test(word));
  if (words.length > LONGEST_NAME_WORDS || uncapitalised.length > 1) return false;
  return (
    ![isLabel, isUndecided, isPlace, isOffIce].some((is) => is(part)) && !COMPETITION.test(plainWords(part))
  );
}
