import { groupBy, sortBy } from 'es-toolkit/array';
import { memo, useState } from 'react';
import { occasionOf, pairingOf } from '@features/leagues/utils/fixtureLabels.js';
import { ListRow, OptionsSheet, SectionedList } from '@shared/components';
import { formatAs, formatDay, formatTime } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';

export const sectionsByDay = (fixtures) =>
  Object.entries(groupBy(sortBy(fixtures, ['start', 'rink']), ({ day }) => day)).map(([day, rows]) => ({
    title: formatAs('ccc d LLL yyyy', day),
    rows,
  }));

const Fixtures = memo(function Fixtures({ league, season, schedule, markOf, onPick, ...list }) {
  const detailsOf = (fixture) =>
    joinFacts(
      fixture.showsDay && formatDay(fixture.day),
      formatTime(fixture.start, season.timeZone),
      fixture.rink,
      occasionOf(season, schedule, fixture),
    );
  return (
    <SectionedList
      {...list}
      renderRow={(fixture) => (
        <ListRow
          title={pairingOf(league, fixture)}
          subtitle={detailsOf(fixture)}
          trailing={markOf(fixture)}
          onPress={() => onPick(fixture)}
        />
      )}
    />
  );
});

/** A tap on a fixture offers `optionsFor(fixture)`, unless `onPick` takes it. A row with `showsDay` names its day. */
export function FixtureList({ optionsFor, onPick, ...list }) {
  const [opened, setOpened] = useState(null);
  return (
    <>
      <Fixtures {...list} onPick={onPick ?? setOpened} />
      {opened && (
        <OptionsSheet
          title={pairingOf(list.league, opened)}
          options={optionsFor(opened)}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
