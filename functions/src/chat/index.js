import { blockActions } from './blockActions.js';
import { deliverMessage } from './deliverMessage.js';
import { directActions } from './directActions.js';
import { moderationActions } from './moderationActions.js';
import { eraseChatOf, exportChatOf } from './personalData.js';
import { reviewThreadsOf } from './threads.js';

export { fileReport, judges, reportReasonField, reportRef } from './reports.js';

export const chat = {
  actions: { ...directActions, ...blockActions, ...moderationActions },
  triggers: {
    deliverMessage: {
      onCreated: 'threads/{threadId}/messages/{messageId}',
      run: (context, { params }) => deliverMessage(context, params),
    },
  },
  on: { guardiansChanged: reviewThreadsOf, personDeleted: eraseChatOf, personExported: exportChatOf },
};
