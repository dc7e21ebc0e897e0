import { linkifyit } from 'linkify-it';

const linkify = linkifyit({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** Text as `{ text, url }` parts. Only web and e-mail addresses have a `url`. */
export function splitLinks(text) {
  const parts = [];
  let position = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    parts.push({ text: text.slice(position, index) }, { text: raw, url });
    position = lastIndex;
  }
  return [...parts, { text: text.slice(position) }].filter((part) => part.text);
}
