import { readFile } from 'node:fs/promises';
import { directThreadId, teamThreadId } from '@rinkday/domain';
import { attachmentOf, fillThread, postMessage } from '../../dev/builders/chat.js';
import { addChild } from '../../dev/builders/family.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { expect, test } from './support/fixtures.js';
import { SAMPLE_DOCUMENT, samplePhoto, sampleVideo } from './support/sampleFiles.js';

async function arrange(server) {
  const team = await foundTeam(await server.signUp({ displayName: 'Dana Voss' }));
  const jules = await joinTeam(team, await server.signUp({ displayName: 'Jules Roy' }));
  const threadId = teamThreadId(team.id);
  return { team, dana: team.admin, jules, threadId, path: `/messages/${threadId}` };
}

async function send(phone, text) {
  await phone.type('Message', text);
  await phone.tap('Send');
}

async function attach(phone, kind, file) {
  await phone.tap('Attach');
  await phone.pickFile(kind, file);
}

async function choose(phone, messageText, option) {
  await phone.text(messageText).hover();
  await phone.page.mouse.down();
  await expect(phone.button(option)).toBeAttached();
  await phone.page.mouse.up();
  await phone.tap(option);
}

async function download(phone, buttonName) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(buttonName)]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'latin1') };
}

async function storedIn(server, threadId) {
  const { docs } = await server.db.collection(`threads/${threadId}/messages`).orderBy('sentAt').get();
  return docs.map((message) => message.data());
}

test('two teammates chat, and what is unread is counted until it is seen', async ({ server, openPhone }) => {
  const { team, dana, jules } = await arrange(server);
  const [writer, reader] = await Promise.all([
    openPhone(dana, `/teams/${team.id}?tab=chat`),
    openPhone(jules),
  ]);
  await expect(writer.text('Break the ice')).toBeVisible();
  await send(writer, 'Ice times are at https://rink.example/times.');
  await send(writer, 'Who is in?');

  await reader.tap(/^Unread messages\s*2$/);
  await reader.tap(/Ice Owls.*Dana Voss: Who is in\? (Just now|\d+ min ago) 2 unread/);
  await expect(reader.text('New messages')).toBeVisible();
  await expect(reader.role('link', 'https://rink.example/times')).toBeVisible();
  await send(reader, 'Wrong chat');
  await expect(writer.text('Wrong chat')).toBeVisible();

  await choose(reader, 'Wrong chat', 'Delete');
  await reader.tap('Delete');
  await expect(writer.text('Message deleted')).toBeVisible();
  await reader.tap('More options');
  await reader.tap('Mute');
  await reader.tap('Back');
  await expect(reader.button(/Ice Owls.*Message deleted (Just now|\d+ min ago) Muted$/)).toBeVisible();
});

test('messages written offline are marked, outlast a restart, and arrive once', async ({
  server,
  openPhone,
}) => {
  const { dana, threadId, path } = await arrange(server);
  const phone = await openPhone(dana, path);
  await expect(phone.text('Break the ice')).toBeVisible();

  await phone.setServerReachable(false);
  await send(phone, 'Running late');
  await send(phone, 'Start without me');
  await phone.type('Message', 'Half a thought');
  await expect(phone.text('Not sent')).toHaveCount(2);

  await phone.page.reload();
  await expect(phone.text('Not sent')).toHaveCount(2);
  await expect(phone.role('textbox', 'Message')).toHaveValue('Half a thought');
  await phone.tap('Retry');
  await expect(phone.text('Not sent')).toHaveCount(2);

  await phone.setOffline(true);
  await phone.setServerReachable(true);
  await phone.setOffline(false);
  await expect
    .poll(() => storedIn(server, threadId))
    .toMatchObject([{ text: 'Running late' }, { text: 'Start without me' }]);
  await expect(phone.text('Not sent')).toHaveCount(0);
  await expect(phone.text('Running late')).toHaveCount(1);
});

test('a photo, a video and a document are sent, and open after a restart', async ({ server, openPhone }) => {
  const { dana, threadId, path } = await arrange(server);
  const phone = await openPhone(dana, path);
  const files = { Photo: samplePhoto('43.6435 N'), Video: sampleVideo('first'), Document: SAMPLE_DOCUMENT };
  for (const [index, [kind, file]] of Object.entries(files).entries()) {
    await attach(phone, kind, file);
    await expect.poll(() => storedIn(server, threadId)).toHaveLength(index + 1);
  }
  expect((await storedIn(server, threadId)).map(({ attachment }) => attachment)).toMatchObject([
    { mimeType: 'image/jpeg', width: 1440, height: 720 },
    { mimeType: 'video/mp4', durationSec: 1 },
    { name: 'Ice times.txt', size: 14 },
  ]);

  await phone.open(path);
  expect(await download(phone, /^Open Ice times.txt/)).toEqual({
    name: 'Ice times.txt',
    content: 'Tuesdays 21:00',
  });
  await phone.tap(/^Open photo/);
  const { content } = await download(phone, 'Share');
  expect(content).toContain('JFIF');
  expect(content).not.toContain('43.6435 N');
  await phone.tap('Back');
  await phone.tap(/^Play video/);
  await expect(phone.page.locator('video')).toHaveJSProperty('ended', true);
});

test('an upload can be cancelled, a failed one retried, and a lost file says so', async ({
  server,
  openPhone,
}) => {
  const { dana, jules, threadId, path } = await arrange(server);
  await postMessage(server, threadId, jules, '', { attachment: attachmentOf({ mimeType: 'video/mp4' }) });
  const phone = await openPhone(dana, path, { standIns: { uploadMs: 600_000 } });
  await attach(phone, 'Document', SAMPLE_DOCUMENT);
  await expect(phone.role('progressbar', 'Uploading')).toBeVisible();
  await phone.tap('Cancel upload');
  await expect(phone.text('Ice times.txt')).toBeHidden();

  await phone.setStandIns({ uploadMs: 0, uploadFails: true });
  await attach(phone, 'Document', SAMPLE_DOCUMENT);
  await expect(phone.text('The upload failed. Please try again.')).toBeVisible();
  await phone.setStandIns({ uploadFails: false });
  await phone.tap('Retry');
  await expect
    .poll(() => storedIn(server, threadId))
    .toMatchObject([{ authorId: jules.id }, { authorId: dana.id }]);

  await phone.tap(/^Play video/);
  await expect(phone.text("This video can't be played")).toBeVisible();
});

test('an admin removes a reported message, and a block closes a direct thread', async ({
  server,
  openPhone,
}) => {
  const { team, dana, jules, threadId, path } = await arrange(server);
  await postMessage(server, threadId, await joinTeam(team, await server.signUp()), 'Buy my skates');
  const [admin, player] = await Promise.all([
    openPhone(dana, `/teams/${team.id}?tab=chat`),
    openPhone(jules, path),
  ]);
  await choose(player, 'Buy my skates', 'Report');
  await player.tap('Spam');
  await admin.tap('Review');
  await admin.tap('Remove message');
  await expect(admin.text('All clear')).toBeVisible();
  await expect(player.text('Removed by an admin')).toBeVisible();

  await admin.tap('Back');
  await admin.tap('Roster', 'tab');
  await admin.tap('Message Jules Roy');
  await send(admin, 'Pay your dues');
  await player.tap('Back');
  await player.tap(/^Messages/, 'tab');
  await player.tap(/Dana Voss.*Pay your dues/);
  await choose(player, 'Pay your dues', 'Block Dana Voss');
  await player.tap('Block');
  await expect(admin.text('This chat is closed to new messages.')).toBeVisible();
  await player.tap('Unblock');
  await expect(admin.role('textbox', 'Message')).toBeVisible();
});

test("a guardian is in their child's thread, and a minor without one is out of reach", async ({
  server,
  openPhone,
}) => {
  const { team, dana } = await arrange(server);
  const parent = await server.signUp({ displayName: 'Camille Tran' });
  const zoe = await joinTeam(team, await addChild(parent), { guardian: parent });
  const [coach, guardian] = await Promise.all([
    openPhone(dana, `/teams/${team.id}/players/${zoe.spotId}`),
    openPhone(parent, '/messages'),
  ]);
  await coach.tap('Message');
  await send(coach, 'Well played');
  await guardian.tap(/Dana Voss and Zoé Tran/);
  await send(guardian, 'She says thanks');
  await expect(coach.text('Camille Tran · guardian of Zoé Tran')).toBeVisible();

  const teen = await server.signUp({ birthDate: `${new Date().getUTCFullYear() - 17}-01-01` });
  await coach.open(`/messages/${directThreadId(dana.id, teen.id)}`);
  await expect(coach.text(/can't start a direct chat/)).toBeVisible();
});

test('a long thread opens at its end and pages back', async ({ server, openPhone }) => {
  const { dana, jules, threadId, path } = await arrange(server);
  await fillThread(server, threadId, jules, 40);
  const phone = await openPhone(dana, path);
  await phone.text('Message 40').hover();
  await expect(phone.text('Message 1')).toHaveCount(0);

  await expect(async () => {
    await phone.page.mouse.wheel(0, -1500);
    await expect(phone.text('Message 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await phone.tap('Go to the latest message');
  await expect(phone.text('Message 40')).toBeInViewport();
});
