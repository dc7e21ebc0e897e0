import { QueryScreen } from '@shared/components';
import { useMatch, useStoredMatch } from '../hooks/useMatch.js';

const WithOwnEntries = ({ storedMatch, ...screen }) => (
  <QueryScreen query={useMatch(storedMatch)} {...screen} />
);

/** A QueryScreen for `children(match)`. It is two components, so that an entry runs none of the queries again. */
export const MatchLoader = ({ gameId, ...screen }) => (
  <WithOwnEntries storedMatch={useStoredMatch(gameId)} {...screen} />
);
