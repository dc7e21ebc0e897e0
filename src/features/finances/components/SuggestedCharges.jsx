import { useTranslation } from 'react-i18next';
import { RowGroup, Section, Text } from '@shared/components';
import { showToast } from '@shared/feedback';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useAnswerSuggestion, useRestoreSuggestion } from '../services/financeMutations.js';
import { usePriceList, useSuggestedCharges } from '../services/financeQueries.js';
import { showAmount } from '../utils/showAmount.js';
import { DecisionRow } from './DecisionRow.jsx';

function SuggestedRow({ suggestion: { id, teamId, systemCode, day }, name, amount }) {
  const { t } = useTranslation('finances');
  const { attempt, pendingInput } = useAnswerSuggestion();
  const restore = useRestoreSuggestion();
  const ids = { teamId, suggestionId: id };
  const title = t(`system.${systemCode}`);
  const undo = { label: t('suggested.undo'), onPress: () => restore.attempt(ids) };
  return (
    <DecisionRow
      title={name}
      subtitle={joinFacts(title, formatDay(day))}
      trailing={<Text variant="number">{amount}</Text>}
      accept={{
        label: t('suggested.confirm'),
        'aria-label': t('suggested.confirmFor', { name, title }),
        busy: pendingInput?.confirm === true,
        onPress: () =>
          attempt({ ...ids, confirm: true }, () => showToast(t('suggested.charged', { name, amount }))),
      }}
      reject={{
        label: t('suggested.dismiss'),
        'aria-label': t('suggested.dismissFor', { name, title }),
        busy: pendingInput?.confirm === false,
        onPress: () =>
          attempt({ ...ids, confirm: false }, () => showToast(t('suggested.dismissed', { title }), undo)),
      }}
    />
  );
}

export function SuggestedCharges({ team, roster }) {
  const { t } = useTranslation('finances');
  const { data: pending, hasMore, loadMore } = useSuggestedCharges(team.id);
  const prices = usePriceList(team.id).data?.system;
  const priced = pending?.filter(({ systemCode }) => prices?.[systemCode]);
  if (!priced?.length) return null;

  return (
    <Section
      title={t('suggested.title')}
      action={hasMore && { label: t('action.showMore'), onPress: loadMore }}
    >
      <RowGroup>
        {priced.map((suggestion) => (
          <SuggestedRow
            key={suggestion.id}
            suggestion={suggestion}
            name={roster.byId[suggestion.spotId]?.name}
            amount={showAmount(prices[suggestion.systemCode].amountMinor, team.currency)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
