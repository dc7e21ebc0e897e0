import { useNavigation } from '@react-navigation/native';
import { can, inviteAddressOf, isGranted } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { CallRow, EmailRow } from '@features/people';
import { ListRow, RowGroup, Section, Text } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useNow } from '@shared/hooks';
import { formatDate } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { useEraseDetails } from '../services/transferMutations.js';
import { useImportedDetails } from '../services/transferQueries.js';

const contactRows = ({ email, phone }, key, subtitle) => [
  email && <EmailRow key={`${key} email`} email={email} subtitle={subtitle} />,
  phone && <CallRow key={`${key} phone`} phone={phone} subtitle={subtitle} />,
];

/** What a file said of a player who has not joined yet, for admins and coaches. */
export function ImportedDetails({ spot: { id: spotId, teamId, userId } }) {
  const { t } = useTranslation('transfer');
  const { access } = useSession();
  const navigation = useNavigation();
  const now = useNow();
  const eraseDetails = useEraseDetails();
  const isShown = !userId && isGranted(access, teamId, 'importData');
  const details = useImportedDetails(teamId, isShown).data?.find(({ id }) => id === spotId);
  if (!isShown || !details) return null;

  async function erase() {
    const question = { title: t('details.eraseTitle'), text: t('details.eraseText') };
    if (await askToConfirm({ ...question, confirmLabel: t('details.erase'), destructive: true }))
      eraseDetails.attempt({ teamId, spotId });
  }

  const { birthDate, guardians } = details;
  const address = inviteAddressOf(details, now);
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
        {contactRows(details, 'own')}
        {guardians.flatMap((guardian, index) =>
          guardian.email || guardian.phone ? (
            contactRows(guardian, index, joinFacts(t('details.guardian'), guardian.name))
          ) : (
            <ListRow
              key={index}
              icon="account-child-outline"
              title={guardian.name}
              subtitle={t('details.guardian')}
            />
          ),
        )}
        {address && can(access, teamId, 'manageTeam') && (
          <ListRow
            icon="send-outline"
            title={t(details.invitedAddress === address ? 'details.inviteAgain' : 'details.invite', {
              address,
            })}
            onPress={() => navigation.navigate('InviteImported', { teamId, spotId })}
          />
        )}
      </RowGroup>
      <Text variant="caption" tone="muted">
        {t('details.text')}
      </Text>
    </Section>
  );
}
