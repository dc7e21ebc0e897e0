import { calendarFeed, closeFeed, feedActions } from './calendarFeed.js';
import { copyOpponentName, copyResult } from './gameFacts.js';
import { gameRequestActions } from './gameRequestActions.js';
import { lineupActions } from './lineupActions.js';
import { erasePerson, exportPerson, followSpot } from './peopleInEvents.js';
import { reminderActions, sendDueReminders } from './reminders.js';
import { scheduleActions } from './scheduleActions.js';
import { signUpActions } from './signUpActions.js';

export { changeEvents, settleEvents, stageEvents } from './changeEvents.js';

export const events = {
  actions: {
    ...scheduleActions,
    ...gameRequestActions,
    ...signUpActions,
    ...reminderActions,
    ...lineupActions,
    ...feedActions,
  },
  endpoints: { calendarFeed },
  on: {
    upkeep: sendDueReminders,
    spotChanged: followSpot,
    accountClaimed: (context, { user }) => closeFeed(context, user.id),
    teamChanged: copyOpponentName,
    gameResultChanged: copyResult,
    personDeleted: erasePerson,
    personExported: exportPerson,
  },
};
