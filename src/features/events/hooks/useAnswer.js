import {
  answerOf,
  can,
  isCancelled,
  openPlaces,
  placeInLine,
  playingPosition,
  signUpsCloseAt,
} from '@rinkday/domain';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { askToConfirm, showError, showToast } from '@shared/feedback';
import { useSendAnswer } from '../services/eventMutations.js';
import { showAsSent } from '../store/sentAnswers.js';

// The server's reply can overtake the listener that brings the changed event.
const LISTENER_LAG_MS = 3000;

export const takesAnswers = (access, event, now) =>
  !isCancelled(event) &&
  !access.teams[event.teamId]?.archived &&
  (now < signUpsCloseAt(event) || can(access, event.teamId, 'manageEvents'));

/** "In", "Out", "No answer" or "Waitlist 2". */
export const answerLabel = (event, spotId, t) =>
  t(`answer.${answerOf(event, spotId)}`, { place: placeInLine(event, spotId) });

/** Gives a spot's answer: shown at once, and taken back with the reason if the server refuses it. */
export function useAnswer(event, spot) {
  const { t } = useTranslation('events');
  const { run } = useSendAnswer(event.id, spot.id);
  const position = playingPosition(spot);

  async function offerWaitlist() {
    const question = {
      title: t('refusal.full'),
      text: t('waitlist.offer'),
      confirmLabel: t('waitlist.join'),
    };
    if (await askToConfirm(question)) await send('waiting');
  }

  async function send(state) {
    const answer = { eventId: event.id, spotId: spot.id, state };
    const takeBack = showAsSent({ ...answer, position });
    try {
      await run({ ...answer, teamId: event.teamId });
      setTimeout(takeBack, LISTENER_LAG_MS);
    } catch (error) {
      takeBack();
      if (error.reason === 'events:refusal.full') await offerWaitlist();
      else showError(error);
    }
  }

  return (state) => {
    const current = answerOf(event, spot.id);
    if (state === current) return;
    selectionAsync();
    if (state === 'out' || openPlaces(event, position) > 0) send(state);
    else if (current === 'waiting') showToast(t('refusal.full'));
    else offerWaitlist();
  };
}
