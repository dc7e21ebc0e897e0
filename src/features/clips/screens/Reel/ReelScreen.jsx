import { useTranslation } from 'react-i18next';
import { BlankSlate, Missing, QueryView, ScreenFrame } from '@shared/components';
import { useAddClip } from '../../hooks/useAddClip.js';
import { useAudiences, useClipGame, useGameClips, usePlayerClips } from '../../services/clipQueries.js';
import { ClipMenu } from './components/ClipMenu.jsx';
import { Reel } from './components/Reel.jsx';

function ReelScreen({ query, empty, route: { params }, navigation }) {
  const { t } = useTranslation('clips');
  const seesClips = useAudiences().length > 0;
  const clip = query.data?.find(({ id }) => id === params.clipId) ?? query.data?.[0];
  return (
    <ScreenFrame title={t('title')} actions={clip && <ClipMenu clip={clip} />}>
      {seesClips ? (
        <QueryView
          query={query}
          empty={<BlankSlate icon="video-outline" title={t('emptyTitle')} {...empty} />}
        >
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

export function GameReelScreen(props) {
  const { t } = useTranslation('clips');
  const { gameId } = props.route.params;
  const addClip = useAddClip(useClipGame(gameId).data);
  const empty = addClip
    ? { text: t('emptyText'), action: { label: t('add'), onPress: () => addClip() } }
    : { text: t('reel.noneOfGame') };
  return <ReelScreen query={useGameClips(gameId)} empty={empty} {...props} />;
}

export function PlayerReelScreen(props) {
  const { t } = useTranslation('clips');
  const query = usePlayerClips(props.route.params.spotId);
  return <ReelScreen query={query} empty={{ text: t('reel.noneOfPlayer') }} {...props} />;
}
