import { useNavigation } from '@react-navigation/native';
import { INVITE_CHANNELS, inviteSchema, ROLES } from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup } from '@shared/components';
import { ChoiceField, EmailField, FormScreen, SegmentField, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack, useNewId } from '@shared/hooks';
import { TeamGate } from '../../components/TeamGate.jsx';
import { useHandOverInvite } from '../../hooks/useHandOverInvite.js';
import { useInvite } from '../../services/teamMutations.js';

function InviteForm({ team, spot }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const handOver = useHandOverInvite(team);
  const goBack = useGoBack();
  const teamId = team.id;
  const form = useSchemaForm({
    schema: inviteSchema,
    defaultValues: {
      inviteId: useNewId(),
      teamId,
      spotId: spot?.id ?? null,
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
  const [channel, role] = useWatch({ control: form.control, name: ['channel', 'role'] });
  const byMail = channel === 'email';

  return (
    <FormScreen
      form={form}
      title={t('invite.title')}
      glow={[team.colorPrimary]}
      submitLabel={t(byMail ? 'invite.send' : 'invite.share')}
    >
      {spot && <Notice icon="account-outline" text={t('invite.forSpot', { name: spot.name })} />}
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
      {!spot && (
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
      {(team, roster) => <InviteForm team={team} spot={roster.byId[params.spotId]} />}
    </TeamGate>
  );
}
