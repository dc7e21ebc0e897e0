import { answerOf } from '@rinkday/domain';
import { create } from 'zustand';

const LAST_IN_LINE = Number.MAX_SAFE_INTEGER;

const useStore = create(() => ({ sent: [] }));

/** Answers that were tapped and may not have come back from the server yet. */
export const useSentAnswers = () => useStore(({ sent }) => sent);

/** Shows `{ eventId, spotId, position, state }` everywhere until the returned function is called. */
export function showAsSent(answer) {
  const isOther = ({ eventId, spotId }) => eventId !== answer.eventId || spotId !== answer.spotId;
  useStore.setState(({ sent }) => ({ sent: [...sent.filter(isOther), answer] }));
  return () => useStore.setState(({ sent }) => ({ sent: sent.filter((other) => other !== answer) }));
}

export function withSentAnswers(event, sent) {
  const unconfirmed = sent
    .filter(({ eventId, spotId, state }) => eventId === event.id && state !== answerOf(event, spotId))
    .map(({ spotId, state, position }) => [spotId, { state, position, turn: LAST_IN_LINE }]);
  if (unconfirmed.length === 0) return event;
  return { ...event, answers: { ...event.answers, ...Object.fromEntries(unconfirmed) } };
}
