import { previewGoal, STRENGTHS } from '@rinkday/domain';
import { compact, xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Notice, Segments, Text } from '@shared/components';
import { playerOf, shortPlayerLabel } from '../../utils/players.js';
import { JerseyGrid } from './JerseyGrid.jsx';

const CREDITS = ['playerId', 'assist1Id', 'assist2Id'];

export function GoalFields({ match: { summary, benches }, bench, playerIds, draft, onChange }) {
  const { t } = useTranslation('games');
  const credited = compact(CREDITS.map((field) => draft[field]));
  const derived = previewGoal(summary, { ...draft, strength: null });
  const { strength, ended } = previewGoal(summary, draft);
  const emptyNet = draft.emptyNet ?? derived.emptyNet;

  const hasPenaltysTime =
    strength === 'even' &&
    summary.penalties.some(({ period, clock }) => period === draft.period && clock === draft.clock);

  function credit(playerId) {
    // A fourth player takes the place of the second assist.
    const next = xor(credited.includes(playerId) ? credited : credited.slice(0, 2), [playerId]);
    onChange(Object.fromEntries(CREDITS.map((field, index) => [field, next[index] ?? null])));
  }

  const markOf = (playerId) =>
    credited.includes(playerId) && t(`goal.mark.${CREDITS[credited.indexOf(playerId)]}`);
  // Only a disagreement is stored, so that a penalty entered late still puts the goal right.
  const overrule = (field, value) => onChange({ [field]: value === derived[field] ? null : value });

  return (
    <>
      <JerseyGrid bench={bench} playerIds={[...playerIds, ...credited]} markOf={markOf} onPick={credit} />
      <Segments
        label={t('goal.strength')}
        options={STRENGTHS.map((value) => ({ value, label: t(`strength.${value}`) }))}
        value={strength}
        onChange={(value) => overrule('strength', value)}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          label={t('goal.emptyNet')}
          selected={emptyNet}
          onPress={() => overrule('emptyNet', !emptyNet)}
        />
        <Chip
          role="checkbox"
          label={t('severity.penaltyShot')}
          selected={draft.penaltyShot}
          onPress={() => onChange({ penaltyShot: !draft.penaltyShot })}
        />
      </ChipRow>
      {hasPenaltysTime && <Notice tone="warning" text={t('goal.sameTime')} />}
      {ended && (
        <Text variant="caption" tone="muted">
          {ended.playerId
            ? t('goal.endsMinor', { player: shortPlayerLabel(playerOf(benches[ended.side], ended.playerId)) })
            : t('goal.endsBenchMinor')}
        </Text>
      )}
    </>
  );
}
