import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { memoize } from 'es-toolkit/function';
import { brand, colors } from './tokens.js';

extend([a11yPlugin]);

const READABLE = 4.6;
const TOO_PALE_FOR_WHITE = 3;

/**
 * A gradient in a team's colour, and the `ink` that is readable all over it.
 * `scheme` says which theme's colours belong on top (see ColorScope).
 */
export const teamPaint = memoize((teamColor) => {
  let color = colord(teamColor ?? brand.unknownTeam);
  if (color.contrast(colors.dark.ink) < TOO_PALE_FOR_WHITE) {
    return { gradient: [color.lighten(0.18).toHex(), color.toHex()], ink: colors.light.ink, scheme: 'light' };
  }
  while (color.contrast(colors.dark.ink) < READABLE) color = color.darken(0.02);
  const shade = color.darken(color.toHsl().l / 200);
  return { gradient: [color.toHex(), shade.toHex()], ink: colors.dark.ink, scheme: 'dark' };
});
