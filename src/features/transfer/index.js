import strings from './locales/en.json';
import { ExportScreen } from './screens/Export/ExportScreen.jsx';
import { ImportRosterScreen, ImportScheduleScreen } from './screens/Import/ImportScreen.jsx';
import { InviteImportedScreen } from './screens/InviteImported/InviteImportedScreen.jsx';
import { LeagueExportScreen } from './screens/LeagueExport/LeagueExportScreen.jsx';

export { DownloadDataRow } from './components/DownloadDataRow.jsx';
export { ImportedDetails } from './components/ImportedDetails.jsx';
export { useTransferOptions } from './hooks/useTransferOptions.js';

export const transferFeature = {
  name: 'transfer',
  strings,
  routes: [
    { name: 'ImportRoster', path: 'teams/:teamId/import-roster', component: ImportRosterScreen },
    { name: 'ImportSchedule', path: 'teams/:teamId/import-schedule', component: ImportScheduleScreen },
    { name: 'InviteImported', path: 'teams/:teamId/invite-imported', component: InviteImportedScreen },
    { name: 'Export', path: 'teams/:teamId/export', component: ExportScreen },
    { name: 'LeagueExport', path: 'leagues/:leagueId/export', component: LeagueExportScreen },
  ],
};
