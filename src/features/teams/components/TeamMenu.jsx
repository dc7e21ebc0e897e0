import { useLinkTo, useNavigation } from '@react-navigation/native';
import { can, firstNameOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { OptionsMenu } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useFamily, useSession } from '@shared/session';
import { useLeaveTeam, useSetArchived } from '../services/teamMutations.js';

/** `moreOptions` are those that other features add. */
export function TeamMenu({ team, moreOptions = [] }) {
  const { t } = useTranslation('teams');
  const { uid, access } = useSession();
  const { everyone } = useFamily();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const setArchived = useSetArchived();
  const leaveTeam = useLeaveTeam();
  const teamId = team.id;
  const isAdmin = can(access, teamId, 'manageTeam');
  const spots = access.teams[teamId]?.spots ?? {};
  const opens = (screen) => () => navigation.navigate(screen, { teamId });

  async function archive() {
    const question = { title: t('menu.archiveTitle', { team: team.name }), text: t('menu.archiveText') };
    if (await askToConfirm({ ...question, confirmLabel: t('menu.archive') }))
      setArchived.attempt({ teamId, archived: true });
  }

  function leaveOption(person) {
    const isSelf = person.id === uid;
    const names = { name: firstNameOf(person), team: team.name };
    const label = t(isSelf ? 'menu.leave' : 'menu.leaveFor', names);
    async function onPress() {
      const question = {
        title: t(isSelf ? 'menu.leaveTitle' : 'menu.leaveForTitle', names),
        text: t('menu.leaveText'),
      };
      if (!(await askToConfirm({ ...question, confirmLabel: label, destructive: true }))) return;
      leaveTeam.attempt({ teamId, spotId: spots[person.id] }, () => linkTo('/teams'));
    }
    return { label, icon: 'exit-run', destructive: true, onPress };
  }

  return (
    <OptionsMenu
      title={team.name}
      options={[
        isAdmin && { label: t('form.editTitle'), icon: 'pencil-outline', onPress: opens('EditTeam') },
        isAdmin && { label: t('invite.pending'), icon: 'email-outline', onPress: opens('Invites') },
        isAdmin && { label: t('link.title'), icon: 'qrcode', onPress: opens('TeamLink') },
        ...moreOptions,
        isAdmin && { label: t('menu.archive'), icon: 'archive-outline', onPress: archive },
        ...everyone.filter((person) => spots[person.id]).map(leaveOption),
      ]}
    />
  );
}
