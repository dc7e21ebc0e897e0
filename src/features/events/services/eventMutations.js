import { useAction } from '@shared/data';

export const useCreateEvent = () => useAction('events.create');
export const useUpdateEvent = () => useAction('events.update');
export const useCancelEvent = () => useAction('events.cancel');
export const useRestoreEvent = () => useAction('events.restore');
export const useHideEvent = () => useAction('events.hide');
export const useAnswerGameRequest = () => useAction('events.answerRequest');

// One player's answers go out one at a time, so that a quick "In, no, Out" ends as Out.
export const useSendAnswer = (eventId, spotId) =>
  useAction('events.answer', { scope: { id: `${eventId}/${spotId}` } });
export const useAssignSpares = () => useAction('events.assignSpares');
export const useRemindPending = () => useAction('events.remindPending');

export const useSaveLineup = () => useAction('events.saveLineup');
export const usePublishLineup = () => useAction('events.publishLineup');

export const useOpenFeed = () => useAction('events.openFeed');
export const useCloseFeed = () => useAction('events.closeFeed');
