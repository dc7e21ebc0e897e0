import { useTranslation } from 'react-i18next';
import { useFamily } from '@shared/session';

/** Gives "For Zoé Tran" for the user's children among `userIds`, or nothing. */
export function useForChildren() {
  const { t } = useTranslation('teams');
  const { dependents } = useFamily();
  return (userIds) => {
    const names = dependents.filter(({ id }) => userIds.includes(id)).map((child) => child.displayName);
    return names.length > 0 && t('guardianOf', { names: names.join(', ') });
  };
}
