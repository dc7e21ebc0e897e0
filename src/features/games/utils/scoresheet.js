import { formatSeconds, secondsInto, SIDES } from '@rinkday/domain';
import { escape } from 'es-toolkit/string';
import { formatDate, formatTime } from '@shared/libs/formatTime.js';
import { i18n } from '@shared/libs/i18n.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { colors } from '@shared/theme';
import { playerLabel, playerOf, shortPlayerLabel } from './players.js';
import { goalieTable, periodTable, skaterTable, teamTable } from './tables.js';
import { describeState, fullName, goalFacts, penaltyName, periodMark } from './wording.js';

const t = i18n.getFixedT(null, 'games');

const LARGEST_TYPE_PT = 9;
const LINES_AT_LARGEST_TYPE = 44;
const LINES_AROUND_THE_TABLES = 16;

// A row is a line, and a long name wraps onto one more.
const linesIn = (html) => html.match(/<tr>|<td>[^<]{28}/g).length;

const typeSizeFor = (lineCount) =>
  LARGEST_TYPE_PT * Math.min(1, LINES_AT_LARGEST_TYPE / (lineCount + LINES_AROUND_THE_TABLES));

const styleFor = (lineCount) => `
  @page { margin: 12mm; }
  html { background: ${colors.light.card}; color: ${colors.light.ink}; }
  body { font: ${typeSizeFor(lineCount).toFixed(1)}pt/1.25 sans-serif; margin: 0; }
  h1 { font-size: 1.9em; margin: 0; }
  h2 { font-size: 1.15em; margin: 1em 0 0.2em; }
  p { margin: 0.3em 0 0.8em; color: ${colors.light.muted}; }
  section { display: flex; gap: 2em; }
  section > div { flex: 1; min-width: 0; }
  table { width: 100%; border-collapse: collapse; margin-bottom: 0.5em; }
  th, td { padding: 0.15em 0.35em; text-align: left; border-bottom: 0.5pt solid ${colors.light.line}; }
  th { border-color: ${colors.light.ink}; }
  .figures tr > * + * { width: 1.8em; text-align: right; }
  footer { margin-top: 3.5em; padding-top: 0.3em; border-top: 0.5pt solid; }`;

// Every piece of text passes through here, so a name can never become markup.
const element = (tag, text) => `<${tag}>${escape(String(text))}</${tag}>`;

function table(heads, rows, kind = 'list') {
  const row = (tag, cells) => `<tr>${cells.map((cell) => element(tag, cell)).join('')}</tr>`;
  return `<table class="${kind}">${row('th', heads)}${rows.map((cells) => row('td', cells)).join('')}</table>`;
}

const figures = ({ title, columns, rows }) =>
  table(
    [title, ...columns],
    rows.map(({ label, cells }) => [label, ...cells]),
    'figures',
  );

const sideBySide = (parts) => `<section>${parts.map((part) => `<div>${part}</div>`).join('')}</section>`;

function teamHalf(summary, bench) {
  const { rules, goals, penalties } = summary;
  const own = (plays) => plays.filter(({ side }) => side === bench.side);
  const when = (play) => [periodMark(rules, play.period), formatSeconds(secondsInto(rules, play))];
  const who = (playerId, label = shortPlayerLabel) => (playerId ? label(playerOf(bench, playerId)) : '–');
  const heads = (...names) => ['period', 'time', ...names].map((name) => t(`scoresheet.${name}`));
  const attempts = own(summary.shootout?.attempts ?? []);

  return [
    element('h2', `${t(`side.${bench.side}`)}: ${bench.team.name}`),
    figures(skaterTable(summary, bench)),
    figures(goalieTable(summary, bench)),
    element('h2', t('scoresheet.goals')),
    table(
      heads('scorer', 'assists', 'type'),
      own(goals).map((goal) => [
        ...when(goal),
        who(goal.playerId),
        goal.assistIds.map((id) => who(id)).join(', '),
        goalFacts(goal).join(', '),
      ]),
    ),
    element('h2', t('scoresheet.penalties')),
    table(
      heads('player', 'minutes', 'offence'),
      own(penalties).map((penalty) => [
        ...when(penalty),
        who(penalty.playerId),
        penalty.minutes,
        penaltyName(penalty),
      ]),
    ),
    attempts.length === 0
      ? ''
      : table(
          [t('period.shootout'), ''],
          attempts.map(({ playerId, scored }) => [
            who(playerId, playerLabel),
            t(scored ? 'kind.goal' : 'shootout.miss'),
          ]),
        ),
  ].join('');
}

/** A match as `{ name, html }` for `sharing.sharePdf`. A long game gets smaller type, to stay on one page. */
export function scoresheetOf(match) {
  const { game, summary, benches } = match;
  const { start, timeZone } = game;
  const names = { home: benches.home.team.name, away: benches.away.team.name };
  const halves = SIDES.map((side) => teamHalf(summary, benches[side]));
  const lineCount = Math.max(...halves.map(linesIn));
  const body = [
    element('h1', `${names.home} ${summary.score.home} – ${summary.score.away} ${names.away}`),
    element(
      'p',
      joinFacts(
        describeState(summary),
        formatDate(start, timeZone),
        !game.timeTbd && formatTime(start, timeZone),
        game.rink,
      ),
    ),
    sideBySide([periodTable(match, fullName), teamTable(match, fullName)].map(figures)),
    sideBySide(halves),
    sideBySide(['scorekeeper', 'referee'].map((role) => element('footer', t(`scoresheet.${role}`)))),
  ];
  return {
    name: `${t('scoresheet.name', { ...names, date: formatDate(start, timeZone) })}.pdf`,
    html: `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${styleFor(lineCount)}</style></head><body>${body.join('')}</body></html>`,
  };
}
