import { useQueryClient } from '@tanstack/react-query';
import { toMerged } from 'es-toolkit/object';
import { useAction } from '@shared/data';
import { sessionQueries } from '@shared/session';

export const useAddChild = () => useAction('accounts.addChild');
export const useDeleteChild = () => useAction('accounts.deleteChild');
export const useHandOver = () => useAction('accounts.handOver');
export const useUpdateProfile = () => useAction('accounts.updateProfile');

export const useInviteGuardian = () => useAction('accounts.inviteGuardian');
export const useRevokeGuardianInvite = () => useAction('accounts.revokeGuardianInvite');
export const useAcceptGuardianInvite = () => useAction('accounts.acceptGuardianInvite');
export const useRemoveGuardian = () => useAction('accounts.removeGuardian');

/** Shows a change to a user ahead of its listener. */
export function usePatchUser(userId) {
  const client = useQueryClient();
  return (fields) =>
    client.setQueryData(sessionQueries.user(userId).queryKey, (user) => user && toMerged(user, fields));
}

/** One privacy choice as a control's `{ value, onChange }`. It moves at once, and back if it is refused. */
export function usePrivacyChoice(person, name) {
  const patchUser = usePatchUser(person.id);
  const { attempt, pendingInput } = useAction('accounts.updatePrivacy', {
    // Quick taps reach the server in their order.
    scope: { id: 'privacy' },
    onSuccess: (_reply, input) => patchUser({ [name]: input[name] }),
  });
  return {
    value: (pendingInput ?? person)[name],
    onChange: (value) => attempt({ userId: person.id, [name]: value }),
  };
}
