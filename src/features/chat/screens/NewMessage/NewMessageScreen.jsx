import { chatPersonIds, directThreadId, foldText } from '@rinkday/domain';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpotRow, useRosters, useTeams } from '@features/teams';
import { BlankSlate, LongList, QueryView, ScreenFrame, SearchInput } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';

function SearchedPeople({ people, teams, onPick }) {
  const { t } = useTranslation('chat');
  const [search, setSearch] = useState('');
  const matches = people.filter((spot) => foldText(spot.name).includes(foldText(search)));
  const list = useDeferredValue(
    <LongList
      data={sortBy(matches, [(spot) => foldText(spot.name)])}
      ListEmptyComponent={<BlankSlate icon="magnify" title={t('state.noMatches')} />}
      renderRow={(spot) => (
        <SpotRow
          spot={spot}
          subtitle={teams.find(({ id }) => id === spot.teamId).name}
          onPress={() => onPick(spot.userId)}
        />
      )}
    />,
  );
  return (
    <>
      <View style={styles.search}>
        <SearchInput label={t('picker.search')} value={search} onChangeText={setSearch} />
      </View>
      {list}
    </>
  );
}

export function NewMessageScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const { uid, access } = useSession();
  const teamIds = Object.keys(access.teams).sort();
  const query = combineQueries([useTeams(teamIds), useRosters(teamIds)]);
  const familyIds = chatPersonIds(uid, access);

  function renderPeople([teams, rosters]) {
    const others = rosters
      .flatMap((roster) => roster.active)
      .filter(({ userId }) => userId && !familyIds.includes(userId));
    if (others.length === 0)
      return (
        <BlankSlate
          icon="account-group-outline"
          title={t('picker.emptyTitle')}
          text={t('picker.emptyText')}
          action={{ label: t('people:search.title'), onPress: () => navigation.replace('PlayerSearch') }}
        />
      );

    return (
      <SearchedPeople
        people={uniqBy(others, (spot) => spot.userId)}
        teams={teams}
        onPick={(userId) => navigation.replace('Thread', { threadId: directThreadId(uid, userId) })}
      />
    );
  }

  return (
    <ScreenFrame title={t('newMessage')}>
      <QueryView query={query}>{renderPeople}</QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.sm },
});
