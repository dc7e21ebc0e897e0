import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { fonts, textVariants } from '../theme/index.js';

/** `variant` is one of the theme's text variants, and `tone` one of its colours. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  centered = false,
  className = '',
  ...props
}) {
  // Figures are large already, and sit in boxes that cannot grow as far as sentences can.
  const isProse = [fonts.regular, fonts.strong].includes(textVariants[variant].font);
  return (
    <NativeText
      maxFontSizeMultiplier={isProse ? 2 : 1.3}
      className={`font-${variant} text-${variant} text-${tone} ${centered ? 'text-center' : ''} ${className}`}
      {...props}
    />
  );
});
