import { firstNameOf, initialsOf } from '@rinkday/domain';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Text, Touchable } from '@shared/components';
import { radius, size, space } from '@shared/theme';

// The rest of the header is for the tab's title and buttons.
const WIDEST_SHARE = 0.28;

function ShrinkingPill({ person, label, standsOut, maxWidth, ...props }) {
  const forms = [
    { text: firstNameOf(person), hasArrow: true },
    { text: firstNameOf(person), hasArrow: false },
    { text: initialsOf(person.displayName), hasArrow: false },
  ];
  const [step, setStep] = useState(0);
  const { text, hasArrow } = forms[step];
  const tone = standsOut ? 'onSelected' : 'ink';

  function shrinkIfFull({ nativeEvent: { layout } }) {
    if (layout.width > maxWidth - 1) setStep(Math.min(step + 1, forms.length - 1));
  }

  return (
    <Touchable
      key={step}
      aria-label={label.includes(text) ? label : `${label}, ${text}`}
      className={standsOut ? 'border-selected bg-selected' : 'border-line bg-card'}
      style={[styles.pill, hasArrow && styles.withArrow, { maxWidth }]}
      onLayout={shrinkIfFull}
      {...props}
    >
      <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.name}>
        {text}
      </Text>
      {hasArrow && <Icon name="chevron-down" size={18} tone={tone} />}
    </Touchable>
  );
}

/** A first name that is never cut: short of room, it drops its arrow, and then turns into initials. */
export function NamePill(props) {
  const { width, fontScale } = useWindowDimensions();
  const key = [props.person.displayName, width, fontScale].join();
  return <ShrinkingPill key={key} maxWidth={width * WIDEST_SHARE} {...props} />;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
  withArrow: { paddingRight: space.sm },
});
