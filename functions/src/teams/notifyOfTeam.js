import { notify } from '../notifications/index.js';
import { t } from './texts.js';

/** `kind` also names the text. */
export const notifyOfTeam = (context, team, { kind, userIds, link = `/teams/${team.id}` }) =>
  notify(context, {
    key: [kind, team.id],
    renew: true,
    userIds,
    topic: 'team',
    kind,
    refId: team.id,
    text: t(kind, { team: team.name }),
    link,
  });
