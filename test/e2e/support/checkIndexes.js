import { PROJECT_ID } from '../../../dev/ports.js';
import { readNeededIndexes, requireDeclared } from '../../support/indexes.js';

export default async function checkIndexes() {
  const needed = await readNeededIndexes(PROJECT_ID);
  if (needed.length === 0)
    throw new Error('The emulator reported no queries, so the indexes could not be checked.');
  requireDeclared(needed);
}
