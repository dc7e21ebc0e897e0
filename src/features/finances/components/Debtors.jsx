import { useNavigation } from '@react-navigation/native';
import { isActive } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotRow } from '@features/teams';
import { Button, RowGroup, Section } from '@shared/components';
import { askToConfirm, showToast } from '@shared/feedback';
import { useCanKeepKitty } from '../hooks/useCanKeepKitty.js';
import { useRemindDebtors } from '../services/financeMutations.js';
import { Amount } from './Amount.jsx';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 25;

/** Who owes what, the most first. */
export function Debtors({ team, roster, owed }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const teamId = team.id;
  const canChange = useCanKeepKitty(teamId);
  const { attempt } = useRemindDebtors();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const debtors = Object.values(roster.byId)
    .filter((spot) => owed[spot.id])
    .sort((a, b) => owed[b.id] - owed[a.id]);
  if (debtors.length === 0) return null;

  async function remind() {
    const question = { title: t('remind.title'), text: t('remind.text'), confirmLabel: t('remind.send') };
    if (await askToConfirm(question))
      attempt({ teamId }, ({ count }) => showToast(t('remind.sent', { count })));
  }

  return (
    <Section title={t('kitty.debtors')} action={canChange && { label: t('remind.all'), onPress: remind }}>
      <RowGroup>
        {debtors.slice(0, shown).map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            subtitle={isActive(spot) ? !spot.userId && t('teams:roster.noAccount') : t('teams:spot.left')}
            trailing={<Amount amountMinor={owed[spot.id]} currency={team.currency} />}
            onPress={() => navigation.navigate('MemberCharges', { teamId, spotId: spot.id })}
          />
        ))}
      </RowGroup>
      {debtors.length > shown && (
        <Button
          compact
          kind="quiet"
          label={t('action.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
