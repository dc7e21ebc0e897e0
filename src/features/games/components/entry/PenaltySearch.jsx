import { foldText, PENALTY_TYPES } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, ListRow, RowGroup, SearchInput, Text } from '@shared/components';

const FIRST_PAGE = 20;

// "high stick" finds "High-sticking".
const lettersOf = (text) => foldText(text).replace(/[\s-]/g, '');

/** The whole catalog of penalty types. */
export function PenaltySearch({ onPick, onDismiss }) {
  const { t } = useTranslation('games');
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(FIRST_PAGE);
  const matches = PENALTY_TYPES.filter(({ code }) =>
    lettersOf(t(`penaltyType.${code}`)).includes(lettersOf(search)),
  );

  function pick(type) {
    onPick(type);
    onDismiss();
  }

  return (
    <Dialog title={t('penalty.allTypes')} onDismiss={onDismiss}>
      <SearchInput label={t('action.search')} value={search} onChangeText={setSearch} autoFocus />
      <RowGroup>
        {matches.slice(0, shown).map((type) => (
          <ListRow
            key={type.code}
            title={t(`penaltyType.${type.code}`)}
            trailing={
              <Text variant="caption" tone="muted">
                {t(type.sendsOff ? 'severity.majorAndGame' : 'penalty.minutes', {
                  minutes: type.defaultMinutes,
                })}
              </Text>
            }
            onPress={() => pick(type)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && <Text tone="muted">{t('state.noMatches')}</Text>}
      {matches.length > shown && (
        <Button kind="quiet" label={t('action.showMore')} onPress={() => setShown(Infinity)} />
      )}
    </Dialog>
  );
}
