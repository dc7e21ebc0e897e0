import { createTexts } from '../core/index.js';

export const t = createTexts({
  type: { practice: 'Practice', game: 'Game', friendly: 'Friendly', tournament: 'Tournament', camp: 'Camp' },
  name: { home: 'vs {{opponent}}', away: 'at {{opponent}}' },
  inSentence: {
    titled: '“{{title}}”',
    against: 'the game against {{opponent}}',
    against_new: 'a game against {{opponent}}',
    practice: 'practice',
    game: 'the game',
    game_new: 'a game',
    friendly: 'the friendly',
    friendly_new: 'a friendly',
    tournament: 'the tournament',
    tournament_new: 'a tournament',
    camp: 'the camp',
    camp_new: 'a camp',
  },
  dayAndTime: '{{day}} at {{time}}',
  dayOnly: '{{day}} (time to be decided)',
  where: ', {{rink}}',

  eventCreated_one: 'New for {{team}}: {{newEvent}} on {{when}}',
  eventCreated_other: 'New for {{team}}: {{count}} events, the first on {{when}}',
  eventMoved_one: '{{team}}: {{event}} has moved from {{formerDay}} to {{when}}{{where}}',
  eventMoved_sameDay_one: '{{team}}: {{event}} on {{day}} is now {{time}}–{{endTime}}{{where}}',
  eventMoved_otherwise_one: '{{team}}: {{event}} has changed. It is on {{when}}{{where}}',
  eventMoved_other: '{{team}}: {{count}} events have changed. The first is now on {{when}}{{where}}',
  eventCancelled_one: '{{team}}: {{event}} on {{when}} is cancelled',
  eventCancelled_other: '{{team}}: {{count}} events are cancelled, the first on {{when}}',
  eventRestored_one: '{{team}}: {{event}} on {{when}} is back on',
  eventRestored_other: '{{team}}: {{count}} events are back on, the first on {{when}}',

  admitted: '{{team}}: a place opened up. You are in for {{event}} on {{when}}',
  calledUp: '{{team}} needs a spare for {{event}} on {{when}}. In or out?',
  calledOff: '{{team}} no longer needs you for {{event}} on {{when}}',
  answerWanted: '{{team}}: in or out for {{event}} on {{when}}?',
  lineupPublished: '{{team}}: the lineup is out for {{event}} on {{when}}',
  lineupDrafted: '{{team}}: a captain drafted the lineup for {{event}} on {{when}}',
  lineupDropout: '{{team}}: a player in the lineup dropped out of {{event}} on {{when}}',

  gameRequested: '{{opponent}} would like to play {{team}} on {{when}}',
  gameAccepted: '{{opponent}} accepted the game with {{team}} on {{when}}',
  gameDeclined: '{{opponent}} declined the game with {{team}} on {{when}}',

  entry: {
    game: '{{team}} {{event}}',
    other: '{{team}}: {{event}}',
    tbd: '{{title}} (time to be decided)',
    cancelled: 'Cancelled – {{title}}',
  },
});
