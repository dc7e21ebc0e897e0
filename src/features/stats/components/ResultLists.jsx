import { recordColumns } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GameRow, useGame } from '@features/games';
import { ListRow, LongList, QueryView } from '@shared/components';
import { size } from '@shared/theme';
import { useSeasonName } from '../hooks/useSeasonName.js';
import { FigureLine } from './FigureLine.jsx';

function Result({ gameId }) {
  const { data: game } = useGame(gameId);
  return game ? <GameRow game={game} /> : <View style={styles.pending} />;
}

/** The games of a season's totals, the latest first. Only those in view are read. */
export const ResultList = ({ query, header }) => (
  <LongList
    data={(query.data?.gameIds ?? []).map((id) => ({ id })).reverse()}
    renderRow={({ id }) => <Result gameId={id} />}
    header={header}
    ListEmptyComponent={<QueryView query={query}>{() => null}</QueryView>}
  />
);

export function SeasonRow({ season, onPress }) {
  const { t } = useTranslation('stats');
  return (
    <ListRow
      title={useSeasonName()(season)}
      subtitle={season.leagueName ?? t('season.allGames')}
      trailing={
        season.record && (
          <FigureLine variant="number" columns={recordColumns(season.record)} line={season.record} />
        )
      }
      onPress={onPress}
    />
  );
}

export const SeasonList = ({ seasons, onChoose, header }) => (
  <LongList
    data={seasons}
    keyExtractor={({ key }) => key}
    renderRow={(season) => <SeasonRow season={season} onPress={() => onChoose(season)} />}
    header={header}
  />
);

const styles = StyleSheet.create({
  pending: { height: size.row },
});
