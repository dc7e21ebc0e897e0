import { useTranslation } from 'react-i18next';
import { GameRow } from '@features/games';
import {
  Button,
  Missing,
  Notice,
  QueryView,
  RowGroup,
  ScreenFrame,
  ScrollBody,
  Section,
  Text,
} from '@shared/components';
import { SeasonGate } from '../../components/LeagueGate.jsx';
import { SeriesCard } from '../../components/SeriesCard.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useRuleOnSeries } from '../../services/leagueMutations.js';
import { useOrganizes, useSeriesGames } from '../../services/leagueQueries.js';
import { agreesTo } from '../../utils/agreesTo.js';
import { roundName } from '../../utils/leagueLabels.js';

function Ruling({ league, season, series }) {
  const { t } = useTranslation('leagues');
  const isOrganizer = useOrganizes(league.id);
  const { attempt, pendingInput } = useRuleOnSeries();
  const team = league.teams[series.winnerId].name;
  const isPending = series.ruling === 'pending';
  const rule = (ruling) => attempt({ seasonId: season.id, seriesId: series.id, ruling });

  async function reopen() {
    if (await agreesTo('ruling.reopen', { team, destructive: true })) rule('reopened');
  }

  return (
    <>
      <Notice tone={isPending ? 'warning' : 'accent'} text={t(`ruling.${series.ruling}`, { team })} />
      {isOrganizer && isPending && (
        <Button
          label={t('ruling.keep', { team })}
          busy={pendingInput?.ruling === 'stands'}
          onPress={() => rule('stands')}
        />
      )}
      {isOrganizer && (
        <Button
          kind="secondary"
          label={t('ruling.reopen')}
          busy={pendingInput?.ruling === 'reopened'}
          onPress={reopen}
        />
      )}
    </>
  );
}

function SeriesGames({ season, series }) {
  const { t } = useTranslation('leagues');
  const query = useSeriesGames(season, series.id);
  if (series.gameIds.length === 0) return <Text tone="muted">{t('series.waiting')}</Text>;

  function renderGame(game, index) {
    return (
      game && (
        <Section key={game.id} title={t('series.game', { number: index + 1 })}>
          <RowGroup>
            <GameRow game={game} />
          </RowGroup>
        </Section>
      )
    );
  }
  return (
    <QueryView query={query}>
      {(games) => series.gameIds.map((gameId) => games.find(({ id }) => id === gameId)).map(renderGame)}
    </QueryView>
  );
}

export function SeriesScreen({ route: { params } }) {
  const { t } = useTranslation('leagues');

  function renderSeries({ league, season, standings }) {
    const { bracket, seeds } = standings.stages.at(-1) ?? {};
    const series = bracket?.find(({ id, isBye }) => id === params.seriesId && !isBye);
    return (
      <ScreenFrame title={series ? roundName(series.round, seeds) : t('series.title')} glow={LEAGUE_GLOW}>
        {series ? (
          <ScrollBody>
            <SeriesCard league={league} season={season} series={series} />
            {series.ruling && <Ruling league={league} season={season} series={series} />}
            <SeriesGames season={season} series={series} />
          </ScrollBody>
        ) : (
          <Missing />
        )}
      </ScreenFrame>
    );
  }

  return (
    <SeasonGate {...params} title={t('series.title')}>
      {renderSeries}
    </SeasonGate>
  );
}
