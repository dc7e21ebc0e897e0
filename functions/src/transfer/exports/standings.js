import { Refusal, systemHasTies } from '@rinkday/domain';
import { keyBy, without } from 'es-toolkit';
import { readByIds, readDoc, requireThat } from '../../core/index.js';
import { csvFile } from './csvFile.js';
import { t } from './texts.js';

// prettier-ignore
const COLUMNS = ['stage', 'group', 'rank', 'team', 'gp', 'w', 'otw', 't', 'otl', 'l', 'gf', 'ga', 'difference', 'points'];

const groupLetter = (index) => String.fromCharCode('A'.charCodeAt(0) + index);

/** Every table of a season, stage by stage. */
export async function exportStandings({ db, access }, { seasonId, decimalComma }) {
  const [season, standings] = await Promise.all([
    readDoc(db.doc(`seasons/${seasonId}`)),
    readDoc(db.doc(`standings/${seasonId}`)),
  ]);
  requireThat(access.leagueIds.includes(season?.leagueId));
  const teams = keyBy(await readByIds(db.collection('teams'), season.teamIds), ({ id }) => id);

  const rows = (standings?.stages ?? []).flatMap(({ tables }, stageIndex) =>
    (tables ?? []).flatMap((table, groupIndex) =>
      table.rows.map((row) => ({
        ...row,
        stage: t(`stage.${season.stages[stageIndex].type}`),
        group: tables.length > 1 ? groupLetter(groupIndex) : null,
        team: teams[row.teamId].name,
        difference: row.gf - row.ga,
      })),
    ),
  );
  if (rows.length === 0) throw new Refusal('transfer:refusal.noStandings');
  const columns = systemHasTies(season.pointSystem) ? COLUMNS : without(COLUMNS, 't');
  return csvFile(t('file.standings', { of: season.name }), { columns, rows }, decimalComma);
}
