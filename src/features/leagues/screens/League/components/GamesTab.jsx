import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GameRow } from '@features/games';
import { useOrganizes, useSeasonGames } from '@features/leagues/services/leagueQueries.js';
import { BlankSlate, ChipFilter, IconButton, LongList, QueryView } from '@shared/components';
import { space } from '@shared/theme';

export function GamesTab({ league, season }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const [list, setList] = useState(season.state === 'finished' ? 'results' : 'upcoming');
  const pages = useSeasonGames(season, list === 'results');
  const manage = useOrganizes(league.id) && {
    label: t('schedule.manage'),
    onPress: () => navigation.navigate('Schedule', { leagueId: league.id, seasonId: season.id }),
  };
  const empty = (
    <BlankSlate
      icon="hockey-puck"
      title={t(`games.${list}EmptyTitle`)}
      text={t(`games.${list}EmptyText`)}
      action={manage}
    />
  );
  return (
    <>
      <View style={styles.bar}>
        <ChipFilter
          scrolls={false}
          label={t('tab.games')}
          options={['upcoming', 'results'].map((value) => ({ value, label: t(`games.${value}`) }))}
          value={list}
          onChange={setList}
        />
        {manage && <IconButton icon="calendar-edit" {...manage} />}
      </View>
      <QueryView query={pages} empty={empty}>
        {(games) => (
          <LongList
            key={list}
            data={games}
            pages={pages}
            renderRow={(game) => (
              <View className="border-line" style={game !== games[0] && styles.ruled}>
                <GameRow game={game} />
              </View>
            )}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  ruled: { borderTopWidth: 1 },
});
