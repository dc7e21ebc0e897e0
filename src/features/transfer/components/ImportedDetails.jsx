import { can, isGranted } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, Text } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { formatDate } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { useEraseDetails } from '../services/transferMutations.js';
import { useImportedDetails } from '../services/transferQueries.js';

/** What a file said of a player who has not joined yet, for admins and coaches. */
export function ImportedDetails({ spot: { id: spotId, teamId, userId } }) {
  const { t } = useTranslation('transfer');
  const { access } = useSession();
  const eraseDetails = useEraseDetails();
  const isShown = !userId && isGranted(access, teamId, 'importData');
  const details = useImportedDetails(teamId, isShown).data?.find(({ id }) => id === spotId);
  if (!isShown || !details) return null;

  async function erase() {
    const question = { title: t('details.eraseTitle'), text: t('details.eraseText') };
    if (await askToConfirm({ ...question, confirmLabel: t('details.erase'), destructive: true }))
      eraseDetails.attempt({ teamId, spotId });
  }

  const { birthDate, email, phone, guardians } = details;
  return (
    <Section
      title={t('details.title')}
      action={can(access, teamId, 'importData') && { label: t('details.erase'), onPress: erase }}
    >
      <RowGroup>
        {birthDate && (
          <ListRow
            icon="cake-variant-outline"
            title={formatDate(birthDate)}
            subtitle={t('field.birthDate')}
          />
        )}
        {email && <ListRow icon="email-outline" title={email} subtitle={t('field.email')} />}
        {phone && <ListRow icon="phone-outline" title={phone} subtitle={t('field.phone')} />}
        {guardians.map((guardian, index) => (
          <ListRow
            key={index}
            icon="account-child-outline"
            title={guardian.name ?? t('details.guardian')}
            subtitle={joinFacts(guardian.name && t('details.guardian'), guardian.email, guardian.phone)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" tone="muted">
        {t('details.text')}
      </Text>
    </Section>
  );
}
