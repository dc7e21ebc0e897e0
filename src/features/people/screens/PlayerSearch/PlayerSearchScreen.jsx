import { ADULT_AGE } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { MessageIconButton } from '@features/chat';
import { Avatar, BlankSlate, ListRow, LongList, QueryView, ScreenFrame } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { useSearchFilters } from '../../hooks/useSearchFilters.js';
import { usePlayerSearch } from '../../services/peopleQueries.js';
import { PlayerFilters } from './components/PlayerFilters.jsx';

export function PlayerSearchScreen({ navigation }) {
  const { t } = useTranslation('people');
  const { form, filters, clear } = useSearchFilters();
  const isAdult = useSession().user.age >= ADULT_AGE;
  const search = usePlayerSearch(filters);

  const nextStep = Object.values(filters).some(Boolean)
    ? { label: t('search.clear'), onPress: clear }
    : isAdult && { label: t('search.listMe'), onPress: () => navigation.navigate('Settings') };
  const empty = (
    <BlankSlate
      icon="account-search-outline"
      title={t('search.emptyTitle')}
      text={t('search.emptyText')}
      action={nextStep}
    />
  );

  const renderRow = (player) => (
    <ListRow
      leading={<Avatar name={player.name} />}
      title={player.name}
      subtitle={joinFacts(
        t(`position.${player.position}`),
        t('family:age', { age: player.age }),
        player.city,
      )}
      actions={<MessageIconButton userId={player.id} name={player.name} />}
      onPress={() => navigation.navigate('Person', { userId: player.id })}
    />
  );

  return (
    <ScreenFrame title={t('search.title')}>
      <LongList
        data={(!search.error && search.data) || []}
        pages={search}
        renderRow={renderRow}
        header={<PlayerFilters form={form} />}
        ListEmptyComponent={<QueryView query={search} empty={empty} />}
        keyboardDismissMode="on-drag"
      />
    </ScreenFrame>
  );
}
