import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@shared/components';
import { formatTime } from '@shared/libs/formatTime.js';
import { ColorScope, radius, size, space, teamPaint, useColors, useScheme } from '@shared/theme';
import { Attachment } from './Attachment.jsx';
import { LinkedText } from './LinkedText.jsx';

/** A run's bubbles lean on each other: their corners are tight on the author's side. */
function cornersOf(isOwn, startsRun) {
  const side = isOwn ? 'Right' : 'Left';
  return {
    [`borderTop${side}Radius`]: startsRun ? radius.card : radius.badge,
    [`borderBottom${side}Radius`]: radius.badge,
  };
}

/** A message, or the reason why it is `hidden`. Holding it calls `onOptions`. */
export function Bubble({ message, hidden, isOwn, color, startsRun, onOptions }) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const plain = { gradient: [hidden ? colors.clear : colors.raised], scheme: useScheme() };
  const isPainted = isOwn && !hidden;
  const { gradient, scheme } = isPainted ? teamPaint(color) : plain;
  const { text, attachment, localUri, status, sentAt } = message;

  function showOptions() {
    selectionAsync();
    onOptions(message);
  }
  const holding = {
    onLongPress: showOptions,
    delayLongPress: 300,
    accessibilityActions: [{ name: 'longpress', label: t('options.show') }],
    onAccessibilityAction: showOptions,
  };
  const stamp = status === 'sending' ? t('send.sending') : formatTime(sentAt);
  const time = (
    <Text variant="small" tone={isPainted ? 'ink' : 'muted'} style={styles.time}>
      {stamp}
    </Text>
  );

  return (
    <ColorScope
      scheme={scheme}
      style={[
        styles.bubble,
        cornersOf(isOwn, startsRun),
        { backgroundColor: gradient[0], borderColor: colors.wash },
      ]}
    >
      {hidden ? (
        <View style={styles.words}>
          <Text variant="caption" tone="muted" style={styles.text}>
            {t(`hidden.${hidden}`)}
          </Text>
          {time}
        </View>
      ) : (
        <>
          {attachment && (
            <Attachment attachment={attachment} localUri={localUri} stamp={stamp} {...holding} />
          )}
          {text !== '' && (
            <Touchable role="article" style={styles.words} {...holding}>
              <LinkedText
                text={text}
                linkTone={isPainted ? 'ink' : 'accent'}
                onLongPress={showOptions}
                style={styles.text}
              />
              {time}
            </Touchable>
          )}
        </>
      )}
    </ColorScope>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  // The time shares the line with a short message, and drops below a long one.
  words: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { maxWidth: '100%' },
  time: { marginLeft: 'auto' },
});
