import { accounts } from './accounts/index.js';
import { chat } from './chat/index.js';
import { clips } from './clips/index.js';
import { events } from './events/index.js';
import { finances } from './finances/index.js';
import { games } from './games/index.js';
import { leagues } from './leagues/index.js';
import { links } from './links/index.js';
import { media } from './media/index.js';
import { notifications } from './notifications/index.js';
import { stats } from './stats/index.js';
import { teams } from './teams/index.js';
import { transfer } from './transfer/index.js';

/**
 * A feature has any of:
 * - `actions`: what its callable does, each `{ schema, caller, run(context, input) }`
 * - `triggers`: each `{ onCreated: 'path/{id}', run(context, { params, data }) }`
 * - `endpoints`: plain HTTP, each `(context, request, response)`
 * - `on`: listeners to `context.announce(name, payload)`, each `(context, payload)`
 */
export const features = {
  accounts,
  teams,
  events,
  games,
  stats,
  leagues,
  finances,
  chat,
  clips,
  transfer,
  media,
  notifications,
  links,
};
