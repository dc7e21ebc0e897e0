import { cleanCode } from '@rinkday/domain';
import { functionsUrlOf } from '../../region.js';
import { openApp } from './openApp.js';

function visit(url) {
  const page = {};
  const response = { set: () => response, send: (html) => (page.html = html) };
  openApp(null, { url }, response);
  const first = (pattern) => pattern.exec(page.html)?.[1] ?? null;
  return { ...page, opens: [first(/url=(.*?)"/), first(/href="(.*?)"/)], code: first(/<code>(.*?)</) };
}

test.each([
  ['/invite/ABCD2345', 'rinkday://invite/ABCD2345', 'ABCD 2345'],
  ['/rinkday-open/invite/ABCD2345', 'rinkday://invite/ABCD2345', 'ABCD 2345'],
  ['/invite/abcd2345?fbclid=x', 'rinkday://invite/abcd2345?fbclid=x', 'ABCD 2345'],
  ['/league-invite/ABCD2345', 'rinkday://league-invite/ABCD2345', 'ABCD 2345'],
  ['/guardian/ABCD2345/', 'rinkday://guardian/ABCD2345/', 'ABCD 2345'],
  ['/invite/ABCD', 'rinkday://invite/ABCD', null],
  ['/events/ABCD2345', 'rinkday://events/ABCD2345', null],
  ['/leagues/1?seasonId=2&tab=games', 'rinkday://leagues/1?seasonId=2&amp;tab=games', null],
  ['/', 'rinkday://', null],
])('%s opens %s, and shows the code %s', (url, target, code) => {
  expect(visit(url)).toMatchObject({ opens: [target, target], code });
});

test.each([
  ['invite', 'Teams'],
  ['league-invite', 'Leagues'],
  ['guardian', 'Family'],
])('the code of a link to %s is entered under %s', (kind, place) => {
  expect(visit(`/${kind}/ABCD2345`).html).toContain(`go to ${place} in the app`);
});

test('text in the address stays text', () => {
  const { html, opens, code } = visit(`/invite/"><b>Owls'`);
  expect(html).not.toContain('<b>');
  expect([opens[1], code]).toEqual(['rinkday://invite/&quot;&gt;&lt;b&gt;Owls&#39;', null]);
});

test('a pasted link gives its code', () => {
  expect(cleanCode(`${functionsUrlOf('owls-1')}/rinkday-open/invite/ABCD2345`)).toBe('ABCD2345');
});
