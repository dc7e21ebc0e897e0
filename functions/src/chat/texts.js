import { createTexts } from '../core/index.js';

export const t = createTexts({
  teamMessage: 'New messages in the chat of {{team}}',
  directMessage: 'You have a new direct message',
  messageReported: 'A message in the chat of {{team}} was reported',
  clipReported: 'A clip of {{team}} was reported',
  directReported: 'A direct message was reported to the moderators',
  reportUpheld: 'A moderator removed the message that you reported',
  reportDismissed:
    'A moderator read the message that you reported, and took no action. You can block its author',
});
