import { splitLinks } from './splitLinks.js';

test.each([
  ['See https://rink.example/times?day=2.', ['https://rink.example/times?day=2']],
  ['The map (www.example.com/map) helps', ['http://www.example.com/map']],
  ['Write to coach@example.com, or call', ['mailto:coach@example.com']],
  ['Ice at 21.30, fee 12.50', []],
  ['javascript:alert(1) file:///notes rinkday://invite/ABCD2345', []],
])('%s', (text, urls) => {
  const parts = splitLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
