import { Crest, ListRow, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useClockFace } from '../../hooks/useClockFace.js';
import { describeAssists, describeEntry, describeSeverity, periodName } from '../../utils/wording.js';

/** One of a summary's plays or shootout attempts, as its scorer entered it. */
export function EntryRow({ match, play, showsPeriod = true, onPress }) {
  const { rules } = match.summary;
  const bench = match.benches[play.side];
  const { face } = useClockFace(rules);
  return (
    <ListRow
      leading={<Crest team={bench.team} size={32} />}
      title={describeEntry(play, match)}
      subtitle={joinFacts(
        showsPeriod && play.period && periodName(rules, play.period),
        play.assistIds && describeAssists(play, bench),
        play.severity && describeSeverity(play),
      )}
      trailing={
        play.clock && (
          <Text variant="number" tone="muted">
            {face(play)}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
