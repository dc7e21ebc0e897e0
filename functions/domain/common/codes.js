export const CODE_LENGTH = 8;

/** No 0, 1, I, L or O, which people mix up when they read a code aloud. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Accepts a code in any case, with spaces or dashes, or at the end of a pasted link. */
export const cleanCode = (typed) =>
  typed
    .replace(/[?#].*$/, '')
    .replace(/[/\s]+$/, '')
    .replace(/^.*\//, '')
    .replace(/[\s\-–—.]/g, '')
    .toUpperCase();

export const formatCode = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;
