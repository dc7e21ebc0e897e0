import { createTexts } from '../core/index.js';

export const t = createTexts({
  teamMessage: 'New messages in the chat of {{team}}',
  directMessage: 'You have a new direct message',
  messageReported: 'A message in the chat of {{team}} was reported',
  clipReported: 'A clip of {{team}} was reported',
});
