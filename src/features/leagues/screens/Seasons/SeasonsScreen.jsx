import { useTranslation } from 'react-i18next';
import { BlankSlate, Button, ListRow, LongList, QueryView, ScreenFrame, Tag } from '@shared/components';
import { LeagueGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useOrganizes, useSeasons } from '../../services/leagueQueries.js';
import { spanOfDays } from '../../utils/leagueLabels.js';

const STATE_TONES = { draft: 'warning', active: 'good', finished: 'muted' };

export function SeasonsScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('leagues');
  const { leagueId } = params;
  const query = useSeasons(leagueId);
  const latest = query.data?.[0];

  function renderSeason(league, season) {
    const target = { leagueId, seasonId: season.id };
    const champion = league.teams[season.championId];
    return (
      <ListRow
        title={season.name}
        subtitle={
          champion ? t('seasons.wonBy', { team: champion.name }) : spanOfDays(season.firstDay, season.lastDay)
        }
        trailing={<Tag label={t(`state.${season.state}`)} tone={STATE_TONES[season.state]} />}
        onPress={() =>
          season.state === 'draft'
            ? navigation.navigate('Schedule', target)
            : navigation.popTo('League', target)
        }
      />
    );
  }

  const footer = useOrganizes(leagueId) && (
    <>
      {latest && (
        <Button
          label={t('seasons.startFrom', { season: latest.name })}
          onPress={() => navigation.navigate('NextSeason', { leagueId, seasonId: latest.id })}
        />
      )}
      <Button
        kind={latest ? 'secondary' : 'primary'}
        label={t(latest ? 'seasons.startBlank' : 'setup.season')}
        onPress={() => navigation.navigate('NewSeason', { leagueId })}
      />
    </>
  );
  const empty = (
    <BlankSlate icon="trophy-outline" title={t('seasons.emptyTitle')} text={t('seasons.emptyText')} />
  );
  return (
    <LeagueGate leagueId={leagueId} title={t('seasons.title')}>
      {(league) => (
        <ScreenFrame title={t('seasons.title')} glow={LEAGUE_GLOW} footer={footer}>
          <QueryView query={query} empty={empty}>
            {(seasons) => (
              <LongList data={seasons} pages={query} renderRow={(season) => renderSeason(league, season)} />
            )}
          </QueryView>
        </ScreenFrame>
      )}
    </LeagueGate>
  );
}
