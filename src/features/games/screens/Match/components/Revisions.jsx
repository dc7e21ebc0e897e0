import { countedEvents, revisionsOf, sideOf } from '@rinkday/domain';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useClockFace } from '@features/games/hooks/useClockFace.js';
import { useRecorderName } from '@features/games/hooks/useRecorderName.js';
import {
  describeAssists,
  describeEntry,
  describeSeverity,
  goalFacts,
  periodName,
} from '@features/games/utils/wording.js';
import { ListRow, RowGroup, Section } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';

// A mistaken Shot tap is undone all the time, and is nobody's news.
const TOLD_KINDS = ['goal', 'penalty', 'goalieChange', 'shootoutAttempt', 'gameEnd', 'result'];

function describeInFull(event, match, face) {
  const { game, summary, benches } = match;
  const { kind, period, assist1Id, assist2Id } = event;
  const bench = benches[sideOf(game, event.teamId)];
  return joinFacts(
    describeEntry(event, match),
    bench && kind === 'goal' && describeAssists({ assistIds: compact([assist1Id, assist2Id]) }, bench),
    ...goalFacts(event),
    event.severity && describeSeverity(event),
    bench && period && `${periodName(summary.rules, period)} ${face(event)}`,
  );
}

function RevisionRow({ match, revision: { recorderId, before, after } }) {
  const { t } = useTranslation('games');
  const name = useRecorderName(recorderId);
  const { face } = useClockFace(match.summary.rules);
  const change = (before && after && 'corrected') || (after ? 'added' : 'removed');
  const versions = {
    before: before && describeInFull(before, match, face),
    after: after && describeInFull(after, match, face),
  };
  if (before?.kind === 'gameEnd') return <ListRow icon="restart" title={t('revisions.reopened', { name })} />;
  return (
    <ListRow
      icon="pencil-outline"
      title={t(`revisions.${change}`, { name })}
      subtitle={t(`revisions.${change}Text`, versions)}
    />
  );
}

/** Who corrected what. */
export function Revisions({ match }) {
  const { t } = useTranslation('games');
  const revisions = revisionsOf(countedEvents(match.log)).filter(({ before, after }) =>
    TOLD_KINDS.includes((before ?? after).kind),
  );
  if (revisions.length === 0) return null;
  return (
    <Section title={t('revisions.title')}>
      <RowGroup>
        {revisions.map((revision) => (
          <RevisionRow key={revision.id} match={match} revision={revision} />
        ))}
      </RowGroup>
    </Section>
  );
}
