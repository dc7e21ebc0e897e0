import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isOpenForScoring, isScorer, scorelineOf } from '@rinkday/domain';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { ListRow, RowGroup, Section } from '@shared/components';
import { useNow } from '@shared/hooks';
import { isDenied } from '@shared/libs/errors.js';
import { useSession } from '@shared/session';
import { useGameSummaries } from '../hooks/useMatch.js';
import { useGame, useWeekGames } from '../services/gameQueries.js';
import { isUnsent, useQueuedItems, useScoringStore } from '../store/scoringQueue.js';
import { GameRow } from './GameRow.jsx';
import { RefusedNotice } from './SyncNotices.jsx';

const NEAR_MS = 3 * 60 * 60 * 1000;

// An organizer may have a whole round on one night.
const SHOWN_AT_FIRST = 3;

const unsyncedGameIds = ({ games }) => Object.keys(games).filter((gameId) => games[gameId].some(isUnsent));

function LiveGame({ game, note }) {
  const { t } = useTranslation('games');
  const { uid, access } = useSession();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <GameRow game={game} />
      {(note || (isScorer(access, uid, game) && isOpenForScoring(game))) && (
        <ListRow
          icon="scoreboard-outline"
          title={t(`scoring.open.${game.state}`)}
          subtitle={note}
          onPress={() => navigation.navigate('Scoring', { gameId: game.id })}
        />
      )}
    </RowGroup>
  );
}

/** This phone knows more of the game than the server does. */
function UnsyncedGame({ gameId }) {
  const { t } = useTranslation('games');
  const { data: game, error } = useGame(gameId);
  const [known] = useGameSummaries(game ? [game] : []);
  const count = useQueuedItems(gameId).filter(isUnsent).length;
  if (isDenied(error) || game === null) return <RefusedNotice gameId={gameId} reason="sync.gone" />;
  if (!game) return null;
  const scoreline = known && isOpenForScoring(game) && scorelineOf(known.summary);
  return <LiveGame game={{ ...game, ...scoreline }} note={t('sync.unsent', { count })} />;
}

const GamesNow = memo(function GamesNow({ unsyncedIds }) {
  const { t } = useTranslation('games');
  const { uid, access } = useSession();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const now = Date.parse(useNow());
  const isDue = (game) =>
    game.state === 'scheduled' &&
    Math.abs(Date.parse(game.start) - now) < NEAR_MS &&
    isScorer(access, uid, game);
  const games = useWeekGames()
    .flat()
    .filter((game) => !unsyncedIds.includes(game.id) && (game.state === 'live' || isDue(game)));
  if (games.length + unsyncedIds.length === 0) return null;

  return (
    <Section
      title={t('home.title')}
      action={games.length > shown && { label: t('action.showMore'), onPress: () => setShown(Infinity) }}
    >
      {unsyncedIds.map((gameId) => (
        <UnsyncedGame key={gameId} gameId={gameId} />
      ))}
      {games.slice(0, shown).map((game) => (
        <LiveGame key={game.id} game={game} />
      ))}
    </Section>
  );
});

/** For Home: the games being played, those that the user is about to score, and any with unsent scoring. */
export function LiveGames() {
  // Home stays mounted beneath the scoring screen, and must not be drawn again at each tap there.
  const isFocused = useIsFocused();
  const unsyncedIds = useScoringStore(useShallow((store) => (isFocused ? unsyncedGameIds(store) : [])));
  return <GamesNow unsyncedIds={unsyncedIds} />;
}
