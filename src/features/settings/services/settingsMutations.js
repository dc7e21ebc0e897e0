import { useMutation } from '@tanstack/react-query';
import { doc, updateDoc } from 'firebase/firestore';
import { useState } from 'react';
import { usePatchUser } from '@features/family';
import { confirmed, useAction } from '@shared/data';
import { showError } from '@shared/feedback';
import { afterPaint } from '@shared/libs/afterPaint.js';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';

export const useProvePhone = () => useAction('accounts.provePhone');
export const useSaveContactPhone = () => useAction('accounts.saveContactPhone');
export const useRemovePhone = () => useAction('accounts.removePhone');
export const useDeleteAccount = () => useAction('accounts.deleteAccount');

/**
 * The user's `theme`, or a path under `notify`, as a control's `{ value, onChange }`.
 * Nobody else sees these, so their owner writes them directly.
 */
export function usePreference(...path) {
  const { db } = useServices();
  const { uid, user } = useSession();
  const patchUser = usePatchUser(uid);
  const [tapped, setTapped] = useState(null);
  const { mutate } = useMutation({
    async mutationFn(value) {
      // Every screen depends on the user, so the control moves before they are drawn again.
      await afterPaint();
      patchUser(path.reduceRight((inner, key) => ({ [key]: inner }), value));
      await confirmed(updateDoc(doc(db, 'users', uid), { [path.join('.')]: value }));
    },
    onError: showError,
  });

  function onChange(value) {
    setTapped(value);
    mutate(value, { onSettled: () => setTapped(null) });
  }
  return { value: tapped ?? path.reduce((outer, key) => outer[key], user), onChange };
}
