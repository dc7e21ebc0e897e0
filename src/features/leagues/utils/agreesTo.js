import { askToConfirm } from '@shared/feedback';
import { i18n } from '@shared/libs/i18n.js';

/** Asks before the action whose label has the text `key`, with the texts `{key}Title` and `{key}Text`. */
export function agreesTo(key, { destructive = false, ...words } = {}) {
  const [confirmLabel, title, text] = ['', 'Title', 'Text'].map((part) =>
    i18n.t(`leagues:${key}${part}`, words),
  );
  return askToConfirm({ title, text, confirmLabel, destructive });
}

/** A menu's option that asks in this way, and then calls `act`. */
export const askingOption = (key, icon, act, options = {}) => ({
  label: i18n.t(`leagues:${key}`),
  icon,
  destructive: options.destructive,
  onPress: async () => (await agreesTo(key, options)) && act(),
});
