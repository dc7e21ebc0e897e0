import { randomUUID } from 'node:crypto';
import { addChild } from '../../dev/builders/family.js';
import { hashedId } from '../../functions/src/core/index.js';
import { readEverything } from '../support/readEverything.js';
import { codeFor, signInByCode } from './support/codes.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const PROFILE = {
  displayName: 'Dana Voss',
  birthDate: '1988-03-14',
  city: 'Northtown',
  position: 'F',
  hand: 'L',
};
const WRONG_CODE = 'auth:refusal.wrongCode';

const server = startTestServer();
const freshEmail = () => `${randomUUID()}@example.test`;
const request = (address, ip = randomUUID()) =>
  server.runAction('accounts.requestCode', { purpose: 'signIn', address }, { ip });
const redeem = (address, code) => server.runAction('accounts.signInWithCode', { address, code });
const provePhone = async (person, address) =>
  person.call('accounts.provePhone', { address, code: await codeFor(server, 'phone', address) });
const callAsOwner = ({ id, email }, name, input) =>
  server.runAction(name, input, { token: { uid: id, email, email_verified: true } });

describe('a code', () => {
  test('works in any case and with spaces, once, even when sent twice at a time', async () => {
    const email = freshEmail();
    const code = ` ${(await codeFor(server, 'signIn', email)).toLowerCase()} `;
    const outcomes = await Promise.all([1, 2].map(() => outcomeOf(redeem(email.toUpperCase(), code))));
    expect(outcomes.sort()).toEqual(['accepted', WRONG_CODE]);
  });

  test('is stored nowhere in the clear, runs out after ten minutes, and is then swept away', async () => {
    const email = freshEmail();
    const code = await codeFor(server, 'signIn', email);
    const stored = JSON.stringify(await readEverything(server.db));
    for (const secret of [code, code.replace(' ', ''), email]) expect(stored).not.toContain(secret);

    server.clock.advance({ minutes: 10 });
    expect(await outcomeOf(redeem(email, code))).toBe(WRONG_CODE);
    await server.runUpkeep();
    expect((await server.db.collection('oneTimeCodes').get()).size).toBe(0);
  });

  test('works only for its address and purpose, and also after another was asked for', async () => {
    const email = freshEmail();
    const code = await codeFor(server, 'signIn', email);
    await request(email);
    expect(await outcomeOf(redeem(freshEmail(), code))).toBe(WRONG_CODE);
    expect(await outcomeOf(redeem(email, await codeFor(server, 'handOver', email)))).toBe(WRONG_CODE);
    expect(await outcomeOf(redeem(email, code))).toBe('accepted');
  });

  test('is answered alike whether or not the address has an account', async () => {
    const answersFor = async (email) => [await request(email), await outcomeOf(redeem(email, 'AAAAAAAA'))];
    expect(await answersFor((await server.signUp()).email)).toEqual([null, WRONG_CODE]);
    expect(await answersFor(freshEmail())).toEqual([null, WRONG_CODE]);
  });

  test.each([
    ['sent to one address', 5, (email) => request(email)],
    ['sent from one network', 40, (network) => request(freshEmail(), network)],
    ['tried', 10, (email) => redeem(email, 'AAAAAAAA')],
  ])('can be %s %i times in a row', async (_title, limit, attempt) => {
    const key = freshEmail();
    const outcomes = [];
    while (outcomes.length <= limit) outcomes.push(await outcomeOf(attempt(key)));
    expect(outcomes.indexOf('refusal.tooOften')).toBe(limit);
  });
});

describe('texts, which cost money,', () => {
  const NO_MORE = 'auth:refusal.noMoreTexts';
  const texter = startTestServer();
  const numbered = (index) => `+1416555${1000 + index}`;
  const ask = (address, ip = randomUUID()) =>
    outcomeOf(texter.runAction('accounts.requestCode', { purpose: 'signIn', address }, { ip }));

  test.each([
    ['to one number', 10, () => ask(numbered(999))],
    ['from one network', 50, (index) => ask(numbered(index), 'the rink')],
  ])('stop for the day %s after %i', async (_title, limit, attempt) => {
    const outcomes = [];
    while (outcomes.length <= limit) {
      outcomes.push(await attempt(outcomes.length));
      texter.clock.advance({ minutes: 10 });
    }
    expect(outcomes).toEqual([...Array(limit).fill('accepted'), NO_MORE]);
  });

  test('stop for everyone after 500 in a day, while e-mail goes on', async () => {
    await ask(numbered(100));
    await texter.db.doc(`rateLimits/${hashedId('sendText')}`).update({ uses: 499 });
    expect([await ask(numbered(101)), await ask(numbered(102))]).toEqual(['accepted', NO_MORE]);
    expect(texter.texts.at(-1).to).toBe(numbered(101));
    expect(await ask(freshEmail())).toBe('accepted');
    texter.clock.advance({ days: 1 });
    expect(await ask(numbered(102))).toBe('accepted');
  });
});

test('a number is one however it is typed, is shown spaced, and must exist in its country', async () => {
  const person = await server.signUp();
  await person.call('accounts.requestCode', { purpose: 'phone', address: '001 (416) 555-0105' });
  const { to, text } = server.texts.at(-1);
  expect(to).toBe('+14165550105');
  await person.call('accounts.provePhone', { address: '+1 4165550105', code: text.slice(0, 9) });
  expect((await server.read(`contacts/${person.id}`)).phone).toBe('+1 416 555 0105');

  await person.call('accounts.removePhone');
  expect(await server.read(`users/${person.id}`)).toMatchObject({ phone: null, spacedPhone: null });
  await expect(request('+1 416 555 01')).rejects.toMatchObject({ reason: 'problem.phone', field: 'address' });
});

test('a number that was stored with no spaced form gets one, for teammates too', async () => {
  const person = await server.signUp();
  await server.db.doc(`users/${person.id}`).update({ phone: '+420601123456' });
  await person.call('accounts.spacePhone');
  expect((await server.read(`users/${person.id}`)).phone).toBe('+420601123456');
  expect((await server.read(`contacts/${person.id}`)).phone).toBe('+420 601 123 456');
});

test('a phone number signs in only once proved, and as whoever proved it last', async () => {
  const phone = '+14165550101';
  const [first, second] = [await server.signUp(), await server.signUp()];
  expect(await outcomeOf(first.call('accounts.provePhone', { address: phone, code: 'AAAAAAAA' }))).toBe(
    WRONG_CODE,
  );
  await first.call('accounts.saveContactPhone', { address: phone });
  expect((await server.read(`contacts/${first.id}`)).phone).toBe('+1 416 555 0101');
  expect(await outcomeOf(signInByCode(server, phone))).toBe('auth:refusal.unknownPhone');

  await provePhone(first, phone);
  expect(await signInByCode(server, phone)).toBe(first.id);
  await provePhone(second, phone);
  expect(await signInByCode(server, phone)).toBe(second.id);
  expect((await server.read(`contacts/${first.id}`)).phone).toBeNull();

  await second.call('accounts.removePhone');
  server.clock.advance({ hours: 1 });
  expect(await outcomeOf(signInByCode(server, phone))).toBe('auth:refusal.unknownPhone');
});

test.each([
  ['signIn', 'accounts.signInWithCode', '+14165550102'],
  ['password', 'accounts.resetPassword', '+14165550103'],
])('the first %s code shuts out whoever registered the address', async (purpose, action, phone) => {
  const squatter = await server.signUp();
  const { id, email: address } = squatter;
  await provePhone(squatter, phone);
  const child = await addChild(squatter);
  await squatter.call('accounts.inviteGuardian', { childId: child.id });
  const { passwordHash } = await server.auth.getUser(id);

  await server.runAction(action, {
    address,
    code: await codeFor(server, purpose, address),
    password: 'five-hole-9',
  });

  expect((await server.auth.getUser(id)).passwordHash).not.toBe(passwordHash);
  expect(await outcomeOf(squatter.call('accounts.deleteAccount'))).toBe('refusal.signedOut');
  expect(await outcomeOf(signInByCode(server, phone))).toBe('auth:refusal.unknownPhone');
  expect(await server.read(`guardianInvites/${child.id}`)).toBeNull();
  expect(await outcomeOf(callAsOwner(squatter, 'accounts.searchPlayers'))).toBe('accepted');
});

test('the first code changes nothing until a password is given, and later ones leave it alone', async () => {
  const { id, email } = await server.signUp();
  const hashNow = async () => (await server.auth.getUser(id)).passwordHash;
  const original = await hashNow();
  expect(await redeem(email, await codeFor(server, 'signIn', email))).toEqual({ needsPassword: true });
  expect(await hashNow()).toBe(original);

  await signInByCode(server, email);
  const chosen = await hashNow();
  expect(await redeem(email, await codeFor(server, 'signIn', email))).toEqual({ token: expect.any(String) });
  expect(await hashNow()).toBe(chosen);
});

describe('onboarding', () => {
  async function register() {
    const { uid, email } = await server.auth.createUser({ email: freshEmail(), password: 'top-corner' });
    return server.actAs({ id: uid, email });
  }

  test('after a code, only the address’s owner can finish it', async () => {
    const squatter = await register();
    await signInByCode(server, squatter.email);
    expect(await outcomeOf(squatter.call('accounts.completeOnboarding', PROFILE))).toBe('refusal.signedOut');
    await callAsOwner(squatter, 'accounts.completeOnboarding', PROFILE);
    expect(await outcomeOf(squatter.call('accounts.searchPlayers'))).toBe('refusal.signedOut');
  });

  test('a day short of 16 leaves nothing behind, and cannot try again as older', async () => {
    const child = await register();
    const onboard = (birthDate) => child.call('accounts.completeOnboarding', { ...PROFILE, birthDate });
    expect(await outcomeOf(onboard('2088-03-14'))).toBe('problem.birthDate');
    expect(await onboard('2011-10-02')).toEqual({ tooYoung: true });
    expect(await outcomeOf(onboard('2000-01-01'))).toBe('refusal.signedOut');
    await expect(server.auth.getUser(child.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await server.read(`users/${child.id}`)).toBeNull();
  });

  test('sets the birth date once', async () => {
    const teen = await server.signUp({ birthDate: '2011-10-01' });
    await teen.call('accounts.completeOnboarding', PROFILE);
    await teen.call('accounts.updateProfile', { ...PROFILE, userId: teen.id, guardianIds: ['x'] });
    expect(await server.read(`users/${teen.id}`)).toMatchObject({
      displayName: 'Dana Voss',
      birthDate: '2011-10-01',
      guardianIds: [],
    });
  });
});

describe('with no SMS sender and a mail server that is down', () => {
  const bare = startTestServer({ sms: null, mailer: { send: () => Promise.reject(new Error('down')) } });

  test.each([
    ['+14165550104', 'problem.email'],
    ['dana@example.test', 'auth:refusal.codeNotSent'],
  ])('a code for %s is refused with %s', async (address, reason) => {
    expect(await outcomeOf(bare.runAction('accounts.requestCode', { purpose: 'signIn', address }))).toBe(
      reason,
    );
  });
});
