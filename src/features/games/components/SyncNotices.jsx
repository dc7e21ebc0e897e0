import { isScorer, setAsideSheets } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { askToChoose } from '@shared/feedback';
import { useSession } from '@shared/session';
import { useQueuedItems, useScoringStore } from '../store/scoringQueue.js';
import { SetAsideNotice } from './SetAsideNotice.jsx';

export function reasonNotToScore(game) {
  if (game.locked) return 'refusal.locked';
  return game.state === 'cancelled' ? 'refusal.cancelled' : 'refusal.notScorer';
}

/** The entries of a game that the server refused, if there are any. `reason` names a string. */
export function RefusedNotice({ gameId, reason }) {
  const { t } = useTranslation('games');
  const queue = useScoringStore((store) => store.queue);
  const count = useQueuedItems(gameId).filter(({ status }) => status === 'refused').length;
  if (count === 0) return null;

  async function resolve() {
    const choice = await askToChoose({
      title: t('sync.refusedTitle'),
      text: t('sync.refusedAdvice'),
      choices: [
        { value: 'retry', label: t('action.retry') },
        { value: 'discardUnsent', label: t('sync.discard', { count }), destructive: true },
      ],
    });
    if (choice) await queue[choice](gameId);
  }

  const text = t('sync.refused', { count, reason: t(reason) });
  return <Notice tone="danger" text={text} action={{ label: t('sync.resolve'), onPress: resolve }} />;
}

/** Tells a game's scorers of entries that do not count: refused by the server, or on a sheet that was set aside. */
export function SyncNotices({ match, toldOnce = false }) {
  const { uid, access } = useSession();
  const { game, log } = match;

  const sheets = isScorer(access, uid, game) && !game.locked ? setAsideSheets(log) : [];
  return (
    <>
      <RefusedNotice gameId={game.id} reason={reasonNotToScore(game)} />
      {sheets.map((sheet) => (
        <SetAsideNotice key={sheet.sheetId} match={match} sheet={sheet} toldOnce={toldOnce} />
      ))}
    </>
  );
}
