import strings from './locales/en.json';
import { EnterCodeScreen } from './screens/EnterCode/EnterCodeScreen.jsx';
import { InviteFormScreen } from './screens/InviteForm/InviteFormScreen.jsx';
import { InvitesScreen } from './screens/Invites/InvitesScreen.jsx';
import { JoinTeamScreen } from './screens/JoinTeam/JoinTeamScreen.jsx';
import { AddSpotScreen, EditSpotScreen } from './screens/SpotForm/SpotFormScreen.jsx';
import { EditTeamScreen, NewTeamScreen } from './screens/TeamForm/TeamFormScreen.jsx';
import { TeamLinkScreen } from './screens/TeamLink/TeamLinkScreen.jsx';

export { AwaitedTeams } from './components/AwaitedTeams.jsx';
export { CodeLookUp } from './components/CodeLookUp.jsx';
export { NoTeams } from './components/NoTeams.jsx';
export { RosterTab } from './components/RosterTab.jsx';
export { SpotHero } from './components/SpotHero.jsx';
export { SpotMenu } from './components/SpotMenu.jsx';
export { SpotRow } from './components/SpotRow.jsx';
export { TeamGate } from './components/TeamGate.jsx';
export { TeamMenu } from './components/TeamMenu.jsx';
export { TeamNotice } from './components/TeamNotice.jsx';
export { TeamTitle } from './components/TeamTitle.jsx';
export { TeamsScreen } from './screens/Teams/TeamsScreen.jsx';
export { useRoster, useRosters, useTeam, useTeams } from './services/teamQueries.js';

export const teamsFeature = {
  name: 'teams',
  strings,
  routes: [
    { name: 'NewTeam', path: 'new-team', component: NewTeamScreen },
    { name: 'EditTeam', path: 'teams/:teamId/edit', component: EditTeamScreen },
    { name: 'AddSpot', path: 'teams/:teamId/add-player', component: AddSpotScreen },
    { name: 'EditSpot', path: 'teams/:teamId/players/:spotId/edit', component: EditSpotScreen },
    { name: 'NewInvite', path: 'teams/:teamId/new-invite', component: InviteFormScreen },
    { name: 'Invites', path: 'teams/:teamId/invites', component: InvitesScreen },
    { name: 'TeamLink', path: 'teams/:teamId/link', component: TeamLinkScreen },
    { name: 'EnterCode', path: 'join', component: EnterCodeScreen },
    { name: 'JoinTeam', path: 'invite/:code', component: JoinTeamScreen },
  ],
};
