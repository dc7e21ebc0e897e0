import {
  ACCESS_TOMBSTONE,
  accessOf,
  cardForPublic,
  cardForTeam,
  careerHolderOf,
  contactOf,
  hasAccount,
  isActive,
  profileOf,
} from '@rinkday/domain';
import { compact, groupBy, isEqual, keyBy, pick, sortBy, uniq, uniqBy } from 'es-toolkit';
import { createDraft } from './draft.js';

const TEAM_FIELDS_THAT_REACH_SPOTS = ['adult', 'archived', 'leagueIds'];

const idsOf = (documents) => documents.map(({ id }) => id);
const bothSides = (changes) => compact(changes.flatMap(({ before, after }) => [before, after]));
const forAll = async (items, read) => (await Promise.all(items.map(read))).flat();
const spotsOf = (draft, userId) => draft.find('memberships', 'userId', '==', userId);

/**
 * The one way to write `users`, `memberships`, `teams` and a league's `organizerIds`. Whatever follows from
 * them (access, profiles, contacts, rosters, whose a career is) is worked out again in the same commit, so a
 * removed member or a hidden name never lingers. `change(draft)` may run more than once.
 */
export function changePeople(context, change) {
  return context.db.runTransaction(async (transaction) => {
    const draft = createDraft(context.db, transaction);
    const result = await change(draft);
    const { spots, userIds } = await findAffected(draft);
    await Promise.all([
      ...Object.values(groupBy(spots, (spot) => spot.teamId)).map((cards) =>
        projectCards(context, draft, cards),
      ),
      ...userIds.map((userId) => projectPerson(context, draft, userId)),
    ]);
    draft.flush();
    return result;
  });
}

async function findAffected(draft) {
  const [users, memberships, teams, leagues] = await Promise.all(
    ['users', 'memberships', 'teams', 'leagues'].map(draft.changesTo),
  );
  const reachingTeams = teams.filter(
    ({ before, after }) =>
      before &&
      after &&
      !isEqual(pick(before, TEAM_FIELDS_THAT_REACH_SPOTS), pick(after, TEAM_FIELDS_THAT_REACH_SPOTS)),
  );
  const spots = uniqBy(
    [
      ...memberships.map(({ after }) => after),
      ...(await forAll(users, ({ id }) => spotsOf(draft, id))),
      ...(await forAll(reachingTeams, ({ id }) => draft.find('memberships', 'teamId', '==', id))),
    ],
    (spot) => spot.id,
  );
  const holderIds = [...spots, ...bothSides(memberships)].map((spot) => spot.userId);
  const changedIds = uniq(compact([...idsOf(users), ...holderIds]));
  const people = compact([
    ...bothSides(users),
    ...(await forAll(changedIds, (id) => draft.get('users', id))),
  ]);
  const userIds = uniq([
    ...changedIds,
    ...people.flatMap((user) => user.guardianIds),
    ...bothSides(leagues).flatMap((league) => league.organizerIds),
  ]);
  return { spots, userIds };
}

async function projectCards({ db, now }, draft, spots) {
  const team = await draft.get('teams', spots[0].teamId);
  const users = await Promise.all(spots.map((spot) => spot.userId && draft.get('users', spot.userId)));
  for (const [collection, cardOf] of Object.entries({ rosters: cardForTeam, publicRosters: cardForPublic })) {
    const cards = Object.fromEntries(
      spots.map((spot, index) => [spot.id, cardOf(spot, users[index], team, now)]),
    );
    draft.also((transaction) =>
      transaction.set(db.doc(`${collection}/${team.id}`), { spots: cards }, { merge: true }),
    );
  }
  spots.forEach((spot, index) => {
    const holder = careerHolderOf(spot, users[index], team, now);
    draft.also((transaction) => transaction.set(db.doc(`careers/${spot.id}`), holder, { merge: true }));
  });
}

async function projectPerson({ now }, draft, id) {
  const user = await draft.get('users', id);
  if (!user) {
    draft.delete('profiles', id);
    draft.delete('contacts', id);
    draft.set('access', { id, ...ACCESS_TOMBSTONE });
    return;
  }
  const dependents = await draft.find('users', 'guardianIds', 'array-contains', id);
  const dependentIds = idsOf(sortBy(dependents, ['birthDate', 'id']));
  const spots = await forAll([id, ...dependentIds], (userId) => spotsOf(draft, userId));
  // A child's teams count as the parent's, so that the coach can reach them.
  const teamIds = uniq(spots.filter(isActive).map((spot) => spot.teamId));
  draft.set('profiles', { id, ...profileOf(user, now) });
  draft.set('contacts', { id, ...contactOf(user, teamIds, now) });
  if (!hasAccount(user)) return;

  const [teams, leagues] = await Promise.all([
    forAll(teamIds, (teamId) => draft.get('teams', teamId)),
    draft.find('leagues', 'organizerIds', 'array-contains', id),
  ]);
  const access = accessOf({
    userId: id,
    provenEmail: user.provenEmail,
    spots,
    teams: keyBy(teams, (team) => team.id),
    dependentIds,
    organizerOf: idsOf(leagues),
  });
  draft.set('access', { id, ...access });
}
