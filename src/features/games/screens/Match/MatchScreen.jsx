import { useIsFocused } from '@react-navigation/native';
import { isOpenForScoring, isScorer } from '@rinkday/domain';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GameClips } from '@features/clips';
import { Button, ScreenFrame, ScrollBody, ViewSwitch } from '@shared/components';
import { useNow } from '@shared/hooks';
import { useSession } from '@shared/session';
import { MatchLoader } from '../../components/MatchLoader.jsx';
import { glowOf } from '../../components/Scoreboard.jsx';
import { SyncNotices } from '../../components/SyncNotices.jsx';
import { BoxScore } from './components/BoxScore.jsx';
import { GameFacts } from './components/GameFacts.jsx';
import { MatchHero } from './components/MatchHero.jsx';
import { MatchMenu } from './components/MatchMenu.jsx';
import { Revisions } from './components/Revisions.jsx';
import { Timeline } from './components/Timeline.jsx';

const VIEWS = ['timeline', 'boxScore'];

function MatchPage({ match, navigation }) {
  const { t } = useTranslation('games');
  const { uid, access } = useSession();
  const { game, summary, benches } = match;
  const [view, setView] = useState('timeline');
  const hasBegun = useNow() >= game.start || summary.state !== 'scheduled';
  const hasPlays = summary.periods.length > 0;
  const mayScore = isScorer(access, uid, game) && isOpenForScoring(game);
  const footer = mayScore && summary.state !== 'final' && (
    <Button
      icon="scoreboard-outline"
      label={t(`scoring.open.${summary.state}`)}
      onPress={() => navigation.navigate('Scoring', { gameId: game.id })}
    />
  );

  return (
    <ScreenFrame
      title={t('match.title')}
      glow={glowOf(benches)}
      actions={<MatchMenu match={match} mayScore={mayScore} />}
      footer={footer}
    >
      <ScrollBody>
        <SyncNotices match={match} />
        <MatchHero match={match} />
        {hasPlays && (
          <>
            <ViewSwitch
              label={t('match.view')}
              options={VIEWS.map((value) => ({ value, label: t(`match.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {view === 'timeline' ? <Timeline match={match} /> : <BoxScore match={match} />}
          </>
        )}
        {view === 'timeline' && summary.state !== 'scheduled' && <Revisions match={match} />}
        {hasBegun && game.state !== 'cancelled' && <GameClips game={game} />}
        <GameFacts match={match} />
      </ScrollBody>
    </ScreenFrame>
  );
}

// The page stays mounted beneath the scoring screen, and must not be drawn again at each tap there.
const ShownMatchPage = memo(MatchPage, (_before, { isFocused }) => !isFocused);

export function MatchScreen({ route, navigation }) {
  const { t } = useTranslation('games');
  const isFocused = useIsFocused();
  return (
    <MatchLoader title={t('match.title')} gameId={route.params.gameId}>
      {(match) => <ShownMatchPage match={match} navigation={navigation} isFocused={isFocused} />}
    </MatchLoader>
  );
}
