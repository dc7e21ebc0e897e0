import { collection, doc, query, where } from 'firebase/firestore';

export const teamDoc = (db, teamId) => doc(db, 'teams', teamId);

export const rosterDoc = (db, teamId, asMember) => doc(db, asMember ? 'rosters' : 'publicRosters', teamId);

export const pendingInvites = (db, teamId) =>
  query(collection(db, 'invites'), where('teamId', '==', teamId), where('state', '==', 'pending'));

export const joinRequests = (db, field, value) =>
  query(collection(db, 'joinRequests'), where(field, '==', value));
