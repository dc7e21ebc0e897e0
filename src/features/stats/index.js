import strings from './locales/en.json';

export { Leaderboards } from './components/Leaderboards.jsx';
export { PersonStats } from './components/PersonStats.jsx';
export { PlayerStats } from './components/PlayerStats.jsx';
export { StatsTab } from './components/StatsTab.jsx';

export const statsFeature = { name: 'stats', strings, routes: [] };
