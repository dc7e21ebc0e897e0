import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, ViewSwitch } from '@shared/components';
import { space } from '@shared/theme';

/** Says so while any of the stat lines is from a game that is still being played. */
export function LiveNotice({ lines }) {
  const { t } = useTranslation('stats');
  return lines.some(({ record }) => !record) && <Notice tone="good" icon="access-point" text={t('live')} />;
}

/** What stands above a leaderboard: `children`, the choice of `views`, and a `filter` for the chosen one. */
export function BoardHeader({ views, view, onViewChange, filter, liveLines, children }) {
  const { t } = useTranslation('stats');
  const options = views.map((value) => ({ value, label: t(`view.${value}`) }));
  return (
    <View style={styles.header}>
      {children}
      <ViewSwitch label={t('view.label')} options={options} value={view} onChange={onViewChange} />
      {filter}
      <LiveNotice lines={liveLines} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
