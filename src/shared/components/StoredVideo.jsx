import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMediaUrl } from '../hooks/index.js';
import { BlankSlate } from './BlankSlate.jsx';
import { Spinner } from './QueryView.jsx';

function Unplayable() {
  const { t } = useTranslation();
  return <BlankSlate icon="video-off-outline" title={t('state.noVideo')} text={t('refusal.fileMissing')} />;
}

function Playback({ url, onEnd }) {
  const player = useVideoPlayer(url);
  const hasStarted = useRef(false);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  // Only once: the player is ready anew after each seek, also a paused one.
  useEffect(() => {
    if (player.status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [status, player]);
  useEventListener(player, 'playToEnd', () => onEnd?.());

  if (status === 'error') return <Unplayable />;
  return <VideoView player={player} contentFit="contain" playsInline style={styles.video} />;
}

/** Plays a video from the MediaStore in all the room it is given, or says that the store cannot serve it. */
export function StoredVideo({ storageKey, onEnd }) {
  const { data: url, isPending } = useMediaUrl(storageKey);
  if (isPending) return <Spinner />;
  return url ? <Playback key={url} url={url} onEnd={onEnd} /> : <Unplayable />;
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
