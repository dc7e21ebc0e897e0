import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollBody, Section, Text } from '@shared/components';

function LegalScreen({ textKey }) {
  const { t } = useTranslation('settings');
  const { title, sections } = t(textKey, { returnObjects: true });
  return (
    <ScreenFrame title={title}>
      <ScrollBody tabIndex={0}>
        {sections.map(({ heading, text }) => (
          <Section key={heading} title={heading}>
            <Text tone="muted" selectable>
              {text}
            </Text>
          </Section>
        ))}
      </ScrollBody>
    </ScreenFrame>
  );
}

export const PrivacyNoticeScreen = () => <LegalScreen textKey="notice" />;

export const TermsScreen = () => <LegalScreen textKey="terms" />;
