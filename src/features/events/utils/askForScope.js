import { SERIES_SCOPES } from '@rinkday/domain';
import { askToChoose } from '@shared/feedback';
import { i18n } from '@shared/libs/i18n.js';

/** Asks "this one" or "this and following". Resolves to null if the user thinks better of it. */
export const askForScope = ({ destructive, ...question }) =>
  askToChoose({
    ...question,
    choices: SERIES_SCOPES.map((value) => ({ value, label: i18n.t(`events:scope.${value}`), destructive })),
  });
