import { notify } from '../notifications/index.js';
import { t } from './texts.js';

/** News for a child's guardians, told once for each `kind`, which also names the text. */
export const notifyOfChild = (context, child, { kind, ...overrides }) =>
  notify(context, {
    key: [kind, child.id],
    userIds: [child.id],
    topic: 'team',
    kind,
    refId: child.id,
    text: t(kind),
    link: `/family/${child.id}`,
    ...overrides,
  });
