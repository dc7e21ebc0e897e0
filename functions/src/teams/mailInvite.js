import { cardForPublic, formatCode, INVITE_DAYS, isStaffRole, numberedName } from '@rinkday/domain';
import { compact } from 'es-toolkit';
import { readDoc, recallDoc } from '../core/index.js';
import { queueMail } from '../notifications/index.js';
import { t } from './texts.js';

export async function mailInvite(context, invite, sendId) {
  if (invite.channel !== 'email') return;
  const [team, spot] = await Promise.all([
    recallDoc(context, `teams/${invite.teamId}`),
    invite.spotId && readDoc(context.db.doc(`memberships/${invite.spotId}`)),
  ]);
  const role = invite.role ?? spot?.roles[0] ?? 'player';
  const paragraphs = [
    t('invited', { team: team.name, role: t(`role.${role}`) }),
    // The address may be mistyped, so it is told only what anyone may see.
    spot && t('invitedToSpot', { player: numberedName(cardForPublic(spot, null, team)) }),
    t('inviteSteps', { link: invite.url, code: formatCode(invite.code), days: INVITE_DAYS }),
    !team.adult && !isStaffRole(role) && t('forParents'),
  ];
  await queueMail(context, ['invite', invite.id, sendId], {
    to: invite.target,
    subject: t('inviteSubject', { team: team.name }),
    text: compact(paragraphs).join('\n\n'),
  });
}
