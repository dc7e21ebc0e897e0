import { can, confirmImportSchema, importSchema } from '@rinkday/domain';
import { countBy } from 'es-toolkit';
import { requireDoc, requirePermission } from '../core/index.js';
import { refuseFile } from './preview/index.js';
import { readImport } from './readImport.js';
import { loadRoster, writeRoster } from './roster/index.js';
import { loadSchedule, writeSchedule } from './schedule/index.js';

const STORES = {
  roster: { load: loadRoster, write: writeRoster },
  schedule: { load: loadSchedule, write: writeSchedule },
};

async function openImport(context, { teamId, kind, content, pasted, answers }) {
  requirePermission(context, teamId, 'importData');
  const team = await requireDoc(context.db.doc(`teams/${teamId}`));
  const { entries, previewAgainst } = await readImport({
    kind,
    bytes: Buffer.from(content, pasted ? 'utf8' : 'base64'),
    answers,
    team,
    now: context.now,
    isAdmin: can(context.access, teamId, 'manageTeam'),
  });
  const preview = async (transaction) =>
    previewAgainst(await STORES[kind].load(context, { team, entries, transaction }));
  return { team, preview };
}

export const importActions = {
  previewImport: {
    schema: importSchema,
    run: async (context, input) => (await openImport(context, input)).preview(),
  },

  /** Reads the file again, so nothing that a client made of it is trusted. A repeat finds nothing left to do. */
  confirmImport: {
    schema: confirmImportSchema,
    async run(context, input) {
      const { team, preview } = await openImport(context, input);
      const written = await STORES[input.kind].write(context, team, async (transaction) => {
        const { questions, rows, fingerprint } = await preview(transaction);
        const due = rows.filter(({ action }) => action === 'create' || action === 'change');
        if (questions.length > 0 || (due.length > 0 && fingerprint !== input.fingerprint))
          throw refuseFile('stale');
        return due;
      });
      return { create: 0, change: 0, ...countBy(written, ({ action }) => action) };
    },
  },
};
