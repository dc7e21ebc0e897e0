import { answerOf } from '@rinkday/domain';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

const LAST_IN_LINE = Number.MAX_SAFE_INTEGER;

const useStore = create(() => ({ sent: [] }));

/** Shows `{ eventId, spotId, position, state }` everywhere until the returned function is called. */
export function showAsSent(answer) {
  const isOther = ({ eventId, spotId }) => eventId !== answer.eventId || spotId !== answer.spotId;
  useStore.setState(({ sent }) => ({ sent: [...sent.filter(isOther), answer] }));
  return () => useStore.setState(({ sent }) => ({ sent: sent.filter((other) => other !== answer) }));
}

/** The event with the answers that were tapped and have not come back from the server yet. */
export function useWithSentAnswers(event) {
  const isUnconfirmed = ({ eventId, spotId, state }) =>
    eventId === event?.id && state !== answerOf(event, spotId);
  const unconfirmed = useStore(useShallow(({ sent }) => sent.filter(isUnconfirmed)));
  if (unconfirmed.length === 0) return event;
  const answers = unconfirmed.map(({ spotId, state, position }) => [
    spotId,
    { state, position, turn: LAST_IN_LINE },
  ]);
  return { ...event, answers: { ...event.answers, ...Object.fromEntries(answers) } };
}
