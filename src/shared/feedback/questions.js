import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useQuestionStore = create(() => ({ question: null }));

/** Shows `choices` (`{ value, label, destructive }`) in a dialog. Resolves to the value, or null if dismissed. */
export function askToChoose({ title, text, choices, cancelLabel }) {
  useQuestionStore.getState().question?.answer(null);
  // A Dialog makes room only for a keyboard that opens after it.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function answer(value) {
      useQuestionStore.setState({ question: null });
      resolve(value);
    }
    useQuestionStore.setState({ question: { title, text, choices, cancelLabel, answer } });
  });
}

export async function askToConfirm({ confirmLabel, destructive = false, ...question }) {
  return Boolean(
    await askToChoose({ ...question, choices: [{ value: true, label: confirmLabel, destructive }] }),
  );
}
