import { useLinkTo, useNavigation } from '@react-navigation/native';
import { isStaffRole, numberedName, redeemInviteSchema } from '@rinkday/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRedeemInvite } from '@features/teams/services/teamMutations.js';
import { Crest, Notice, ScreenFrame, ScrollBody, Text } from '@shared/components';
import { showToast } from '@shared/feedback';
import { SubmitButton, SwitchField, useSchemaForm } from '@shared/forms';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { JoinerField } from './JoinerField.jsx';

export function JoinForm({ code, invite }) {
  const { t } = useTranslation('teams');
  const { team, role, spot, needsApproval } = invite;
  const { uid } = useSession();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const form = useSchemaForm({
    schema: redeemInviteSchema,
    defaultValues: { code, forUserId: null, plays: role !== 'coach' },
    onSubmit: useRedeemInvite().run,
    onDone({ outcome, teamId }) {
      if (outcome === 'joined') return navigation.replace('Team', { teamId });
      showToast(t('join.asked'));
      linkTo('/teams');
    },
  });
  const isForSelf = useWatch({ control: form.control, name: 'forUserId' }) === uid;
  const { errors } = useFormState({ control: form.control });
  const footer = (
    <>
      {errors.forUserId && <Notice tone="danger" text={t('join.chooseWho')} />}
      <SubmitButton form={form} label={t(needsApproval ? 'join.ask' : 'join.submit')} />
    </>
  );

  return (
    <ScreenFrame title={t('join.title')} glow={[team.colorPrimary]} footer={footer}>
      <ScrollBody>
        <View style={styles.team}>
          <Crest team={team} size={80} />
          <Text variant="display" role="heading" centered style={styles.name}>
            {team.name}
          </Text>
          <Text tone="muted" centered>
            {needsApproval
              ? t('join.needsApproval')
              : t('join.invitedAs', { role: t(`role.${role ?? 'player'}`) })}
          </Text>
        </View>
        {spot && <Notice icon="account-outline" text={t('join.claims', { player: numberedName(spot) })} />}
        <JoinerField form={form} invite={invite} />
        {isForSelf && !spot && isStaffRole(role) && (
          <SwitchField form={form} name="plays" label={t('join.plays')} hint={t('spot.playsHint')} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  team: { alignItems: 'center', gap: space.sm },
  name: { maxWidth: '100%' },
});
