import { systemHasTies } from '@rinkday/domain';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Text } from '@shared/components';
import { useViewChoice } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { ColorScope, space } from '@shared/theme';
import { goalDifferenceOf, streakOf } from '../utils/leagueLabels.js';
import { TeamBreakdown } from './TeamBreakdown.jsx';
import { TeamTable } from './TeamTable.jsx';

const ROWS_AT_FIRST = 16;
// Early in a season, nearly all teams are level with another.
const MOST_NOTES_AT_FIRST = 3;
const WIDTHS = {
  results: { gp: 24, w: 24, otw: 33, otl: 29, t: 22, l: 24, points: 30 },
  goals: { gf: 30, ga: 30, difference: 36, streak: 38, points: 30 },
};
const DERIVED = { difference: goalDifferenceOf, streak: streakOf };

function TieBreakNotes({ league, season, rows }) {
  const { t } = useTranslation('leagues');
  return rows.map(({ teamId, splitBy }, index) => {
    if (!splitBy) return null;
    const step = t(
      `step.${splitBy === 'wins' && season.pointSystem === '3-2-1-0' ? 'regulationWins' : splitBy}`,
    );
    const [above, below] = [rows[index - 1].teamId, teamId].map((id) => league.teams[id].name);
    return (
      <Text key={teamId} variant="small" tone="muted" style={styles.note}>
        {t('standings.splitBy', { above, below, step })}
      </Text>
    );
  });
}

function ColumnsButton({ view, onChange }) {
  const { t } = useTranslation('leagues');
  const [shown, choose] = useViewChoice(view, onChange);
  const other = shown === 'results' ? 'goals' : 'results';
  return (
    <Button
      compact
      kind="quiet"
      icon="swap-horizontal"
      label={t(`standings.${other}`)}
      onPress={() => choose(other)}
    />
  );
}

const TableCard = memo(function TableCard({ league, season, title, rows, qualifying, onOpen }) {
  const { t } = useTranslation('leagues');
  const { memberTeamIds } = useSession().access;
  const [view, setView] = useState('results');
  const [shownCount, setShownCount] = useState(ROWS_AT_FIRST);
  const [wantsNotes, setWantsNotes] = useState(false);

  const shownRows = rows.filter(({ teamId }, index) => index < shownCount || memberTeamIds.includes(teamId));
  const notedRows = rows.slice(0, shownCount);
  const showsNotes = wantsNotes || notedRows.filter(({ splitBy }) => splitBy).length <= MOST_NOTES_AT_FIRST;
  const columns = Object.entries(WIDTHS[view])
    .filter(([name]) => name !== 't' || systemHasTies(season.pointSystem))
    .map(([name, width]) => ({
      width,
      short: t(`column.${name}`),
      long: t(`columnName.${name}`),
      valueOf: DERIVED[name] ?? ((row) => row[name]),
      isMain: name === 'points',
    }));

  return (
    <ColorScope scheme="light">
      <Card flush style={styles.card}>
        <View style={styles.top}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinFacts(season.name, t('standings.system', { system: season.pointSystem }), qualifying)}
          </Text>
        </View>
        <TeamTable
          league={league}
          columns={columns}
          rows={shownRows}
          ownTeamIds={memberTeamIds}
          onOpen={onOpen}
        />
        {showsNotes && <TieBreakNotes league={league} season={season} rows={notedRows} />}
        <View style={styles.buttons}>
          {!showsNotes && (
            <Button
              compact
              kind="quiet"
              label={t('standings.tieBreaks')}
              onPress={() => setWantsNotes(true)}
            />
          )}
          {rows.length > shownCount && (
            <Button
              compact
              kind="quiet"
              label={t('standings.showAll', { teams: rows.length })}
              onPress={() => setShownCount(rows.length)}
            />
          )}
          <ColumnsButton view={view} onChange={setView} />
        </View>
      </Card>
    </ColorScope>
  );
});

export function StandingsCard(props) {
  const { league, season, rows } = props;
  const [openTeamId, setOpenTeamId] = useState(null);
  const openRow = rows.find(({ teamId }) => teamId === openTeamId);
  return (
    <>
      <TableCard {...props} onOpen={setOpenTeamId} />
      {openRow && (
        <TeamBreakdown
          team={league.teams[openTeamId]}
          row={openRow}
          season={season}
          onClose={() => setOpenTeamId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  top: { paddingHorizontal: space.sm, paddingTop: space.lg, paddingBottom: space.sm },
  note: { paddingHorizontal: space.sm, paddingTop: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
