import { randomUUID } from 'node:crypto';
import { foundLeague, inviteToLeague } from '../../dev/builders/leagues.js';
import { foundTeam } from '../../dev/builders/teams.js';
import { startTestServer } from './support/testServer.js';

const server = startTestServer();

let owner, other;
beforeAll(async () => {
  [owner, other] = await Promise.all([server.signUp(), server.signUp()]);
});

async function upload(person) {
  const storageKey = randomUUID();
  await server.db.doc(`media/${storageKey}`).set({ ownerId: person.id, personal: true });
  return storageKey;
}

async function whoseIs(storageKey) {
  const file = await server.read(`media/${storageKey}`);
  return file ? (file.personal ? 'uploader' : 'group') : 'erased';
}

const articleIn = (league) => ({
  articleId: randomUUID(),
  leagueId: league.id,
  title: 'News',
  body: 'Text',
  published: false,
});

const setLogo = (team, logoKey) => team.admin.call('teams.update', { ...team, teamId: team.id, logoKey });

test("an article's image is erased when it is replaced, the article is deleted or the league closes", async () => {
  const league = await foundLeague(owner);
  const article = articleIn(league);
  const save = (imageKey) => owner.call('leagues.saveArticle', { ...article, imageKey });
  const [first, second] = [await upload(owner), await upload(owner)];

  await save(first);
  await save(first);
  expect(await whoseIs(first)).toBe('group');
  await save(second);
  expect([await whoseIs(first), await whoseIs(second)]).toEqual(['erased', 'group']);
  await owner.call('leagues.deleteArticle', article);
  expect(await whoseIs(second)).toBe('erased');

  const last = await upload(owner);
  await save(last);
  await owner.call('leagues.removeOrganizer', { leagueId: league.id, userId: owner.id });
  expect(await whoseIs(last)).toBe('erased');
});

test("a league's news and its images go with the account of its last organizer", async () => {
  const [founder, heir] = await Promise.all([server.signUp(), server.signUp()]);
  const league = await foundLeague(founder);
  await heir.call('leagues.acceptInvite', await inviteToLeague(league, { purpose: 'organizer' }));
  const article = { ...articleIn(league), imageKey: await upload(founder) };
  await founder.call('leagues.saveArticle', article);

  await founder.call('accounts.deleteAccount');
  expect(await whoseIs(article.imageKey)).toBe('group');
  await heir.call('accounts.deleteAccount');
  expect(await whoseIs(article.imageKey)).toBe('erased');
  expect(await server.read(`articles/${article.articleId}`)).toBeNull();
});

test("a logo is erased by its own team, and nobody takes or erases another's file by naming its key", async () => {
  const [logoKey, photoKey] = [await upload(owner), await upload(owner)];
  const [owls, yetis] = [await foundTeam(owner, { logoKey }), await foundTeam(other)];
  for (const storageKey of [logoKey, photoKey, '../teams', null]) await setLogo(yetis, storageKey);
  expect([await whoseIs(logoKey), await whoseIs(photoKey)]).toEqual(['group', 'uploader']);

  await setLogo(owls, null);
  expect(await whoseIs(logoKey)).toBe('erased');
});
