import { deburr } from 'es-toolkit/string';

export const tidyText = (text) => text.replace(/\s+/g, ' ').trim();

/** The form in which typed text is compared: no case, accents or stray spaces. */
export const foldText = (text) => deburr(tidyText(text)).toLowerCase();
