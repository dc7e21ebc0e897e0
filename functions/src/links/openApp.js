import { codeField, formatCode } from '@rinkday/domain';
import { escape } from 'es-toolkit';
import { t } from './texts.js';

const LINK_WITH_CODE = /^(invite|league-invite|guardian)\/(\w+)\/?(\?|$)/;

const HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

const STYLE = `
  html { color-scheme: light dark; font: 17px/1.45 system-ui, sans-serif; text-align: center }
  main { max-width: 22em; margin: 14vh auto 0; padding: 0 12px }
  h1 { font-size: 2.6em; font-style: italic; font-weight: 800 }
  a { display: block; padding: 14px; border-radius: 12px; font-weight: 600; text-decoration: none;
      background: CanvasText; color: Canvas }
  code { font-size: 2em; font-weight: 700; user-select: all }`;

function codePartOf(path) {
  const [, kind, typed] = LINK_WITH_CODE.exec(path) ?? [];
  const { data: code } = codeField.safeParse(typed);
  return code ? `<p>${escape(t(`enterCode.${kind}`))}</p><code>${escape(formatCode(code))}</code>` : '';
}

/**
 * Mail and messengers make only web addresses tappable, so links lead here, and this page hands them to the app.
 * It reads nothing, so it tells nobody whether a code is real or whose it is.
 */
export function openApp(_context, request, response) {
  // A function has several addresses, and only some of them have its name in the path.
  const path = request.url.replace(/^(\/rinkday-open)?\/*/, '');
  const target = escape(`rinkday://${path}`);
  response.set(HEADERS).send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url=${target}">
<title>${t('open')}</title>
<style>${STYLE}</style>
<main>
<h1>${t('title')}</h1>
<a href="${target}">${t('open')}</a>
<p>${t('noApp')}</p>
${codePartOf(path)}
</main>
</html>`);
}
