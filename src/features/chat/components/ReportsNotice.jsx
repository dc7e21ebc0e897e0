import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@shared/components';
import { space } from '@shared/theme';
import { useReports } from '../services/chatQueries.js';

/** Shows while a team's reports are waiting, or with a null `teamId`, those of direct threads. */
export function ReportsNotice({ teamId }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const count = useReports(teamId).data?.length;
  if (!count) return null;
  const review = () =>
    teamId ? navigation.navigate('Reports', { teamId }) : navigation.navigate('DirectReports');
  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      text={t('report.waiting', { count })}
      action={{ label: t('report.review'), onPress: review }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
