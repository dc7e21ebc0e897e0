import { mapValues } from 'es-toolkit/object';
import { DefaultTheme as base } from 'react-native-paper';
import { colors, fonts } from './tokens.js';

// Both start from DefaultTheme: importing MD3DarkTheme would bring all of Paper into the bundle.
// Every Material colour is set, or Paper's purple shows through.
function buildPaperTheme(token, scheme) {
  const role = (name, color, container) => {
    const capitalized = name[0].toUpperCase() + name.slice(1);
    return {
      [name]: color,
      [`on${capitalized}`]: token.onSelected,
      [`${name}Container`]: container,
      [`on${capitalized}Container`]: token.ink,
    };
  };
  return {
    ...base,
    dark: scheme === 'dark',
    fonts: mapValues(base.fonts, (font) => ({
      ...font,
      fontFamily: font.fontWeight === '400' ? fonts.regular : fonts.strong,
      fontWeight: '400',
      letterSpacing: 0,
    })),
    colors: {
      ...base.colors,
      ...role('primary', token.selected, token.accentWash),
      ...role('secondary', token.selected, token.wash),
      ...role('tertiary', token.accent, token.accentWash),
      ...role('error', token.danger, token.dangerWash),
      background: token.ground,
      onBackground: token.ink,
      surface: token.raised,
      onSurface: token.ink,
      surfaceVariant: token.wash,
      onSurfaceVariant: token.muted,
      surfaceDisabled: token.wash,
      onSurfaceDisabled: token.muted,
      outline: token.outline,
      outlineVariant: token.line,
      inverseSurface: token.selected,
      inverseOnSurface: token.onSelected,
      inversePrimary: token.onSelected,
      backdrop: token.scrim,
      elevation: mapValues(base.colors.elevation, (_, level) =>
        level === 'level0' ? 'transparent' : token.raised,
      ),
    },
  };
}

export const paperThemes = mapValues(colors, buildPaperTheme);
