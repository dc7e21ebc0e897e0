import { useNavigation } from '@react-navigation/native';
import { isMember } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@shared/components';
import { useSession } from '@shared/session';
import { useManagedTeamIds } from '../hooks/useAgenda.js';

export function NoEvents({ teamIds }) {
  const { t } = useTranslation('events');
  const { access } = useSession();
  const navigation = useNavigation();
  const [teamId] = useManagedTeamIds(teamIds);
  const standing = teamIds.some((id) => isMember(access, id)) ? 'player' : 'spare';
  return (
    <BlankSlate
      icon="calendar-blank-outline"
      title={t('empty.title')}
      text={t(`empty.${teamId ? 'manager' : standing}`)}
      action={
        teamId && { label: t('empty.create'), onPress: () => navigation.navigate('NewEvent', { teamId }) }
      }
      secondAction={
        teamId && {
          label: t('empty.import'),
          onPress: () => navigation.navigate('ImportSchedule', { teamId }),
        }
      }
    />
  );
}
