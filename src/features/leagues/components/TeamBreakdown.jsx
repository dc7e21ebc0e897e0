import { useNavigation } from '@react-navigation/native';
import { systemHasTies } from '@rinkday/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  Crest,
  FigureTile,
  ListRow,
  RowGroup,
  Sheet,
  Tag,
  Text,
} from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';
import { goalDifferenceOf, streakOf } from '../utils/leagueLabels.js';

const OUTCOME_TONES = { w: 'good', otw: 'good', otl: 'warning', t: 'muted', l: 'danger' };

export function TeamBreakdown({ team, row, season, onClose }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const sheet = useRef(null);
  const { powerPlay, penaltyKill } = row;
  // A major can cost more than one goal.
  const kills = Math.max(penaltyKill.chances - penaltyKill.goals, 0);
  const outcomes = Object.keys(OUTCOME_TONES).filter(
    (name) => name !== 't' || systemHasTies(season.pointSystem),
  );
  const recordOf = (tally) => joinFacts(...outcomes.map((name) => `${tally[name]} ${t(`column.${name}`)}`));
  const unitOf = (name, made, { chances }) =>
    chances > 0
      ? [t(`breakdown.${name}`, { made, chances }), `${Math.round((100 * made) / chances)}%`]
      : [t('breakdown.noneRecorded'), '—'];
  const figures = [
    ['home', recordOf(row.home), t('breakdown.points', { count: row.home.points })],
    ['away', recordOf(row.away), t('breakdown.points', { count: row.away.points })],
    ['powerPlay', ...unitOf('scored', powerPlay.goals, powerPlay)],
    ['penaltyKill', ...unitOf('killed', kills, penaltyKill)],
  ];

  const openTeam = () => sheet.current.close(() => navigation.navigate('Team', { teamId: row.teamId }));

  const header = (
    <View style={styles.header}>
      <Crest team={team} size={44} />
      <View style={styles.words}>
        <Text variant="title" role="heading">
          {team.name}
        </Text>
        <Text variant="caption" tone="muted">
          {joinFacts(
            t('breakdown.place', { rank: row.rank }),
            t('breakdown.points', { count: row.points }),
            team.status === 'left' && t('breakdown.left'),
          )}
        </Text>
      </View>
    </View>
  );
  const lastFive = (
    <View style={styles.form}>
      {row.lastFive.map((outcome, index) => (
        <Tag key={index} label={t(`column.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
      ))}
    </View>
  );

  return (
    <Sheet ref={sheet} title={team.name} header={header} onClose={onClose}>
      <ButtonRow>
        <FigureTile label={t('breakdown.goals')} figure={`${row.gf}–${row.ga} (${goalDifferenceOf(row)})`} />
        <FigureTile label={t('columnName.streak')} figure={streakOf(row)} />
      </ButtonRow>
      <RowGroup>
        {row.gp > 0 && (
          <ListRow
            title={t('breakdown.lastFive')}
            subtitle={t('breakdown.oldestFirst')}
            trailing={lastFive}
          />
        )}
        {figures.map(([name, detail, figure]) => (
          <ListRow
            key={name}
            title={t(`breakdown.${name}`)}
            subtitle={detail}
            trailing={<Text variant="number">{figure}</Text>}
          />
        ))}
      </RowGroup>
      <Button kind="secondary" label={t('breakdown.openTeam')} onPress={openTeam} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  form: {
    maxWidth: '70%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
