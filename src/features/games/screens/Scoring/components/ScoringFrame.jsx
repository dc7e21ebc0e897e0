import { useTranslation } from 'react-i18next';
import { glowOf, Scoreboard } from '@features/games/components/Scoreboard.jsx';
import { SyncNotices } from '@features/games/components/SyncNotices.jsx';
import { ScreenFrame, ScrollBody } from '@shared/components';

/** The scoring screen while there is nothing to record: someone else is scoring, or the game is over. */
export function ScoringFrame({ match, footer, children }) {
  const { t } = useTranslation('games');
  return (
    <ScreenFrame title={t('scoring.title')} glow={glowOf(match.benches)} footer={footer} syncsOffline>
      <ScrollBody>
        <SyncNotices match={match} />
        <Scoreboard benches={match.benches} score={match.summary.score} />
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}
