import { createTexts } from '../core/index.js';

export const t = createTexts({
  role: {
    player: 'a player',
    admin: 'an admin',
    coach: 'a coach',
    captain: 'a captain',
    treasurer: 'the treasurer',
    goalie: 'a goalie',
    external: 'an external player',
  },
  inviteSubject: 'Join {{team}} on Rinkday',
  invited: 'You are invited to join {{team}} as {{role}}.',
  invitedToSpot: 'This invite is for {{player}}',
  inviteSteps:
    'Open this link on your phone:\n{{link}}\n\n' +
    'Or open Rinkday, go to Teams, choose "Join with a code" and enter {{code}}.\n\n' +
    'The invite works once, for {{days}} days.',
  forParents:
    'Is it your child who plays? Sign up as yourself, and add them when Rinkday asks who is joining.',
  joined: 'A new member joined {{team}}',
  joinRequested: 'Someone is waiting for approval to join {{team}}',
  joinApproved: 'Your request to join {{team}} was approved',
  joinDeclined: 'Your request to join {{team}} was declined',
  rolesChanged: 'Your roles on {{team}} have changed',
  removed: 'You are no longer on the roster of {{team}}',
});
