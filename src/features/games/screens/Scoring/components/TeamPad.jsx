import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TeamGradient, Text, Touchable } from '@shared/components';
import { radius, space } from '@shared/theme';

const RARE_KEY_ICONS = { penalty: 'whistle-outline', goalieChange: 'swap-horizontal' };

const Words = ({ children, ...props }) => (
  <Text numberOfLines={1} maxFontSizeMultiplier={1.3} {...props}>
    {children}
  </Text>
);

const GoalKey = memo(function GoalKey({ bench: { side, team }, onTap }) {
  const { t } = useTranslation('games');
  return (
    <Touchable
      aria-label={t('entry.line', { what: t('kind.goal'), who: team.name })}
      onPress={() => onTap('goal', side)}
      style={styles.large}
    >
      <TeamGradient color={team.colorPrimary} style={[styles.key, styles.fill]}>
        <Icon name="hockey-puck" size={24} />
        <Words variant="title">{t('kind.goal')}</Words>
      </TeamGradient>
    </Touchable>
  );
});

const PlainKey = memo(function PlainKey({
  bench: { side, team },
  action,
  label,
  icon,
  count,
  stacked,
  onTap,
}) {
  const { t } = useTranslation('games');
  const name = t('entry.line', { what: label, who: team.name });
  return (
    <Touchable
      aria-label={count === undefined ? name : t('scoring.soFar', { name, count })}
      onPress={() => onTap(action, side)}
      className="border border-line bg-card"
      style={[styles.key, icon ? styles.small : styles.large, stacked && styles.stacked]}
    >
      {icon && <Icon name={icon} />}
      <Words variant={(stacked && 'label') || (icon ? 'strong' : 'title')}>{label}</Words>
      {count !== undefined && (
        <Words variant="figure" tone="muted">
          {count}
        </Words>
      )}
    </Touchable>
  );
});

/** One team's column of buttons. `onTap(action, side)` says which was pressed. */
export const TeamPad = memo(function TeamPad({ shots, compact, ...key }) {
  const { t } = useTranslation('games');
  const rareKeys = Object.entries(RARE_KEY_ICONS).map(([action, icon]) => (
    <PlainKey
      key={action}
      action={action}
      label={t(`kind.${action}`)}
      icon={icon}
      stacked={compact}
      {...key}
    />
  ));
  return (
    <View style={styles.pad}>
      <GoalKey {...key} />
      <PlainKey action="shot" label={t('kind.shot')} count={shots} {...key} />
      {compact ? <View style={styles.pair}>{rareKeys}</View> : rareKeys}
    </View>
  );
});

/** The same column during a shootout, under the team's attempts so far. */
export function ShootoutPad({ shootout, ...key }) {
  const { t } = useTranslation('games');
  const attempts = shootout.attempts.filter(({ side }) => side === key.bench.side);
  const tally = t('shootout.tally', {
    team: key.bench.team.name,
    scored: shootout.score[key.bench.side],
    taken: attempts.length,
  });
  return (
    <View style={styles.pad}>
      <View accessible role="img" aria-label={tally} style={styles.attempts}>
        {attempts.map(({ id, scored }) => (
          <Icon
            key={id}
            name={scored ? 'check-circle' : 'close-circle-outline'}
            size={28}
            tone={scored ? 'good' : 'muted'}
          />
        ))}
      </View>
      {!shootout.winner && <GoalKey {...key} />}
      {!shootout.winner && <PlainKey action="miss" label={t('shootout.miss')} {...key} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pad: { flex: 1, gap: space.sm },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  large: { flexGrow: 2, flexBasis: 0, minHeight: 60 },
  small: { flexGrow: 1.2, flexBasis: 0, minHeight: 48 },
  pair: { flexDirection: 'row', gap: space.xs },
  stacked: { minHeight: 56, flexDirection: 'column', gap: 0 },
  attempts: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
