import strings from './locales/en.json';
import { ArticleScreen } from './screens/Article/ArticleScreen.jsx';
import { EditArticleScreen, NewArticleScreen } from './screens/ArticleForm/ArticleFormScreen.jsx';
import { BracketScreen } from './screens/Bracket/BracketScreen.jsx';
import { JoinLeagueScreen } from './screens/JoinLeague/JoinLeagueScreen.jsx';
import { LeagueScreen } from './screens/League/LeagueScreen.jsx';
import { LeagueCodeScreen } from './screens/LeagueCode/LeagueCodeScreen.jsx';
import { EditLeagueScreen, NewLeagueScreen } from './screens/LeagueForm/LeagueFormScreen.jsx';
import { LeagueTeamsScreen } from './screens/LeagueTeams/LeagueTeamsScreen.jsx';
import { MoveGameScreen } from './screens/MoveGame/MoveGameScreen.jsx';
import { ScheduleScreen } from './screens/Schedule/ScheduleScreen.jsx';
import {
  EditSeasonScreen,
  NewSeasonScreen,
  NextSeasonScreen,
} from './screens/SeasonForm/SeasonFormScreen.jsx';
import { SeasonsScreen } from './screens/Seasons/SeasonsScreen.jsx';
import { SeriesScreen } from './screens/Series/SeriesScreen.jsx';

export { LatestNews } from './components/LatestNews.jsx';
export { OwnLeagues } from './components/OwnLeagues.jsx';
export { LeaguesScreen } from './screens/Leagues/LeaguesScreen.jsx';
export { useLeague, useSeasons } from './services/leagueQueries.js';

const LEAGUE = 'leagues/:leagueId';
const SEASON = `${LEAGUE}/seasons/:seasonId`;

export const leaguesFeature = {
  name: 'leagues',
  strings,
  routes: [
    { name: 'NewLeague', path: 'new-league', component: NewLeagueScreen },
    { name: 'LeagueCode', path: 'join-league', component: LeagueCodeScreen },
    { name: 'JoinLeague', path: 'league-invite/:code', component: JoinLeagueScreen },
    { name: 'League', path: LEAGUE, component: LeagueScreen },
    { name: 'EditLeague', path: `${LEAGUE}/edit`, component: EditLeagueScreen },
    { name: 'LeagueTeams', path: `${LEAGUE}/teams`, component: LeagueTeamsScreen },
    { name: 'Seasons', path: `${LEAGUE}/seasons`, component: SeasonsScreen },
    { name: 'NewSeason', path: `${LEAGUE}/new-season`, component: NewSeasonScreen },
    { name: 'NextSeason', path: `${SEASON}/next`, component: NextSeasonScreen },
    { name: 'EditSeason', path: `${SEASON}/edit`, component: EditSeasonScreen },
    { name: 'Schedule', path: `${SEASON}/schedule`, component: ScheduleScreen },
    { name: 'MoveGame', path: `${SEASON}/schedule/:fixtureId`, component: MoveGameScreen },
    { name: 'Bracket', path: `${SEASON}/bracket`, component: BracketScreen },
    { name: 'Series', path: `${SEASON}/bracket/:seriesId`, component: SeriesScreen },
    { name: 'NewArticle', path: `${LEAGUE}/new-article`, component: NewArticleScreen },
    { name: 'Article', path: 'articles/:articleId', component: ArticleScreen },
    { name: 'EditArticle', path: 'articles/:articleId/edit', component: EditArticleScreen },
  ],
};
