import fc from 'fast-check';
import { parseOrRefuse } from '../common/index.js';
import { byGameMinute, clipSchema, requireClipFits } from './clips.js';
import { countUnread, threadWithMessage, UNREAD_LIMIT } from './messages.js';
import { directThreadId, newThread, partiesOf, takesPartIn, threadIdField } from './threads.js';

const messageAt = (second, fields) => ({
  id: `message-${second}`,
  authorId: 'ana',
  text: `Text ${second}`,
  attachment: null,
  sentAt: new Date(second * 1000).toISOString(),
  ...fields,
});
const threadOf = (messages) => messages.reduce(threadWithMessage, newThread('team~owls'));

describe('thread ids', () => {
  const access = { teams: { owls: {} }, dependentIds: ['zoe'] };

  test.each([
    ['team~owls', true],
    ['team~blades', false],
    ['team~constructor', false],
    [directThreadId('coach', 'parent'), true],
    [directThreadId('zoe', 'coach'), true],
    [directThreadId('coach', 'owls'), false],
  ])('a parent takes part in %s: %s', (threadId, expected) => {
    expect(takesPartIn('parent', access, threadId)).toBe(expected);
  });

  test("a parent is on their child's side", () => {
    expect(partiesOf('parent', access, directThreadId('zoe', 'coach'))).toEqual({
      ownId: 'zoe',
      otherId: 'coach',
    });
  });

  test.each(['owls', 'team~owls~more', 'team~a/b', 'direct~ana', 'direct~ben~ana', 'direct~ana~ana'])(
    '%s is none',
    (threadId) => {
      expect(threadIdField.safeParse(threadId).success).toBe(false);
    },
  );
});

describe("a thread's summary", () => {
  test('is the same in whatever order, and however often, messages are noted', () => {
    const summaryOf = (seconds) => threadOf(seconds.map((second) => messageAt(second)));
    fc.assert(
      fc.property(fc.array(fc.nat(60), { maxLength: 80, size: 'max' }), (seconds) => {
        expect(summaryOf(seconds)).toEqual(summaryOf([...new Set(seconds)].sort((a, b) => a - b)));
      }),
    );
  });

  test('does not grow with the thread, and cuts no character in half', () => {
    const thread = threadOf(
      Array.from({ length: 100 }, (_, second) => messageAt(second, { text: `!${'🏒'.repeat(500)}` })),
    );
    expect(thread.recent).toHaveLength(UNREAD_LIMIT);
    expect(thread.lastMessage.text).toBe(`!${'🏒'.repeat(119)}`);
  });

  test("counts as unread neither what was read, the reader's own, nor a blocked person's", () => {
    const thread = threadOf(
      ['ana', 'ana', 'reader', 'pest', 'ben'].map((authorId, second) => messageAt(second, { authorId })),
    );
    expect(countUnread(thread, messageAt(0).sentAt, ['reader', 'pest'])).toBe(2);
  });
});

describe('clips', () => {
  const MB = 1024 * 1024;
  const readMinute = (typed) => parseOrRefuse(clipSchema.shape.minute, typed);

  test('may be 60 seconds and 200 MB, and no more', () => {
    expect(() => requireClipFits({ durationSec: 60, size: 200 * MB })).not.toThrow();
    expect(() => requireClipFits({ durationSec: 61, size: MB })).toThrow('clips:refusal.tooLong');
    expect(() => requireClipFits({ durationSec: 60, size: 200 * MB + 1 })).toThrow(
      expect.objectContaining({ reason: 'refusal.fileTooLarge', params: { limit: '200 MB' } }),
    );
  });

  test.each([
    ['34', '34'],
    [' 07:12 ', '7:12'],
    ['34.12', '34:12'],
    ["34'", '34'],
    ['34 min', '34'],
    ['3rd', '3'],
  ])('the minute %j is %s', (typed, minute) => expect(readMinute(typed)).toBe(minute));

  test.each(['late', '34:60', '34.5', '-3', '1234'])('the minute %j is refused', (typed) => {
    expect(() => readMinute(typed)).toThrow('clips:problem.minute');
  });

  test('sort by time, not as text', () => {
    const clips = ['34:12', '9', '100', '34'].map((minute) => ({ minute }));
    expect(clips.sort(byGameMinute).map(({ minute }) => minute)).toEqual(['9', '34', '34:12', '100']);
  });
});
