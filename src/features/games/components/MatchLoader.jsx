import { QueryScreen, ScreenFrame, useIsPastFirstFrame } from '@shared/components';
import { useMatch, useStoredMatch } from '../hooks/useMatch.js';

const WithOwnEntries = ({ storedMatch, ...screen }) => (
  <QueryScreen query={useMatch(storedMatch)} {...screen} />
);

// Apart from the above, so that an entry runs none of the queries again.
const WithStoredMatch = ({ gameId, ...screen }) => (
  <WithOwnEntries storedMatch={useStoredMatch(gameId)} {...screen} />
);

/** A QueryScreen for `children(match)`. Its title answers the tap before the game is replayed. */
export const MatchLoader = (props) =>
  useIsPastFirstFrame() ? <WithStoredMatch {...props} /> : <ScreenFrame title={props.title} />;
