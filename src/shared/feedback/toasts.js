import { setStringAsync } from 'expo-clipboard';
import { create } from 'zustand';
import { describeError } from '../libs/errors.js';
import { i18n } from '../libs/i18n.js';

export const useToastStore = create(() => ({ toast: null, count: 0 }));

/** `action` is an optional `{ label, onPress }`. */
export const showToast = (text, action) =>
  useToastStore.setState(({ count }) => ({ toast: { text, action }, count: count + 1 }));

export const showError = (error) => showToast(describeError(error));

export async function copyText(text) {
  await setStringAsync(text);
  showToast(i18n.t('state.copied'));
}
