import { useLiveQuery } from '@shared/data';
import { importedDetails } from './transferApi.js';
import { transferKeys } from './transferKeys.js';

/** What was imported about each of the team's players who have not joined yet. */
export const useImportedDetails = (teamId, enabled = true) =>
  useLiveQuery({
    queryKey: transferKeys.details(teamId),
    source: (db) => importedDetails(db, teamId),
    enabled,
  });
