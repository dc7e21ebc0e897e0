import { createTexts } from '../core/index.js';

export const t = createTexts({
  title: 'Rinkday',
  open: 'Open in Rinkday',
  noApp: 'If nothing opens, install Rinkday on your phone and tap the link there.',
  enterCode: {
    invite: 'Or go to Teams in the app, choose "Join with a code" and enter:',
    'league-invite': 'Or go to Leagues in the app, choose "Use a league code" and enter:',
    guardian: 'Or go to Family in the app, choose "Enter a guardian code" and enter:',
  },
});
