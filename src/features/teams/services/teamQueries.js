import { byJersey, isActive, isMember } from '@rinkday/domain';
import { useQuery } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit/array';
import { useLiveQueries, useLiveQuery } from '@shared/data';
import { i18n } from '@shared/libs/i18n.js';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { joinRequests, pendingInvites, rosterDoc, teamDoc } from './teamApi.js';
import { teamKeys } from './teamKeys.js';

const teamQuery = (teamId) => ({
  queryKey: teamKeys.team(teamId),
  source: (db) => teamDoc(db, teamId),
  enabled: Boolean(teamId),
});

export const useTeam = (teamId) => useLiveQuery(teamQuery(teamId));

export const useTeams = (teamIds) => useLiveQueries(teamIds.map(teamQuery));

/** The teams of the user and of their dependents. */
export const useMyTeams = () => useTeams(Object.keys(useSession().access.teams).sort());

function toRoster(document) {
  if (!document) return null;
  const spots = Object.entries(document.spots)
    .map(([id, card]) => ({ ...card, id, teamId: document.id, name: card.name ?? i18n.t('person.former') }))
    .sort(byJersey);
  return { teamId: document.id, active: spots.filter(isActive), byId: keyBy(spots, (spot) => spot.id) };
}

function rosterQuery(access, teamId) {
  const asMember = isMember(access, teamId);
  return {
    queryKey: teamKeys.roster(teamId, asMember),
    source: (db) => rosterDoc(db, teamId, asMember),
    select: toRoster,
    enabled: Boolean(teamId),
  };
}

/** `{ active, byId }`, with each name as this user may see it. `byId` has former spots too. One read. */
export const useRoster = (teamId) => useLiveQuery(rosterQuery(useSession().access, teamId));

export function useRosters(teamIds) {
  const { access } = useSession();
  return useLiveQueries(teamIds.map((teamId) => rosterQuery(access, teamId)));
}

const usePendingInvites = (teamId, select) =>
  useLiveQuery({ queryKey: teamKeys.invites(teamId), source: (db) => pendingInvites(db, teamId), select });

const isLink = (invite) => invite.channel === 'link';
const personalInvites = (invites) =>
  invites.filter((invite) => !isLink(invite)).sort((a, b) => b.createdAt.localeCompare(a.createdAt));
const teamLink = (invites) => invites.find(isLink) ?? null;

export const useInvites = (teamId) => usePendingInvites(teamId, personalInvites);

export const useTeamLink = (teamId) => usePendingInvites(teamId, teamLink);

/** By 'teamId' for its admins, or by 'askedBy' for whoever asked. */
export const useJoinRequests = (field, value) =>
  useLiveQuery({
    queryKey: teamKeys.joinRequests(field, value),
    source: (db) => joinRequests(db, field, value),
  });

export function useInvitePreview(code) {
  const { callServer } = useServices();
  return useQuery({
    queryKey: teamKeys.invitePreview(code),
    queryFn: () => callServer('teams.previewInvite', { code }),
    gcTime: 0,
  });
}
