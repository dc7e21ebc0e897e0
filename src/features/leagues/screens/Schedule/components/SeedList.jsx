import { fieldOf, groupLetter, groupsOfStage } from '@rinkday/domain';
import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest, IconButton, ListRow, RowGroup } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';

/** A stage's teams in order, with any who are level with the last of them. `moveUp(index)` settles a tie. */
export function useSeeding(season, standings, stageIndex, firstOrder = []) {
  const [chosenOrder, setChosenOrder] = useState(firstOrder);
  const stage = season.stages[stageIndex];
  const { tiers, count } = fieldOf(season, stageIndex, standings.stages[stageIndex - 1]?.tables);
  const seeds = tiers
    .flatMap(({ entrants, needsOrder }) =>
      sortBy(entrants, [({ teamId }) => chosenOrder.indexOf(teamId)]).map(({ teamId }, index) => ({
        teamId,
        isLevel: needsOrder,
        canMoveUp: (needsOrder || stage.type === 'groups') && index > 0,
      })),
    )
    .filter(({ isLevel }, index) => index < count || isLevel);
  const order = seeds.map(({ teamId }) => teamId);
  const moveUp = (index) =>
    setChosenOrder([...order.slice(0, index - 1), order[index], order[index - 1], ...order.slice(index + 1)]);
  return { stage, seeds, count, order, moveUp, hasTie: seeds.some(({ isLevel }) => isLevel) };
}

/** "Seed 2", "Group A" or "Doesn't qualify" */
function placeIn(stage, teamIds, teamId, t) {
  if (!teamIds.includes(teamId)) return t('plan.out');
  if (stage.type !== 'groups') return t('plan.seed', { number: teamIds.indexOf(teamId) + 1 });
  const group = groupsOfStage(stage, teamIds).findIndex((members) => members.includes(teamId));
  return t('standings.group', { letter: groupLetter(group) });
}

/** Shows a `useSeeding`. With `drawn`, the seeds that are published, it also says whose place changes. */
export function SeedList({ league, seeding: { stage, seeds, count, order, moveUp }, drawn }) {
  const { t } = useTranslation('leagues');
  const dropped = (drawn ?? []).filter((teamId) => !order.includes(teamId)).map((teamId) => ({ teamId }));
  const hasPlaces = stage.type !== 'regular' || Boolean(stage.teamCount);

  function renderSeed({ teamId, canMoveUp }, index) {
    const team = league.teams[teamId];
    const place = placeIn(stage, order.slice(0, count), teamId, t);
    const before = drawn ? placeIn(stage, drawn, teamId, t) : place;
    const change = before !== place && t(drawn.includes(teamId) ? 'reseed.was' : 'reseed.wasOut', { before });
    return (
      <ListRow
        key={teamId}
        leading={<Crest team={team} size={36} />}
        title={team.name}
        tone={change ? 'warning' : 'ink'}
        subtitle={hasPlaces && joinFacts(place, change)}
        actions={
          canMoveUp && (
            <IconButton
              icon="arrow-up"
              label={t('plan.moveUp', { team: team.name })}
              onPress={() => moveUp(index)}
            />
          )
        }
      />
    );
  }

  return <RowGroup>{[...seeds, ...dropped].map(renderSeed)}</RowGroup>;
}
