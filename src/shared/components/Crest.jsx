import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../hooks/index.js';
import { TeamGradient } from './TeamGradient.jsx';
import { Text } from './Text.jsx';

/** A team's logo, or its abbreviation on its colours. */
export const Crest = memo(function Crest({ team, size = 40 }) {
  const { data: logoUrl } = useMediaUrl(team?.logoKey);
  const disc = { width: size, height: size, borderRadius: size / 2 };
  const ring = team?.colorSecondary && {
    borderWidth: Math.max(1.5, size / 20),
    borderColor: team.colorSecondary,
  };
  const letters = { fontSize: size * (team?.abbr?.length > 3 ? 0.33 : 0.4), lineHeight: size * 0.5 };
  return (
    <View aria-hidden>
      <TeamGradient color={team?.colorPrimary} style={[styles.crest, disc, ring]}>
        {logoUrl ? (
          <Image source={logoUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        ) : (
          <Text variant="number" allowFontScaling={false} numberOfLines={1} style={letters}>
            {team?.abbr}
          </Text>
        )}
      </TeamGradient>
    </View>
  );
});

const styles = StyleSheet.create({
  crest: { alignItems: 'center', justifyContent: 'center' },
});
