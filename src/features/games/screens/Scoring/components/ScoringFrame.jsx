import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { glowOf, Scoreboard } from '@features/games/components/Scoreboard.jsx';
import { SyncNotices } from '@features/games/components/SyncNotices.jsx';
import { ScreenFrame } from '@shared/components';
import { space } from '@shared/theme';

/** The scoring screen from the first face-off on. It is tighter than others, so that no button needs a scroll. */
export function ScoringFrame({ match, children, ...frame }) {
  const { t } = useTranslation('games');
  return (
    <ScreenFrame title={t('scoring.title')} glow={glowOf(match.benches)} syncsOffline {...frame}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <SyncNotices match={match} />
        <Scoreboard benches={match.benches} score={match.summary.score} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
