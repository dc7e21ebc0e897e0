import { useNavigation } from '@react-navigation/native';
import { isOpenForScoring, isScorer } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { BlankSlate, ScreenFrame, ScrollBody } from '@shared/components';
import { useSession } from '@shared/session';
import { MatchLoader } from './MatchLoader.jsx';
import { reasonNotToScore, SyncNotices } from './SyncNotices.jsx';

/** Draws the screen `children(match)` for those who may score the game now, and tells anyone else why not. */
export function ScorerGate({ gameId, title, children }) {
  const { t } = useTranslation('games');
  const { uid, access } = useSession();
  const navigation = useNavigation();
  const action = { label: t('match.open'), onPress: () => navigation.popTo('Match', { gameId }) };
  return (
    <MatchLoader title={title} gameId={gameId}>
      {(match) =>
        isScorer(access, uid, match.game) && isOpenForScoring(match.game) ? (
          children(match)
        ) : (
          <ScreenFrame title={title}>
            <ScrollBody>
              <SyncNotices match={match} />
              <BlankSlate
                icon="lock-outline"
                title={t('scoring.closed')}
                text={t(reasonNotToScore(match.game))}
                action={action}
              />
            </ScrollBody>
          </ScreenFrame>
        )
      }
    </MatchLoader>
  );
}
