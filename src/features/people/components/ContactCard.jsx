import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowGroup, Section } from '@shared/components';
import { copyText } from '@shared/feedback';
import { useContact } from '../services/peopleQueries.js';

const mailLink = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

function ContactRow({ icon, text, link, subtitle }) {
  const { t } = useTranslation('people');
  const copy = () => copyText(text);
  return (
    <ListRow
      role="link"
      icon={icon}
      title={text}
      subtitle={subtitle}
      // A tablet may have no app that calls or mails.
      onPress={() => openURL(link).catch(copy)}
      actions={
        <IconButton icon="content-copy" tone="muted" label={t('contact.copy', { text })} onPress={copy} />
      }
    />
  );
}

export const EmailRow = ({ email, subtitle }) => (
  <ContactRow icon="email-outline" text={email} link={mailLink(email)} subtitle={subtitle} />
);

export const CallRow = ({ phone, subtitle }) => (
  <ContactRow
    icon="phone-outline"
    text={phone}
    link={`tel:${phone.replace(/[\s()/]/g, '')}`}
    subtitle={subtitle}
  />
);

/** A person's e-mail and phone, or nothing when they are not for this user to see. */
export function ContactCard({ userId, title }) {
  const { t } = useTranslation('people');
  const { data: contact } = useContact(userId);
  if (!contact?.email) return null;
  return (
    <Section title={title ?? t('contact.title')}>
      <RowGroup>
        <EmailRow email={contact.email} />
        {contact.phone && <CallRow phone={contact.phone} />}
      </RowGroup>
    </Section>
  );
}
