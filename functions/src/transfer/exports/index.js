import { isGranted, isMember, teamExportSchema } from '@rinkday/domain';
import { z } from 'zod';
import { requireDoc, requireThat } from '../../core/index.js';
import { csvFile } from './csvFile.js';
import { ledgerTable } from './ledgerTable.js';
import { exportMyData } from './myData.js';
import { rosterTable } from './rosterTable.js';
import { scheduleTable } from './scheduleTable.js';
import { t } from './texts.js';

const teamExport = (name, tableOf, mayRead = isMember) => ({
  schema: teamExportSchema,
  async run(context, { teamId, decimalComma }) {
    requireThat(mayRead(context.access, teamId));
    const team = await requireDoc(context.db.doc(`teams/${teamId}`));
    return csvFile(t(`file.${name}`, { of: team.name }), await tableOf(context, team), decimalComma);
  },
});

export const exportActions = {
  exportRoster: teamExport('roster', rosterTable),
  exportSchedule: teamExport('schedule', scheduleTable),
  exportLedger: teamExport('ledger', ledgerTable, (access, teamId) =>
    isGranted(access, teamId, 'manageFinances'),
  ),
  exportMyData: { schema: z.object({}), run: exportMyData },
};
