import { ScoringBackground } from './components/ScoringBackground.js';
import gameStrings from './locales/en.json';
import penaltyStrings from './locales/penalties.en.json';
import scoringStrings from './locales/scoring.en.json';
import { GameEntriesScreen } from './screens/GameEntries/GameEntriesScreen.jsx';
import { GameResultScreen } from './screens/GameResult/GameResultScreen.jsx';
import { GameSettingsScreen } from './screens/GameSettings/GameSettingsScreen.jsx';
import { MatchScreen } from './screens/Match/MatchScreen.jsx';
import { ScorekeepersScreen } from './screens/Scorekeepers/ScorekeepersScreen.jsx';
import { ScoringScreen } from './screens/Scoring/ScoringScreen.jsx';

export { GameRow } from './components/GameRow.jsx';
export { LiveGames } from './components/LiveGames.jsx';
export { GameRulesField } from './components/rules/GameRulesField.jsx';
export { useGameSummaries } from './hooks/useMatch.js';
export { useGame } from './services/gameQueries.js';
export { useHasUnsyncedScoring } from './store/scoringQueue.js';

export const gamesFeature = {
  name: 'games',
  strings: { ...gameStrings, ...scoringStrings, ...penaltyStrings },
  routes: [
    { name: 'Match', path: 'games/:gameId', component: MatchScreen },
    { name: 'Scoring', path: 'games/:gameId/scoring', component: ScoringScreen },
    { name: 'GameEntries', path: 'games/:gameId/entries', component: GameEntriesScreen },
    { name: 'GameResult', path: 'games/:gameId/result', component: GameResultScreen },
    { name: 'GameSettings', path: 'games/:gameId/settings', component: GameSettingsScreen },
    { name: 'Scorekeepers', path: 'games/:gameId/scorekeepers', component: ScorekeepersScreen },
  ],
  Background: ScoringBackground,
};
