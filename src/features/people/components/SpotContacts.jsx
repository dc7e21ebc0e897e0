import { useTranslation } from 'react-i18next';
import { useProfile } from '@shared/session';
import { ContactCard } from './ContactCard.jsx';

function GuardianContact({ userId }) {
  const { t } = useTranslation('people');
  const { data: profile } = useProfile(userId);
  return profile && <ContactCard userId={userId} title={t('contact.guardian', { name: profile.name })} />;
}

/** How to reach whoever holds a roster spot, and their guardians. */
export function SpotContacts({ spot }) {
  return (
    <>
      {spot.userId && <ContactCard userId={spot.userId} />}
      {spot.guardianIds.map((userId) => (
        <GuardianContact key={userId} userId={userId} />
      ))}
    </>
  );
}
