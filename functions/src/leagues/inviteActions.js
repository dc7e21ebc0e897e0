import {
  acceptLeagueInviteSchema,
  INVITE_DAYS,
  inviteCodeSchema,
  inviteHasExpired,
  leagueInviteSchema,
  newSpot,
  Refusal,
  shiftInstant,
} from '@rinkday/domain';
import { pick } from 'es-toolkit';
import {
  deleteAll,
  hashedId,
  limitRate,
  randomCode,
  readDoc,
  readQuery,
  requirePermission,
  requireThat,
  reviseDoc,
  writeAll,
} from '../core/index.js';
import { changePeople } from '../people/index.js';
import { requireOrganizer } from './guards.js';
import { notifyOfLeague } from './notifyOfLeague.js';
import { reviseSeasonsOf } from './seasonListeners.js';
import { admitTeam } from './teamActions.js';

const CODE_TRIES = { limit: 30, minutes: 10 };
const DAYS_KEPT_EXPIRED = 30;

const refuseCode = (why) => new Refusal(`leagues:refusal.invite.${why}`, { field: 'code' });

async function findInvite(context, code) {
  await limitRate(context, ['leagueCode', context.uid], CODE_TRIES);
  const [invite] = await readQuery(context.db.collection('leagueInvites').where('code', '==', code).limit(1));
  if (!invite) throw refuseCode('unknown');
  return invite;
}

function requireUsable({ now }, invite, league) {
  if (invite.usedBy) throw refuseCode('used');
  if (inviteHasExpired(invite, now)) throw refuseCode('expired');
  const isGone = invite.purpose === 'claim' && league.teams[invite.teamId]?.status !== 'unclaimed';
  if (invite.withdrawn || isGone || !league.organizerIds.includes(invite.createdBy))
    throw refuseCode('withdrawn');
}

/** What accepting does, by the invite's purpose. Each resolves to the team that it concerns, if any. */
const ACCEPT = {
  async team(context, draft, league, { chosenTeamId }) {
    if (!chosenTeamId) throw new Refusal('problem.required', { field: 'teamId' });
    requirePermission(context, chosenTeamId, 'manageTeam');
    const team = await draft.get('teams', chosenTeamId);
    admitTeam(draft, league, team);
    return team;
  },

  async claim({ uid }, draft, league, { teamId }) {
    const [team, { position }] = await Promise.all([draft.get('teams', teamId), draft.get('users', uid)]);
    admitTeam(draft, league, { ...team, createdBy: uid });
    draft.set(
      'memberships',
      newSpot({ id: hashedId(teamId, uid), teamId, userId: uid, roles: ['admin'], position }),
    );
    return team;
  },

  organizer({ uid }, draft, league) {
    if (league.organizerIds.includes(uid)) throw new Refusal('leagues:refusal.alreadyOrganizer');
    draft.set('leagues', { ...league, organizerIds: [...league.organizerIds, uid] });
  },
};

/** An expired invite is kept for a while, so that its link can still say why it does not work. */
export const dropOldInvites = ({ db, now }) =>
  deleteAll(
    db.collection('leagueInvites').where('expiresAt', '<=', shiftInstant(now, { days: -DAYS_KEPT_EXPIRED })),
  );

export const inviteActions = {
  invite: {
    schema: leagueInviteSchema,
    async run(context, { inviteId, ...fields }) {
      const { db, now, uid, linkTo } = context;
      requireOrganizer(context, fields.leagueId);
      const { after: invite } = await reviseDoc(db.doc(`leagueInvites/${inviteId}`), async (existing) => {
        if (existing) return requireThat(existing.leagueId === fields.leagueId);
        const { teams } = await readDoc(db.doc(`leagues/${fields.leagueId}`));
        requireThat(fields.purpose !== 'claim' || teams[fields.teamId]?.status === 'unclaimed');
        const expiresAt = shiftInstant(now, { days: INVITE_DAYS });
        return { ...fields, code: randomCode(), createdBy: uid, usedBy: null, expiresAt };
      });
      return { code: invite.code, url: linkTo(`/league-invite/${invite.code}`) };
    },
  },

  /** For a link that has reached the wrong hands. */
  withdrawInvites: {
    schema: leagueInviteSchema.pick({ leagueId: true }),
    async run(context, { leagueId }) {
      requireOrganizer(context, leagueId);
      const invites = context.db.collection('leagueInvites');
      const sent = await readQuery(invites.where('leagueId', '==', leagueId).select());
      await writeAll(context.db, sent, (batch, { id }) => batch.update(invites.doc(id), { withdrawn: true }));
    },
  },

  previewInvite: {
    schema: inviteCodeSchema,
    async run(context, { code }) {
      const invite = await findInvite(context, code);
      const league = await readDoc(context.db.doc(`leagues/${invite.leagueId}`));
      const isAccepted = invite.usedBy === context.uid && context.access.leagueIds.includes(league.id);
      if (!isAccepted) requireUsable(context, invite, league);
      const team = invite.purpose === 'claim' ? league.teams[invite.teamId] : null;
      return { league: pick(league, ['id', 'name']), purpose: invite.purpose, team, isAccepted };
    },
  },

  acceptInvite: {
    schema: acceptLeagueInviteSchema,
    async run(context, { code, teamId: chosenTeamId }) {
      const { id, leagueId } = await findInvite(context, code);
      const { league, team } = await changePeople(context, async (draft) => {
        const [invite, stored] = await Promise.all([
          draft.get('leagueInvites', id),
          draft.get('leagues', leagueId),
        ]);
        if (invite.usedBy === context.uid && invite.chosenTeamId === chosenTeamId) return {};
        requireUsable(context, invite, stored);
        const used = { ...invite, usedBy: context.uid, chosenTeamId };
        draft.set('leagueInvites', used);
        return { league: stored, team: await ACCEPT[invite.purpose](context, draft, stored, used) };
      });
      if (team) await reviseSeasonsOf(context, { leagueId, teamId: team.id });
      if (league) {
        await notifyOfLeague(context, league, {
          kind: team ? 'teamJoinedLeague' : 'organizerJoined',
          key: [id],
          words: { team: team?.name },
          userIds: league.organizerIds,
          link: `/leagues/${leagueId}/teams`,
        });
      }
      return { leagueId };
    },
  },
};
