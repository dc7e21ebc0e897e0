import { answerOf, meansToCome } from '@rinkday/domain';
import { useMemo } from 'react';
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

// Joining the waitlist can end in a place.
const isConfirmed = (event, { spotId, state }) =>
  state === 'waiting' ? meansToCome(event, spotId) : state === answerOf(event, spotId);

function withAnswers(event, sent) {
  if (sent.length === 0) return event;
  const answers = sent.map(({ spotId, state, position }) => [
    spotId,
    { state, position, turn: LAST_IN_LINE },
  ]);
  return { ...event, answers: { ...event.answers, ...Object.fromEntries(answers) } };
}

/**
 * The event with the answers that were tapped and have not come back from the server yet.
 * With `onlySpotId`, another player's answer draws nothing again.
 */
export function useWithSentAnswers(event, onlySpotId) {
  const isAwaited = (answer) =>
    answer.eventId === event.id &&
    answer.spotId === (onlySpotId ?? answer.spotId) &&
    !isConfirmed(event, answer);
  const awaited = useStore(useShallow(({ sent }) => sent.filter(isAwaited)));
  return useMemo(() => withAnswers(event, awaited), [event, awaited]);
}
