import { can, isActive } from '@rinkday/domain';
import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TeamGradient, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { radius, space } from '@shared/theme';
import { UnclaimedNotice } from './UnclaimedNotice.jsx';

/** The top of a player's profile: the back of their jersey. */
export function SpotHero({ team, spot }) {
  const { t } = useTranslation('teams');
  const canInvite = can(useSession().access, team.id, 'manageTeam') && isActive(spot) && !spot.userId;
  const facts = [
    t(spot.plays ? `position.${spot.position}` : 'roster.staff'),
    ...spot.roles.map((role) => t(`role.${role}`)),
  ];

  return (
    <>
      <TeamGradient color={team.colorPrimary} style={styles.hero}>
        <View style={styles.words}>
          <Text variant="overline" className="uppercase">
            {team.name}
          </Text>
          <Text variant="display" role="heading" maxFontSizeMultiplier={1.15}>
            {spot.name}
          </Text>
          <Text variant="caption">{isActive(spot) ? joinFacts(...uniq(facts)) : t('spot.left')}</Text>
        </View>
        {spot.jersey !== null && <Text variant="score">{spot.jersey}</Text>}
      </TeamGradient>
      {canInvite && <UnclaimedNotice spot={spot} />}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: space.xs },
});
