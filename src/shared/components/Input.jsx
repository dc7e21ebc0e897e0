import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, size, space, textVariants, useColors, useScheme } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';

/** The box that every field is drawn in. `as` makes it tappable. */
export function InputBox({ as: Box = View, invalid = false, focused = false, ...props }) {
  const border = invalid ? 'border-danger' : focused ? 'border-ink' : 'border-outline';
  return <Box className={`bg-card ${border}`} style={styles.box} {...props} />;
}

/** A bare text box. In a form, use TextField. */
export function Input({ label, icon, trailing, invalid, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <InputBox invalid={invalid} focused={focused}>
      {icon && <Icon name={icon} tone="muted" />}
      <TextInput
        aria-label={label}
        className="font-body text-ink"
        placeholderTextColor={useColors().muted}
        keyboardAppearance={useScheme()}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </InputBox>
  );
}

export function SearchInput({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close"
      tone="muted"
      label={t('action.clear', { label })}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <Input
      icon="magnify"
      label={label}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    fontSize: textVariants.body.size,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
});
