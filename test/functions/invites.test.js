import { randomUUID } from 'node:crypto';
import { addSpot, foundTeam, inviteTo, joinTeam } from '../../dev/builders/teams.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const redeem = (person, code) => person.call('teams.redeemInvite', { code, forUserId: person.id });
const rolesOf = async (person) => (await server.read(`access/${person.id}`)).teams[team.id]?.roles;

let team;
let invitee;
beforeEach(async () => {
  team = await foundTeam(await server.signUp(), { name: '<b>Owls</b> & Co' });
  invitee = await server.signUp({ displayName: 'Kai Meer' });
});

test('an e-mail invite is mailed once, as text, and gives its role', async () => {
  const fields = { inviteId: randomUUID(), channel: 'email', target: ' Coach@Example.test ', role: 'coach' };
  const [{ code }, repeat] = await Promise.all([inviteTo(team, fields), inviteTo(team, fields)]);
  expect(repeat.code).toBe(code);
  expect(await server.mailTo('coach@example.test')).toEqual([
    {
      to: 'coach@example.test',
      subject: 'Join <b>Owls</b> & Co on Rinkday',
      text: expect.stringContaining(`https://rinkday.test/invite/${code}`),
    },
  ]);

  const joined = await redeem(invitee, code);
  expect(await redeem(invitee, code)).toEqual(joined);
  expect(await rolesOf(invitee)).toEqual(['coach']);
  expect(await server.notificationsOf(team.admin)).toMatchObject([{ kind: 'joined' }]);
});

test.each([
  ['lower case and spaces', (code) => ` ${code.slice(0, 4).toLowerCase()} ${code.slice(4)} `],
  ['a dash', (code) => `${code.slice(0, 4)}-${code.slice(4)}`],
  ['the whole link', (code) => `https://rinkday.test/invite/${code}/?from=mail`],
])('a code works with %s', async (_title, retype) => {
  const { code } = await inviteTo(team);
  expect(await outcomeOf(redeem(invitee, retype(code)))).toBe('accepted');
});

test('a mistyped, used, revoked or expired code says which', async () => {
  const [used, revoked, expired] = await Promise.all([inviteTo(team), inviteTo(team), inviteTo(team)]);
  await redeem(await server.signUp(), used.code);
  await team.admin.call('teams.revokeInvite', { inviteId: revoked.id });
  server.clock.advance({ days: 14 });

  expect(await outcomeOf(redeem(invitee, 'ABC'))).toBe('problem.code');
  expect(await outcomeOf(redeem(invitee, 'ABCD1234'))).toBe('teams:refusal.invite.unknown');
  expect(await outcomeOf(redeem(invitee, used.code))).toBe('teams:refusal.invite.used');
  expect(await outcomeOf(redeem(invitee, revoked.code))).toBe('teams:refusal.invite.revoked');
  expect(await outcomeOf(redeem(invitee, expired.code))).toBe('teams:refusal.invite.expired');
  expect(await rolesOf(invitee)).toBeUndefined();
});

test('resending mails again and renews an expired invite', async () => {
  const invite = await inviteTo(team, { channel: 'email', target: invitee.email });
  server.clock.advance({ days: 20 });
  await team.admin.call('teams.resendInvite', { inviteId: invite.id, sendId: 'second' });
  expect(await server.mailTo(invitee.email)).toHaveLength(2);
  expect(await outcomeOf(redeem(invitee, invite.code))).toBe('accepted');
});

test('an invite is erased with its address a month after it expires, and the team link stays', async () => {
  const link = await team.admin.call('teams.openTeamLink', { teamId: team.id });
  const invite = await inviteTo(team, { channel: 'email', target: 'never@example.test' });
  await joinTeam(team, await server.signUp());
  server.clock.advance({ days: 43 });
  await server.runUpkeep();
  expect(await outcomeOf(redeem(invitee, invite.code))).toBe('teams:refusal.invite.expired');

  server.clock.advance({ days: 1 });
  await server.runUpkeep();
  expect(await server.readAll('invites', 'teamId', team.id)).toEqual([link]);
});

test('a youth team’s invite tells parents what to do, and names their child by initials', async () => {
  const youth = await foundTeam(team.admin, { adult: false });
  async function textFor(fields) {
    const { spotId } = await addSpot(youth, fields);
    const { target } = await inviteTo(youth, { channel: 'email', target: `${spotId}@example.test`, spotId });
    return (await server.mailTo(target))[0].text;
  }
  expect(await textFor({ typedName: 'Zoé Tran', jersey: 4 })).toMatch(/for #4 Z\. T\.\n.*your child/s);
  expect(await textFor({ typedName: 'Marek Novak', roles: ['coach'] })).toMatch(/as a coach(?!.*child)/s);
});

test('of two people who use one code at once, one joins', async () => {
  const { code } = await inviteTo(team);
  const outcomes = await Promise.all(
    [invitee, await server.signUp()].map((person) => outcomeOf(redeem(person, code))),
  );
  expect(outcomes.sort()).toEqual(['accepted', 'teams:refusal.invite.used']);
});

test('a member cannot gain a role or a second spot through an invite, nor use one for a stranger', async () => {
  await joinTeam(team, invitee);
  const { code } = await inviteTo(team, { role: 'admin' });
  expect(await outcomeOf(redeem(invitee, code))).toBe('teams:refusal.alreadyMember');
  const forUserId = (await server.signUp()).id;
  expect(await outcomeOf(invitee.call('teams.redeemInvite', { code, forUserId }))).toBe('refusal.notAllowed');
});

test('guessing codes is stopped', async () => {
  for (let guess = 0; guess < 30; guess += 1) await outcomeOf(redeem(invitee, 'ABCD1234'));
  expect(await outcomeOf(redeem(invitee, (await inviteTo(team)).code))).toBe('refusal.tooOften');
});

test('an invite claims a spot and erases what the admin typed; unlinking frees it again', async () => {
  const { spotId } = await addSpot(team, { typedName: 'Tall Kai', jersey: 17, roles: ['captain'] });
  await joinTeam(team, invitee, { spotId });
  expect(await server.read(`memberships/${spotId}`)).toMatchObject({
    userId: invitee.id,
    typedName: null,
    jersey: 17,
  });
  expect(await rolesOf(invitee)).toEqual(['captain']);

  await team.admin.call('teams.unlinkSpot', { teamId: team.id, spotId, typedName: 'Other Kai' });
  expect(await rolesOf(invitee)).toBeUndefined();
  expect((await server.read(`rosters/${team.id}`)).spots[spotId]).toMatchObject({
    name: 'Other Kai',
    userId: null,
  });
  expect(await server.notificationsOf(invitee)).toMatchObject([{ kind: 'removed' }]);
});

test('the team link is reusable, and its joiners wait for an admin', async () => {
  const declined = await server.signUp();
  const { code } = await team.admin.call('teams.openTeamLink', { teamId: team.id });
  await redeem(declined, code);
  expect((await redeem(invitee, code)).outcome).toBe('joinRequested');
  expect(await rolesOf(invitee)).toBeUndefined();

  await team.admin.call('teams.answerJoinRequest', { teamId: team.id, userId: invitee.id, approve: true });
  await team.admin.call('teams.answerJoinRequest', { teamId: team.id, userId: declined.id, approve: false });
  expect(await rolesOf(invitee)).toEqual([]);
  expect(await rolesOf(declined)).toBeUndefined();
  expect(await server.notificationsOf(declined)).toMatchObject([{ kind: 'joinDeclined' }]);
});

test('a joiner can be approved into a free spot of the team, which ends the invites to it', async () => {
  const { spotId } = await addSpot(team, { typedName: 'Tall Kai', jersey: 17 });
  const invite = await inviteTo(team, { spotId });
  const elsewhere = await addSpot(await foundTeam(await server.signUp()), { typedName: 'Other Kai' });
  await redeem(invitee, (await team.admin.call('teams.openTeamLink', { teamId: team.id })).code);
  const request = { teamId: team.id, userId: invitee.id, approve: true };
  const approveAs = (spot) =>
    outcomeOf(team.admin.call('teams.answerJoinRequest', { ...request, spotId: spot.spotId }));

  expect(await approveAs(elsewhere)).toBe('refusal.notFound');
  expect(await approveAs(team.admin)).toBe('teams:refusal.spotTaken');
  expect(await approveAs({ spotId })).toBe('accepted');
  const { spots } = await server.read(`rosters/${team.id}`);
  expect(Object.keys(spots)).toHaveLength(2);
  expect(spots[spotId]).toMatchObject({ name: 'Kai Meer', jersey: 17, userId: invitee.id });
  expect((await server.read(`invites/${invite.id}`)).state).toBe('revoked');
});

test('an admin cannot approve someone who never asked', async () => {
  await team.admin.call('teams.answerJoinRequest', { teamId: team.id, userId: invitee.id, approve: true });
  expect(await rolesOf(invitee)).toBeUndefined();
});

test('a closed team link stops working, and reopens with a new code', async () => {
  const open = () => team.admin.call('teams.openTeamLink', { teamId: team.id });
  const { code } = await open();
  expect((await open()).code).toBe(code);
  await team.admin.call('teams.closeTeamLink', { teamId: team.id });
  expect(await outcomeOf(redeem(invitee, code))).toBe('teams:refusal.invite.revoked');
  expect((await open()).code).not.toBe(code);
});

test('a retry with a corrected address replaces the invite that went to the wrong one', async () => {
  const fields = { inviteId: randomUUID(), channel: 'email' };
  const mistyped = await inviteTo(team, { ...fields, target: 'kia@example.test' });
  const { code } = await inviteTo(team, { ...fields, target: invitee.email, role: 'coach' });

  expect(await server.mailTo(invitee.email)).toMatchObject([{ text: expect.stringContaining(code) }]);
  expect(await outcomeOf(redeem(invitee, mistyped.code))).toBe('teams:refusal.invite.unknown');
  await redeem(invitee, code);
  expect(await rolesOf(invitee)).toEqual(['coach']);
});

test('an invite shows the role of the spot that it claims, and later leads its user to the team', async () => {
  const { spotId } = await addSpot(team, { typedName: 'Tall Kai', roles: ['coach'] });
  const { code } = await inviteTo(team, { spotId });
  const preview = (person) => person.call('teams.previewInvite', { code });
  expect(await preview(invitee)).toMatchObject({ role: 'coach' });

  await redeem(invitee, code);
  expect(await preview(invitee)).toMatchObject({ hasJoined: true, team: { id: team.id } });
  expect(await outcomeOf(preview(team.admin))).toBe('teams:refusal.invite.used');
});

test('only whoever asked to join takes the request back', async () => {
  const teamId = team.id;
  await redeem(invitee, (await team.admin.call('teams.openTeamLink', { teamId })).code);
  await team.admin.call('teams.withdrawJoinRequest', { teamId });
  expect(await server.readAll('joinRequests', 'teamId', teamId)).toHaveLength(1);
  await invitee.call('teams.withdrawJoinRequest', { teamId });
  expect(await server.readAll('joinRequests', 'teamId', teamId)).toEqual([]);
});

describe('an invite that is left over', () => {
  const WITHDRAWN = { state: 'revoked', target: null };
  const stored = ({ id }) => server.read(`invites/${id}`);
  const onSpot = (caller, action, { spotId }, fields) =>
    caller.call(`teams.${action}`, { teamId: team.id, spotId, ...fields });

  test.each([
    ['claimed', (spot) => joinTeam(team, invitee, spot)],
    ['removed', (spot) => onSpot(team.admin, 'removeSpot', spot)],
  ])('goes, with its address, when its spot is %s', async (_title, settle) => {
    const spot = await addSpot(team, { typedName: 'Tall Kai' });
    const invite = await inviteTo(team, { ...spot, channel: 'email', target: invitee.email });
    await settle(spot);
    expect(await stored(invite)).toMatchObject(WITHDRAWN);
  });

  test.each([
    ['removeSpot', {}],
    ['unlinkSpot', { typedName: 'Other Kai' }],
    ['updateSpot', { position: 'F', roles: [] }],
  ])('goes when its issuer is put out of office by %s', async (action, fields) => {
    const ousted = await joinTeam(team, invitee, { role: 'admin' });
    const [theirs, other] = [await inviteTo({ ...team, admin: ousted }), await inviteTo(team)];
    await onSpot(team.admin, action, ousted, fields);
    expect(await stored(theirs)).toMatchObject(WITHDRAWN);
    expect((await stored(other)).state).toBe('pending');
  });

  test('outlasts an admin who leaves, but does not bring them back', async () => {
    const first = await inviteTo(team, { role: 'admin' });
    const spot = await redeem(invitee, first.code);
    const { code } = await inviteTo({ ...team, admin: invitee });
    server.clock.advance({ minutes: 1 });
    await onSpot(invitee, 'leave', spot);

    expect(await outcomeOf(redeem(invitee, first.code))).toBe('teams:refusal.invite.used');
    expect(await outcomeOf(redeem(invitee, code))).toBe('teams:refusal.invite.outdated');
    expect(await outcomeOf(redeem(await server.signUp(), code))).toBe('accepted');
  });
});
