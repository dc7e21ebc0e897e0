import { choosesSheet, isOpenForScoring, isScorer, replayLog, setAsideSheets } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { askToChoose, askToConfirm } from '@shared/feedback';
import { useSession } from '@shared/session';
import { useRecorderName } from '../hooks/useRecorderName.js';
import { useChooseSheet } from '../services/gameMutations.js';
import { useQueuedItems, useScoringStore } from '../store/scoringQueue.js';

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

function SetAsideNotice({ match: { game, log, summary }, sheet: { sheetId, recorderId, count } }) {
  const { t } = useTranslation('games');
  const { access } = useSession();
  const name = useRecorderName(recorderId);
  const chooseSheet = useChooseSheet();
  const mayChoose = choosesSheet(access, game) && isOpenForScoring(game);

  async function choose() {
    const { score } = replayLog(game, { ...log, activeSheetId: sheetId });
    const question = {
      title: t('sheets.chooseTitle', { name }),
      text: t('sheets.chooseText', { from: summary.score, to: score }),
      confirmLabel: t('sheets.choose'),
    };
    if (await askToConfirm(question)) chooseSheet.attempt({ gameId: game.id, sheetId });
  }

  return (
    <Notice
      tone="warning"
      text={[
        t('sheets.setAside', { name, count }),
        ...(mayChoose ? [] : [t(game.leagueId ? 'sheets.askOrganizer' : 'sheets.askHomeCoach')]),
      ].join(' ')}
      action={mayChoose ? { label: t('sheets.compare'), busy: chooseSheet.isPending, onPress: choose } : null}
    />
  );
}

/** Tells a game's scorers of entries that do not count: refused by the server, or on a sheet that was set aside. */
export function SyncNotices({ match }) {
  const { uid, access } = useSession();
  const { game, log } = match;

  const sheets = isScorer(access, uid, game) && !game.locked ? setAsideSheets(log) : [];
  return (
    <>
      <RefusedNotice gameId={game.id} reason={reasonNotToScore(game)} />
      {sheets.map((sheet) => (
        <SetAsideNotice key={sheet.sheetId} match={match} sheet={sheet} />
      ))}
    </>
  );
}
