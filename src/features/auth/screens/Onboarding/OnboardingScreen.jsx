import { ACCOUNT_AGE, onboardingSchema, requireRealAge } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ScreenFrame, ScrollBody, Text } from '@shared/components';
import { askToChoose, askToConfirm } from '@shared/feedback';
import { SubmitButton, useSchemaForm } from '@shared/forms';
import { formatDate } from '@shared/libs/formatTime.js';
import { useSession } from '@shared/session';
import { PersonFields } from '../../components/PersonFields.jsx';
import { StepHeading } from '../../components/StepHeading.jsx';
import { useCompleteOnboarding } from '../../services/authMutations.js';

const defaultValues = { displayName: '', birthDate: '', city: '', position: 'F', hand: 'L' };

export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { signOut } = useSession();
  const completeOnboarding = useCompleteOnboarding();

  // A mistyped year, or a parent who enters the child's date, must not lose the new account.
  async function onSubmit(fields) {
    const question = {
      title: t('young.checkTitle', { date: formatDate(fields.birthDate) }),
      text: t('young.checkText'),
      confirmLabel: t('young.confirm'),
      cancelLabel: t('young.change'),
    };
    const isYoung = requireRealAge(fields.birthDate, new Date().toISOString()) < ACCOUNT_AGE;
    return (!isYoung || (await askToConfirm(question))) && completeOnboarding.run(fields);
  }

  async function onDone(outcome) {
    if (!outcome?.tooYoung) return;
    await signOut();
    askToChoose({
      title: t('young.title'),
      text: t('young.text', { age: ACCOUNT_AGE }),
      choices: [],
      cancelLabel: t('action.close'),
    });
  }

  const form = useSchemaForm({ schema: onboardingSchema, defaultValues, onSubmit, onDone });
  return (
    <ScreenFrame
      actions={<Button compact kind="quiet" label={t('signOut')} onPress={signOut} />}
      footer={<SubmitButton form={form} label={t('about.finish')} />}
    >
      <ScrollBody>
        <StepHeading step={2} title={t('about.title')} />
        <PersonFields form={form} isSelf isNew />
        <Text variant="caption" tone="muted">
          {t('about.consent')}
        </Text>
        <ButtonRow>
          <Button
            compact
            kind="secondary"
            label={t('settings:terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <Button
            compact
            kind="secondary"
            label={t('settings:notice.title')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
        </ButtonRow>
      </ScrollBody>
    </ScreenFrame>
  );
}
