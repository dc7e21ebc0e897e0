import { isGranted, isMember, seasonExportSchema, teamExportSchema } from '@rinkday/domain';
import { z } from 'zod';
import { requireDoc, requireThat } from '../../core/index.js';
import { chargesTable } from './chargesTable.js';
import { csvFile } from './csvFile.js';
import { ledgerTable } from './ledgerTable.js';
import { exportMyData } from './myData.js';
import { rosterTable } from './rosterTable.js';
import { scheduleTable } from './scheduleTable.js';
import { exportStandings } from './standings.js';
import { statsTable } from './statsTable.js';
import { t } from './texts.js';

const teamExport = (name, tableOf, mayRead = isMember) => ({
  schema: teamExportSchema,
  async run(context, { teamId, decimalComma }) {
    requireThat(mayRead(context.access, teamId));
    const team = await requireDoc(context.db.doc(`teams/${teamId}`));
    return csvFile(t(`file.${name}`, { of: team.name }), await tableOf(context, team), decimalComma);
  },
});

const keepsKitty = (access, teamId) => isGranted(access, teamId, 'manageFinances');

export const exportActions = {
  exportRoster: teamExport('roster', rosterTable),
  exportSchedule: teamExport('schedule', scheduleTable),
  exportStats: teamExport('stats', statsTable),
  exportLedger: teamExport('ledger', ledgerTable, keepsKitty),
  exportCharges: teamExport('charges', chargesTable, keepsKitty),
  exportStandings: { schema: seasonExportSchema, run: exportStandings },
  exportMyData: { schema: z.object({}), run: exportMyData },
};
