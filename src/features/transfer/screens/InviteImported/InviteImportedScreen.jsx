import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamGate } from '@features/teams';
import {
  Avatar,
  BlankSlate,
  Button,
  LongList,
  QueryView,
  ScreenFrame,
  SwitchRow,
  Text,
} from '@shared/components';
import { showToast } from '@shared/feedback';
import { useGoBack, useNewId } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useInvitablePlayers } from '../../hooks/useInvitablePlayers.js';
import { useInviteImported } from '../../services/transferMutations.js';

/** Starts with everyone chosen who has not been invited, or with just the player of `spotId`. */
function InviteList({ team, spotId }) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const sendId = useNewId();
  const invite = useInviteImported();
  const teamId = team.id;
  const players = useInvitablePlayers(teamId);
  const [switched, setSwitched] = useState({});
  const isChosen = (player) => switched[player.id] ?? (spotId ? player.id === spotId : !player.wasInvited);
  const spotIds = invite.pendingInput?.spotIds ?? (players.data ?? []).filter(isChosen).map(({ id }) => id);

  function send() {
    invite.attempt({ teamId, sendId, spotIds }, ({ count }) => {
      showToast(t('invite.done', { count }));
      goBack();
    });
  }

  const empty = (
    <BlankSlate
      icon="email-outline"
      title={t('invite.emptyTitle')}
      text={t('invite.emptyText')}
      action={{ label: t('roster.title'), onPress: () => navigation.replace('ImportRoster', { teamId }) }}
    />
  );
  const footer = players.data?.length > 0 && (
    <Button
      label={t('invite.send', { count: spotIds.length })}
      disabled={spotIds.length === 0}
      busy={invite.isPending}
      onPress={send}
    />
  );
  const renderRow = (player) => (
    <SwitchRow
      title={player.name}
      subtitle={joinFacts(
        player.address,
        ...player.roles.map((role) => t(`teams:role.${role}`)),
        player.wasInvited && t('invite.sent'),
      )}
      leading={<Avatar name={player.name} jersey={player.jersey} />}
      value={spotIds.includes(player.id)}
      onChange={(value) => setSwitched({ ...switched, [player.id]: value })}
    />
  );

  return (
    <ScreenFrame title={t('invite.title')} glow={[team.colorPrimary]} footer={footer}>
      <QueryView query={players} empty={empty}>
        {(data) => (
          <LongList data={data} header={<Text tone="muted">{t('invite.text')}</Text>} renderRow={renderRow} />
        )}
      </QueryView>
    </ScreenFrame>
  );
}

export function InviteImportedScreen({ route: { params } }) {
  const { t } = useTranslation('transfer');
  return (
    <TeamGate teamId={params.teamId} permission="manageTeam" title={t('invite.title')}>
      {(team) => <InviteList team={team} spotId={params.spotId} />}
    </TeamGate>
  );
}
