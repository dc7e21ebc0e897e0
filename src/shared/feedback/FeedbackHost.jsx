import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { Button, Dialog } from '../components/index.js';
import { radius, size, space } from '../theme/index.js';
import { useQuestionStore } from './questions.js';
import { useToastStore } from './toasts.js';

const TOAST_MS = 4500;

const aboveKeyboard = () => Keyboard.isVisible() && { bottom: Keyboard.metrics().height };

/** Draws what `askToConfirm`, `askToChoose` and `showToast` ask for. */
export function FeedbackHost() {
  const { t } = useTranslation();
  const { question } = useQuestionStore();
  const { toast, count } = useToastStore();
  return (
    <>
      {question && (
        <Dialog hasCancel title={question.title} text={question.text} onDismiss={() => question.answer(null)}>
          {question.choices.map(({ value, label, destructive }, index) => (
            <Button
              key={label}
              label={label}
              kind={destructive ? 'danger' : index === 0 ? 'primary' : 'secondary'}
              onPress={() => question.answer(value)}
            />
          ))}
          <Button
            kind="quiet"
            label={question.cancelLabel ?? t('action.cancel')}
            onPress={() => question.answer(null)}
          />
        </Dialog>
      )}
      {toast && (
        <Portal key={count}>
          <Snackbar
            visible
            duration={TOAST_MS}
            action={toast.action && { ...toast.action, contentStyle: styles.action }}
            onDismiss={() => useToastStore.setState({ toast: null })}
            style={styles.toast}
            wrapperStyle={[aboveKeyboard(), !toast.action && styles.untouchable]}
          >
            {toast.text}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of the tab bar and of a screen's pinned button.
  toast: {
    borderRadius: radius.control,
    marginHorizontal: space.gutter,
    marginBottom: size.button + 2 * space.lg,
  },
  action: { minHeight: size.target },
  untouchable: { pointerEvents: 'none' },
});
