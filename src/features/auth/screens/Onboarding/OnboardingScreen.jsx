import { HANDS, onboardingSchema, POSITIONS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button, ScreenFrame, ScrollBody } from '@shared/components';
import { SegmentField, SubmitButton, TextField, TypedDateField, useSchemaForm } from '@shared/forms';
import { useSession } from '@shared/session';
import { StepHeading } from '../../components/StepHeading.jsx';
import { useCompleteOnboarding } from '../../services/authMutations.js';

const defaultValues = { displayName: '', birthDate: '', city: '', position: 'F', hand: 'L' };

export function OnboardingScreen() {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const form = useSchemaForm({
    schema: onboardingSchema,
    defaultValues,
    onSubmit: useCompleteOnboarding().run,
  });
  return (
    <ScreenFrame
      actions={<Button compact kind="quiet" label={t('signOut')} onPress={signOut} />}
      footer={<SubmitButton form={form} label={t('onboarding.finish')} />}
    >
      <ScrollBody>
        <StepHeading step="about" />
        <TextField
          form={form}
          name="displayName"
          label={t('onboarding.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TypedDateField
          form={form}
          name="birthDate"
          label={t('onboarding.birthDate')}
          hint={t('onboarding.birthDateHint')}
        />
        <TextField form={form} name="city" label={t('onboarding.city')} autoCapitalize="words" />
        <SegmentField
          form={form}
          name="position"
          label={t('onboarding.position')}
          options={POSITIONS.map((value) => ({ value, label: t(`position.${value}`) }))}
        />
        <SegmentField
          form={form}
          name="hand"
          label={t('onboarding.hand')}
          hint={t('onboarding.notPlaying')}
          options={HANDS.map((value) => ({ value, label: t(`hand.${value}`) }))}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
