import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '@shared/components';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useAnswerSuggestion } from '../services/financeMutations.js';
import { usePriceList, useSuggestedCharges } from '../services/financeQueries.js';
import { showAmount } from '../utils/showAmount.js';
import { DecisionRow } from './DecisionRow.jsx';

function SuggestedRow({ suggestion: { id, teamId, systemCode, day }, name, amount }) {
  const { t } = useTranslation('finances');
  const { attempt, isPending, pendingInput } = useAnswerSuggestion();
  const answer = (confirm) => () => attempt({ teamId, suggestionId: id, confirm });
  const title = t(`system.${systemCode}`);
  return (
    <DecisionRow
      title={name}
      lines={[joinFacts(amount, title), formatDay(day)]}
      accept={{
        label: t('suggested.confirm'),
        'aria-label': t('suggested.confirmFor', { name, title }),
        busy: pendingInput?.confirm,
        onPress: answer(true),
      }}
      reject={{
        label: t('suggested.dismissFor', { name, title }),
        disabled: isPending,
        onPress: answer(false),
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
