import { useLinkTo, useNavigation } from '@react-navigation/native';
import { ADULT_AGE, redeemInviteSchema } from '@rinkday/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRedeemInvite } from '@features/teams/services/teamMutations.js';
import { Button, Crest, Notice, ScreenFrame, ScrollBody, Text } from '@shared/components';
import { showToast } from '@shared/feedback';
import { ChoiceField, SubmitButton, SwitchField, useSchemaForm } from '@shared/forms';
import { useFamily, useSession } from '@shared/session';
import { space } from '@shared/theme';

const STAFF_ROLES = ['admin', 'coach', 'treasurer'];

export function JoinForm({ code, invite: { team, role, spot, needsApproval } }) {
  const { t } = useTranslation('teams');
  const { uid, user } = useSession();
  const { everyone, acting } = useFamily();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const form = useSchemaForm({
    schema: redeemInviteSchema,
    defaultValues: { code, forUserId: acting.id, plays: role !== 'coach' },
    onSubmit: useRedeemInvite().run,
    onDone({ outcome, teamId }) {
      if (outcome === 'joined') return navigation.replace('Team', { teamId });
      showToast(t('join.asked'));
      linkTo('/teams');
    },
  });
  // A child who was added from here comes back as the acting profile.
  const { setValue } = form;
  useEffect(() => setValue('forUserId', acting.id), [acting.id, setValue]);
  const isForSelf = useWatch({ control: form.control, name: 'forUserId' }) === uid;
  const people = everyone.map(({ id, displayName }) => ({
    value: id,
    label: id === uid ? t('join.me') : displayName,
  }));

  return (
    <ScreenFrame
      title={t('join.title')}
      glow={[team.colorPrimary]}
      footer={<SubmitButton form={form} label={t(needsApproval ? 'join.ask' : 'join.submit')} />}
    >
      <ScrollBody>
        <View style={styles.team}>
          <Crest team={team} size={96} />
          <Text variant="display" role="heading" centered style={styles.name}>
            {team.name}
          </Text>
          <Text tone="muted" centered>
            {needsApproval
              ? t('join.needsApproval')
              : t('join.invitedAs', { role: t(`role.${role ?? 'player'}`) })}
          </Text>
        </View>
        {spot && <Notice icon="account-outline" text={t('join.claims', { name: spot.name })} />}
        <ChoiceField form={form} name="forUserId" label={t('join.who')} options={people} />
        {user.age >= ADULT_AGE && (
          <Button
            kind="secondary"
            icon="plus"
            label={t('family:add')}
            onPress={() => navigation.navigate('NewChild')}
          />
        )}
        {isForSelf && !spot && STAFF_ROLES.includes(role) && (
          <SwitchField form={form} name="plays" label={t('join.plays')} hint={t('spot.playsHint')} />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  team: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
  name: { maxWidth: '100%' },
});
