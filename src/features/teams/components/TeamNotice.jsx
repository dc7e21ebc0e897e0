import { isGranted } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@shared/components';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { useSetArchived } from '../services/teamMutations.js';

export function TeamNotice({ team }) {
  const { t } = useTranslation('teams');
  const { access } = useSession();
  const { attempt, isPending } = useSetArchived();
  if (!team.archived) return null;

  const restore = {
    label: t('menu.restore'),
    busy: isPending,
    onPress: () => attempt({ teamId: team.id, archived: false }),
  };
  const action = isGranted(access, team.id, 'manageTeam') ? restore : null;
  return (
    <Notice
      tone="warning"
      icon="archive-outline"
      text={t('menu.archivedNotice')}
      action={action}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginTop: space.md },
});
