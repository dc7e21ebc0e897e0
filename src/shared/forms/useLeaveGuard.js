import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../feedback/index.js';

/** Asks before unsaved work is left by the back button, a swipe or Android's back, unless `isSafeNow()`. */
export function useLeaveGuard(hasChanges, isSafeNow = () => false) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    const question = {
      title: t('form.leaveTitle'),
      text: t('form.leaveText'),
      confirmLabel: t('form.leave'),
      cancelLabel: t('form.stay'),
    };
    if (isSafeNow() || (await askToConfirm({ ...question, destructive: true })))
      navigation.dispatch(data.action);
  });
}
