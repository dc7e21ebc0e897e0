// The one source of the look. Paper's theme and NativeWind's classes are both made from it.

export const colors = {
  dark: {
    ground: '#0E1116',
    card: 'rgba(255, 255, 255, 0.06)',
    raised: '#202327',
    line: 'rgba(255, 255, 255, 0.14)',
    outline: 'rgba(255, 255, 255, 0.36)',
    wash: 'rgba(255, 255, 255, 0.09)',
    ink: '#F9F9F9',
    muted: '#A9AFB9',
    selected: '#F9F9F9',
    onSelected: '#111111',
    good: '#6FDC9B',
    goodWash: 'rgba(111, 220, 155, 0.14)',
    warning: '#FFD479',
    warningWash: 'rgba(255, 196, 77, 0.16)',
    danger: '#FF9494',
    dangerWash: 'rgba(243, 78, 78, 0.16)',
    accent: '#8DB8FF',
    accentWash: 'rgba(79, 140, 255, 0.18)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    clear: 'rgba(0, 0, 0, 0)',
  },
  light: {
    ground: '#F3F6FA',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    line: 'rgba(18, 18, 18, 0.12)',
    outline: 'rgba(18, 18, 18, 0.45)',
    wash: 'rgba(18, 30, 50, 0.07)',
    ink: '#121212',
    muted: '#535C68',
    selected: '#121212',
    onSelected: '#FFFFFF',
    good: '#11703C',
    goodWash: '#DFF5E8',
    warning: '#7A5200',
    warningWash: '#FDF0D2',
    danger: '#B3261E',
    dangerWash: '#FCE6E4',
    accent: '#1853B8',
    accentWash: '#E1ECFF',
    scrim: 'rgba(14, 17, 22, 0.45)',
    clear: 'rgba(0, 0, 0, 0)',
  },
};

export const brand = { blue: '#1F63D6', red: '#D9572B', unknownTeam: '#5B6470' };

export const fonts = {
  regular: 'NotoSans_400Regular',
  strong: 'NotoSans_600SemiBold',
  figures: 'BarlowCondensed_700Bold',
  wordmark: 'BarlowCondensed_800ExtraBold_Italic',
};

export const textVariants = {
  display: { font: fonts.strong, size: 26, lineHeight: 34 },
  title: { font: fonts.strong, size: 21, lineHeight: 28 },
  heading: { font: fonts.strong, size: 18, lineHeight: 25 },
  strong: { font: fonts.strong, size: 16, lineHeight: 22 },
  body: { font: fonts.regular, size: 16, lineHeight: 22 },
  label: { font: fonts.strong, size: 14, lineHeight: 19 },
  caption: { font: fonts.regular, size: 14, lineHeight: 19 },
  overline: { font: fonts.strong, size: 12, lineHeight: 16 },
  small: { font: fonts.regular, size: 12, lineHeight: 16 },
  score: { font: fonts.figures, size: 68, lineHeight: 76 },
  clock: { font: fonts.figures, size: 48, lineHeight: 54 },
  figure: { font: fonts.figures, size: 30, lineHeight: 36 },
  number: { font: fonts.figures, size: 21, lineHeight: 26 },
  wordmark: { font: fonts.wordmark, size: 30, lineHeight: 36 },
  banner: { font: fonts.wordmark, size: 64, lineHeight: 72 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 };

export const radius = { badge: 6, control: 12, dialog: 16, card: 20, pill: 999 };

export const size = { target: 44, button: 52, input: 55, row: 58, header: 56, content: 640 };
