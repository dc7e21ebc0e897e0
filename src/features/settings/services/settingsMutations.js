import { useMutation } from '@tanstack/react-query';
import { flattenObject } from 'es-toolkit/object';
import { doc, updateDoc } from 'firebase/firestore';
import { usePatchUser } from '@features/family';
import { confirmed, useAction } from '@shared/data';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';

export const useProvePhone = () => useAction('accounts.provePhone');
export const useSaveContactPhone = () => useAction('accounts.saveContactPhone');
export const useRemovePhone = () => useAction('accounts.removePhone');
export const useDeleteAccount = () => useAction('accounts.deleteAccount');

/** Saves `{ theme }` or a part of `{ notify }`. Nobody else sees these, so their owner writes them directly. */
export function useSavePreference() {
  const { db } = useServices();
  const { uid } = useSession();
  return useMutation({
    mutationFn: (fields) => confirmed(updateDoc(doc(db, 'users', uid), flattenObject(fields))),
    onMutate: usePatchUser(uid),
    onError: showError,
  }).mutate;
}
