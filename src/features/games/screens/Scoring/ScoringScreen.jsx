import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScorerGate } from '../../components/ScorerGate.jsx';
import { holdsSheet } from '../../hooks/useRecorder.js';
import { useScoringStore } from '../../store/scoringQueue.js';
import { AfterGame } from './components/AfterGame.jsx';
import { BeforeGame } from './components/BeforeGame.jsx';
import { HandOver } from './components/HandOver.jsx';
import { ScoringDesk } from './components/ScoringDesk.jsx';

const Stage = memo(function Stage({ match }) {
  const isMine = useScoringStore(({ games }) =>
    holdsSheet(
      match.log,
      (games[match.game.id] ?? []).map(({ event }) => event),
    ),
  );
  if (match.summary.state === 'scheduled') return <BeforeGame match={match} />;
  if (match.summary.state === 'final') return <AfterGame match={match} />;
  return isMine ? <ScoringDesk match={match} /> : <HandOver match={match} />;
});

export function ScoringScreen({ route }) {
  const { t } = useTranslation('games');
  return (
    <ScorerGate gameId={route.params.gameId} title={t('scoring.title')}>
      {(match) => <Stage match={match} />}
    </ScorerGate>
  );
}
