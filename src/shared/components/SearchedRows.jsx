import { foldText } from '@rinkday/domain';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { size } from '../theme/index.js';
import { Button } from './Button.jsx';
import { SearchInput } from './Input.jsx';
import { RowGroup } from './RowGroup.jsx';
import { Text } from './Text.jsx';

const PAGE = 40;
const WORTH_SEARCHING = 8;

// "high stick" finds "High-sticking".
const lettersOf = (text) => foldText(text).replace(/[\s-]/g, '');

/** For a Dialog: a page of `items`, under a search of their `textOf` when there are many. The rows follow the typing. */
export function SearchedRows({ items, textOf, renderRow, autoFocus }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);
  const wanted = lettersOf(search);
  const matches = wanted ? items.filter((item) => lettersOf(textOf(item)).includes(wanted)) : items;
  const page = matches.slice(0, shown);
  const rows = useDeferredValue(
    <RowGroup>{page.map(renderRow)}</RowGroup>,
    <View style={{ height: page.length * size.row }} />,
  );
  const isGrowing = useDeferredValue(shown) < shown;

  return (
    <>
      {items.length > WORTH_SEARCHING && (
        <SearchInput
          label={t('action.search')}
          value={search}
          onChangeText={setSearch}
          autoFocus={autoFocus}
        />
      )}
      {rows}
      {matches.length === 0 && <Text tone="muted">{t('state.noMatches')}</Text>}
      {(matches.length > shown || isGrowing) && (
        <Button
          kind="quiet"
          label={t('action.showMore')}
          busy={isGrowing}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
