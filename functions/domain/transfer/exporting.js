import { z } from 'zod';
import { idField } from '../common/index.js';

// Where decimals take a comma, Excel expects semicolons between cells.
const exportSchema = z.object({ decimalComma: z.boolean().default(false) });

export const teamExportSchema = exportSchema.extend({ teamId: idField });

export const seasonExportSchema = exportSchema.extend({ seasonId: idField });
