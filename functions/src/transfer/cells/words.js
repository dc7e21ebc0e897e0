import { foldText } from '@rinkday/domain';

// Longer than anything that is stored, so that a cut is still noticed.
const LONGEST_CELL = 2000;

/** Text without invisible characters, and with each letter in its usual form. */
export const cleanText = (text) =>
  text
    .trim()
    .slice(0, LONGEST_CELL)
    .normalize()
    .replace(/[\0\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/[\u00A0\uFF01-\uFF5E]/g, (wide) => wide.normalize('NFKC'))
    .trim();

/** Text without case, accents or punctuation. */
export const wordsOf = (text) => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** The form in which two spellings of one name are equal. */
export const plainKey = (text) => wordsOf(text ?? '').join('');

const meaningOf = (patterns, text) => Object.keys(patterns).find((key) => patterns[key].test(text)) ?? null;

/** Blank, or what people write in place of a blank. */
export const isUndecided = (text) =>
  /^(|tb[dac]|tobe(decided|determined|announced|confirmed)|na|none|null|unknown|offen)$/.test(plainKey(text));

const POSITION_WORDS = {
  staff: /coach|manager|staff|trainer|trener|betreuer|entraineur/,
  G: /^(g|gk|gl|gt|net|tw|mv)\b|goal|keeper|tend(y|er)|netminder|gardien|torwart|torhuter|brankar|malvakt|malmand|maalivahti/,
  D: /^((left|right|l|r) )?(d|ld|rd|[lr]hd|df|def|dm[ae]n)\b|defen[cs]|blue ?line|back|verteidig|obranc|puolustaja/,
  F: /^((left|right|l|r) )?(f|fw|fwd|for|c|ctr|w|lw|rw)\b|forward|wing|cent(er|re)|offen[cs]e|atta[cq]|ailier|avant|sturm|utocnik|loper|hyokkaaja/,
};

/** 'F', 'D', 'G', 'staff' or null. Of "D/F", the first counts. */
export const positionIn = (text) => meaningOf(POSITION_WORDS, wordsOf(text.split(/[/,;]/)[0]).join(' '));

const SIDE_WORDS = {
  home: /^(h|home(game)?|vs?|y|yes|true|1|x|heim(spiel)?|ja|oui|ano|domicile|local|doma|hjemme|hemma|koti)$/,
  away: /^(a|away(game)?|at|road|visitors?|n|no|false|0|auswarts(spiel)?|gast|nein?|nej|non?|ne|exterieur|venku|vonku|bort[ae]|vieras)$/,
};

/** 'home', 'away' or null. "V" is left out, since it is short for both "versus" and "visitor". */
export function sideIn(text) {
  if (text === '@') return 'away';
  return plainKey(text) === 'v' ? null : meaningOf(SIDE_WORDS, plainKey(text));
}

const TYPE_WORDS = {
  bye: /^(bye( week)?$|no (game|practice|ice)|spielfrei)/,
  friendly:
    /\b(friendly|exhibition|scrimmage|freundschafts|testspiel|amical|pratel|treningskamp|traningsmatch)/,
  practice:
    /\b(practi[cs]e|training|trening|trenink|traning|pratique|entrainement|harjoitu|skills|tryout|dryland|shinny|skat(e\b|ing))/,
  game: /\b(game|match|playoffs?|regular|league|(liga|heim|auswarts|punkt|pokal)?spiel|partie|zapas|utkani|kamp|ottelu)\b/,
  tournament: /\b(tournament|tourney|turnier|tournoi|turnaj|turnering|turnaus)/,
  camp: /\b(camp|clinic|soustredeni|leiri?)\b/,
};

/** The event type that a type or a title names, 'bye', or null. */
export const typeIn = (text) => meaningOf(TYPE_WORDS, wordsOf(text).join(' '));

export const CALLED_OFF =
  /\b(cancell?ed|postponed|abgesagt|annul[eé]e?|zru[sš]en[oýé]?|avlyst|inst[aä]lld|peruttu)(?!\p{L})/iu;

/** Whether it shows what is left of letters that an earlier program misread. */
export const isGarbled = (name) => /[\uFFFD\p{Cc}]|[ÃÅÄ][\u00A1-\u00BF™›‚„…†‡ˆ‰]/u.test(name);
