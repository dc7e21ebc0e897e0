import { randomUUID } from 'node:crypto';
import { addChild, shareChild } from '../../dev/builders/family.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { castTeam, USERS, whoSucceeds } from '../support/cast.js';
import { codeFor, signInByCode } from './support/codes.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const accessOf = (person) => server.read(`access/${person.id}`);
const kindsToldTo = async (person) => (await server.notificationsOf(person)).map(({ kind }) => kind);

async function handOver(guardian, child, address = `${randomUUID()}@example.test`) {
  const input = { childId: child.id, address, code: await codeFor(server, 'handOver', address) };
  await guardian.call('accounts.handOver', input);
  return input;
}

let cast;
beforeAll(async () => {
  cast = await castTeam(server);
});

async function family(birthDate = '2017-05-09') {
  const parent = await server.signUp();
  return {
    parent,
    child: await joinTeam(cast.team, await addChild(parent, { birthDate }), { guardian: parent }),
  };
}

test.each([
  ['updateProfile', ({ child }) => ({ ...child, userId: child.id })],
  ['updatePrivacy', ({ child }) => ({ userId: child.id, hideName: false })],
  ['inviteGuardian', ({ child }) => ({ childId: child.id })],
  ['revokeGuardianInvite', ({ child }) => ({ childId: child.id })],
])('only the guardian may %s', async (action, inputFor) => {
  expect(await whoSucceeds(cast, (person) => person.call(`accounts.${action}`, inputFor(cast)))).toEqual([
    'guardian',
  ]);
});

test('nobody outside the family may hand over, delete or orphan a child', async () => {
  const { parent, child } = await family('2011-01-01');
  const input = { childId: child.id, guardianId: parent.id };
  expect(await whoSucceeds(cast, (person) => handOver(person, child))).toEqual([]);
  expect(await whoSucceeds(cast, (person) => person.call('accounts.deleteChild', input))).toEqual([]);
  await shareChild(parent, child, await server.signUp());
  expect(await whoSucceeds(cast, (person) => person.call('accounts.removeGuardian', input))).toEqual([]);
});

describe('adding a child', () => {
  test('is for any adult, and a repeat adds no second one', async () => {
    expect(await whoSucceeds(cast, (person) => addChild(person))).toEqual(USERS);
    const parent = await server.signUp();
    const { id } = await addChild(parent);
    await addChild(parent, { userId: id });
    expect((await accessOf(parent)).dependentIds).toEqual([id]);
    expect((await server.read(`profiles/${id}`)).name).toBe('Z. T.');
  });

  test('keeps the children eldest first, whichever was changed last', async () => {
    const parent = await server.signUp();
    const younger = await addChild(parent, { birthDate: '2019-02-03' });
    const elder = await addChild(parent, { birthDate: '2016-05-09' });
    expect((await accessOf(parent)).dependentIds).toEqual([elder.id, younger.id]);
  });

  test('is refused for a grown child, and by a minor', async () => {
    expect(await outcomeOf(addChild(cast.player, { birthDate: '2009-10-01' }))).toBe(
      'family:refusal.notAChild',
    );
    const teen = await server.signUp({ birthDate: '2010-01-01' });
    expect(await outcomeOf(addChild(teen))).toBe('family:refusal.adultsOnly');
  });

  test('cannot take the id of a user, a child, a deleted account or one that is signing up', async () => {
    const { uid } = await server.auth.createUser({});
    for (const userId of [cast.player.id, cast.child.id, cast.deleted.id, uid])
      expect(await outcomeOf(addChild(cast.stranger, { userId }))).toBe('refusal.notAllowed');
  });
});

describe('a second guardian', () => {
  const accept = (person, { code }) => outcomeOf(person.call('accounts.acceptGuardianInvite', { code }));

  test('gets the child’s team, and loses it when the first parent removes them', async () => {
    const { parent, child } = await family();
    const second = await server.signUp();
    const invite = await parent.call('accounts.inviteGuardian', { childId: child.id });
    expect([await accept(second, invite), await accept(second, invite)]).toEqual(['accepted', 'accepted']);
    expect(await accessOf(second)).toMatchObject({ dependentIds: [child.id], spotIds: [child.spotId] });
    expect(await kindsToldTo(parent)).toEqual(['guardianAdded']);

    const remove = (by, { id }) =>
      outcomeOf(by.call('accounts.removeGuardian', { childId: child.id, guardianId: id }));
    expect(await remove(second, parent)).toBe('refusal.notAllowed');
    expect(await outcomeOf(second.call('accounts.deleteChild', { childId: child.id }))).toBe(
      'refusal.notAllowed',
    );
    for (const person of [second, second, cast.stranger])
      expect(await remove(parent, person)).toBe('accepted');
    expect(await kindsToldTo(second)).toEqual(['guardianRemoved']);
    expect(await kindsToldTo(cast.stranger)).not.toContain('guardianRemoved');
    expect(await accessOf(second)).toMatchObject({ dependentIds: [], memberTeamIds: [] });
    expect(await accept(second, invite)).toBe('family:refusal.wrongInvite');
    expect(await remove(parent, parent)).toBe('refusal.notAllowed');
  });

  test('needs an invite that is not revoked, expired or taken', async () => {
    const { parent, child } = await family();
    const invite = () => parent.call('accounts.inviteGuardian', { childId: child.id });
    const revoked = await invite();
    await parent.call('accounts.revokeGuardianInvite', { childId: child.id });
    const expired = await invite();
    server.clock.advance({ days: 3 });
    for (const stale of [revoked, expired])
      expect(await accept(cast.stranger, stale)).toBe('family:refusal.wrongInvite');

    const fresh = await invite();
    expect(await accept(await server.signUp(), fresh)).toBe('accepted');
    expect(await accept(cast.stranger, fresh)).toBe('family:refusal.wrongInvite');
    expect(await outcomeOf(invite())).toBe('family:refusal.enoughGuardians');
  });
});

describe('growing up', () => {
  test('at 16 the profile can be handed over, and at 18 the guardians and the initials go', async () => {
    const { parent, child } = await family('2011-10-02');
    expect(await outcomeOf(handOver(parent, child))).toBe('family:refusal.tooYoung');

    server.clock.advance({ days: 1 });
    await server.runUpkeep();
    expect(await kindsToldTo(parent)).toEqual(['readyForHandOver']);
    expect(await outcomeOf(handOver(parent, child, parent.email))).toBe('family:refusal.addressTaken');
    const input = await handOver(parent, child);
    await parent.call('accounts.handOver', input);

    expect(await signInByCode(server, input.address)).toBe(child.id);
    expect((await accessOf(child)).spotIds).toEqual([child.spotId]);
    expect((await accessOf(parent)).spotIds).toEqual([child.spotId]);
    expect(await outcomeOf(parent.call('accounts.updatePrivacy', { userId: child.id, hideName: true }))).toBe(
      'refusal.notAllowed',
    );
    expect((await server.read(`profiles/${child.id}`)).name).toBe('Z. T.');

    server.clock.advance({ years: 2 });
    await server.runUpkeep();
    expect(await accessOf(parent)).toMatchObject({ dependentIds: [], spotIds: [] });
    expect(await kindsToldTo(parent)).toContain('guardianshipEnded');
    expect((await server.read(`publicRosters/${cast.team.id}`)).spots[child.spotId].name).toBe('Zoé Tran');
  });

  test('an adult with no account keeps the guardian until the hand-over, even over an unfinished sign-up', async () => {
    const { parent, child } = await family('2009-10-02');
    server.clock.advance({ days: 1 });
    await server.runUpkeep();
    expect((await accessOf(parent)).dependentIds).toEqual([child.id]);

    const { email } = await server.auth.createUser({ email: `${randomUUID()}@example.test` });
    const second = await server.signUp();
    await shareChild(parent, child, second);
    await handOver(parent, child, email);
    expect(await kindsToldTo(second)).toEqual(['handedOver']);
    expect(await kindsToldTo(child)).toEqual([]);
    expect(await signInByCode(server, email)).toBe(child.id);
    expect((await accessOf(parent)).dependentIds).toEqual([]);
  });
});

test('a retry corrects a new child’s birth date, until the child joins a team', async () => {
  const guardian = await server.signUp();
  const added = await addChild(guardian, { birthDate: '2015-05-09' });
  await addChild(guardian, { userId: added.id, birthDate: '2017-05-09' });
  await joinTeam(await foundTeam(guardian), added, { guardian });
  await addChild(guardian, { userId: added.id, birthDate: '2010-05-09' });
  expect(await server.read(`users/${added.id}`)).toMatchObject({ birthDate: '2017-05-09', age: 10 });
});
