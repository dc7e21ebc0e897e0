import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Chip, Input, Text } from '@shared/components';
import { colors, ColorScope, size, textVariants, ThemeRoot } from '@shared/theme';
import { applyNativeStyles } from './nativeStyles.js';

applyNativeStyles();

const styleOf = (view) => StyleSheet.flatten(view.props.style);
const styleOfText = (text) => styleOf(screen.getByText(text));
const themed = (scheme, children) => <ThemeRoot scheme={scheme}>{children}</ThemeRoot>;

test.each(Object.entries(textVariants))('%s text has its font and size', (variant, token) => {
  render(themed('dark', <Text variant={variant}>Goal</Text>));
  expect(styleOfText('Goal')).toEqual({
    fontFamily: token.font,
    fontSize: token.size,
    lineHeight: token.lineHeight,
    color: colors.dark.ink,
  });
});

test('every tone follows a change of theme, also in views that do not render again', () => {
  const tones = Object.keys(colors.dark);
  const texts = tones.map((tone) => (
    <Text key={tone} tone={tone}>
      {tone}
    </Text>
  ));
  const shown = () => Object.fromEntries(tones.map((tone) => [tone, styleOfText(tone).color]));
  render(themed('dark', texts));
  expect(shown()).toEqual(colors.dark);
  screen.rerender(themed('light', texts));
  expect(shown()).toEqual(colors.light);
});

test('a scope keeps its own colours inside the other theme', () => {
  const card = (
    <ColorScope scheme="light">
      <Text>Standings</Text>
    </ColorScope>
  );
  render(themed('dark', card));
  expect(styleOfText('Standings').color).toBe(colors.light.ink);
});

test('classes that change are merged with the view’s own style', () => {
  const chip = () => styleOf(screen.getByRole('radio'));
  render(themed('dark', <Chip label="In" />));
  expect(chip()).toMatchObject({ backgroundColor: colors.dark.card, borderColor: colors.dark.line });
  screen.rerender(themed('dark', <Chip label="In" selected />));
  expect(chip()).toMatchObject({ backgroundColor: colors.dark.selected, minHeight: size.target });
  expect(styleOfText('In').color).toBe(colors.dark.onSelected);
});

test('a text box has the theme’s font and colours', () => {
  render(themed('light', <Input label="Rink" />));
  const input = screen.getByLabelText('Rink');
  expect(styleOf(input)).toMatchObject({ color: colors.light.ink, fontFamily: textVariants.body.font });
  expect(input.props.placeholderTextColor).toBe(colors.light.muted);
});
