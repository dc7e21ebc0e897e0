import { useTranslation } from 'react-i18next';
import { BlankSlate, Missing, QueryView, ScreenFrame } from '@shared/components';
import { useAudiences, useGameClips, usePlayerClips } from '../../services/clipQueries.js';
import { ClipMenu } from './components/ClipMenu.jsx';
import { Reel } from './components/Reel.jsx';

function ReelScreen({ query, route: { params }, navigation }) {
  const { t } = useTranslation('clips');
  const seesClips = useAudiences().length > 0;
  const clip = query.data?.find(({ id }) => id === params.clipId) ?? query.data?.[0];
  return (
    <ScreenFrame title={t('title')} actions={clip && <ClipMenu clip={clip} />}>
      {seesClips ? (
        <QueryView query={query} empty={<BlankSlate icon="video-outline" title={t('emptyTitle')} />}>
          {() => (
            <Reel pages={query} clip={clip} onChoose={({ id }) => navigation.setParams({ clipId: id })} />
          )}
        </QueryView>
      ) : (
        <Missing />
      )}
    </ScreenFrame>
  );
}

export const GameReelScreen = (props) => (
  <ReelScreen query={useGameClips(props.route.params.gameId)} {...props} />
);

export const PlayerReelScreen = (props) => (
  <ReelScreen query={usePlayerClips(props.route.params.spotId)} {...props} />
);
