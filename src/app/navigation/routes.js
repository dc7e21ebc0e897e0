import { MessagesScreen, useUnreadCount } from '@features/chat';
import { ClipsButton } from '@features/clips';
import { CalendarScreen } from '@features/events';
import { LeaguesScreen } from '@features/leagues';
import { TeamsScreen } from '@features/teams';
import { features } from '../features.js';
import { HomeScreen } from '../screens/Home/HomeScreen.jsx';
import { PersonScreen } from '../screens/Person/PersonScreen.jsx';
import { PlayerScreen } from '../screens/Player/PlayerScreen.jsx';
import { StartingScreen } from '../screens/Starting/StartingScreen.jsx';
import { TeamScreen } from '../screens/Team/TeamScreen.jsx';

const Calendar = (props) => <CalendarScreen Mark={ClipsButton} {...props} />;

/** `useBadge` is a hook that gives the number to show on the tab. */
export const tabs = [
  { name: 'Home', path: '', icon: 'home-variant-outline', component: HomeScreen },
  { name: 'Calendar', path: 'calendar', icon: 'calendar-month-outline', component: Calendar },
  { name: 'Teams', path: 'teams', icon: 'hockey-sticks', component: TeamsScreen },
  { name: 'Leagues', path: 'leagues', icon: 'trophy-outline', component: LeaguesScreen },
  {
    name: 'Messages',
    path: 'messages',
    icon: 'message-outline',
    component: MessagesScreen,
    useBadge: useUnreadCount,
  },
];

/** A route exists only in its session `stages`. A stage starts on its first route. */
export const routes = [
  { name: 'Starting', path: 'starting', component: StartingScreen, stages: ['loading'] },
  { name: 'Team', path: 'teams/:teamId', component: TeamScreen },
  { name: 'Player', path: 'teams/:teamId/players/:spotId', component: PlayerScreen },
  { name: 'Person', path: 'people/:userId', component: PersonScreen },
  ...features.flatMap((feature) => feature.routes),
].map((route) => ({ stages: ['ready'], ...route }));
