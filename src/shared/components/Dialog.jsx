import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { radius, space } from '../theme/index.js';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

/**
 * Open for as long as it is rendered. It stays above the keyboard, so it can hold a field or two.
 * It has a close button, unless its content `hasCancel`.
 */
export function Dialog({ title, text, hasCancel = false, onDismiss, children }) {
  const { t } = useTranslation();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.space}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('action.close')}
            contentContainerStyle={styles.frame}
          >
            <View role="dialog" aria-modal aria-label={title} className="bg-raised" style={styles.dialog}>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <View style={styles.top}>
                  <Text variant="title" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  {!hasCancel && (
                    <IconButton
                      icon="close"
                      tone="muted"
                      label={t('action.close')}
                      onPress={onDismiss}
                      style={styles.close}
                    />
                  )}
                </View>
                {Boolean(text) && <Text tone="muted">{text}</Text>}
                <View style={styles.body}>{children}</View>
              </ScrollView>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1 },
  frame: { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '90%', borderRadius: radius.dialog },
  dialog: { flexShrink: 1, borderRadius: radius.dialog },
  content: { padding: space.gutter, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, minWidth: 0 },
  close: { margin: -space.sm, marginLeft: 0 },
  body: { gap: space.sm, marginTop: space.md },
});
