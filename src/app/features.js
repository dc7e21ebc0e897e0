import { authFeature } from '@features/auth';
import { chatFeature } from '@features/chat';
import { clipsFeature } from '@features/clips';
import { eventsFeature } from '@features/events';
import { familyFeature } from '@features/family';
import { financesFeature } from '@features/finances';
import { gamesFeature } from '@features/games';
import { leaguesFeature } from '@features/leagues';
import { notificationsFeature } from '@features/notifications';
import { peopleFeature } from '@features/people';
import { settingsFeature } from '@features/settings';
import { statsFeature } from '@features/stats';
import { teamsFeature } from '@features/teams';
import { transferFeature } from '@features/transfer';
import { i18n } from '@shared/libs/i18n.js';
import appStrings from './locales/en.json';

/**
 * Each has a `name`, its `strings`, its `routes` (`{ name, path, component, stages }`), and perhaps
 * a `Background` component that runs for as long as someone is signed in.
 */
export const features = [
  authFeature,
  notificationsFeature,
  familyFeature,
  teamsFeature,
  chatFeature,
  peopleFeature,
  clipsFeature,
  eventsFeature,
  gamesFeature,
  statsFeature,
  leaguesFeature,
  financesFeature,
  transferFeature,
  settingsFeature,
];

for (const { name, strings } of [...features, { name: 'app', strings: appStrings }])
  i18n.addResourceBundle('en', name, strings);
