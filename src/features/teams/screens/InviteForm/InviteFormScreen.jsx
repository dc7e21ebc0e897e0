import { useNavigation } from '@react-navigation/native';
import { INVITE_CHANNELS, inviteSchema, ROLES } from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup } from '@shared/components';
import {
  ChoiceField,
  EmailField,
  FormScreen,
  SegmentField,
  SelectField,
  TextField,
  useSchemaForm,
} from '@shared/forms';
import { useGoBack, useNewId } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { TeamGate } from '../../components/TeamGate.jsx';
import { useHandOverInvite } from '../../hooks/useHandOverInvite.js';
import { useInvite } from '../../services/teamMutations.js';

function InviteForm({ team, roster, spotId }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const handOver = useHandOverInvite(team);
  const goBack = useGoBack();
  const teamId = team.id;
  const freeSpots = roster.active.filter((spot) => !spot.userId);
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: {
      inviteId: useNewId(),
      teamId,
      spotId: freeSpots.some(({ id }) => id === spotId) ? spotId : null,
      channel: 'email',
      target: '',
      role: null,
    },
    onSubmit: useInvite().run,
    async onDone(invite) {
      await handOver(invite);
      goBack();
    },
  });
  const [channel, role, claimedId] = useWatch({ control: form.control, name: ['channel', 'role', 'spotId'] });
  const byMail = channel === 'email';

  return (
    <FormScreen
      form={form}
      title={t('invite.title')}
      glow={[team.colorPrimary]}
      submitLabel={t(byMail ? 'invite.send' : 'invite.share')}
    >
      {freeSpots.length > 0 && (
        <SelectField
          optional
          form={form}
          name="spotId"
          label={t('invite.spot')}
          placeholder={t('invite.noSpot')}
          hint={t('invite.spotHint')}
          options={freeSpots.map(({ id, name, jersey, roles }) => ({
            value: id,
            label: name,
            detail: joinFacts(...roles.map((held) => t(`role.${held}`))),
            leading: <Avatar name={name} jersey={jersey} />,
          }))}
          onPicked={() => form.setValue('role', null)}
        />
      )}
      <SegmentField
        form={form}
        name="channel"
        label={t('invite.channel')}
        options={INVITE_CHANNELS.map((value) => ({ value, label: t(`invite.${value}`) }))}
      />
      {byMail ? (
        <EmailField form={form} name="target" label={t('invite.emailLabel')} autoComplete="off" />
      ) : (
        <TextField
          form={form}
          name="target"
          label={t('invite.phoneLabel')}
          hint={t('invite.phoneHint')}
          inputMode="tel"
        />
      )}
      {!claimedId && (
        <ChoiceField
          form={form}
          name="role"
          label={t('invite.role')}
          hint={t(`roleHint.${role ?? 'player'}`)}
          options={[null, ...ROLES].map((value) => ({ value, label: t(`role.${value ?? 'player'}`) }))}
        />
      )}
      <RowGroup>
        <ListRow
          icon="qrcode"
          title={t('link.title')}
          subtitle={t('link.teaser')}
          onPress={() => navigation.navigate('TeamLink', { teamId })}
        />
        <ListRow
          icon="email-outline"
          title={t('invite.pending')}
          onPress={() => navigation.navigate('Invites', { teamId })}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function InviteFormScreen({ route: { params } }) {
  const { t } = useTranslation('teams');
  return (
    <TeamGate teamId={params.teamId} permission="manageTeam" title={t('invite.title')}>
      {(team, roster) => <InviteForm team={team} roster={roster} spotId={params.spotId} />}
    </TeamGate>
  );
}
