import { Refusal } from '@rinkday/domain';
import { useMutation } from '@tanstack/react-query';
import { showError } from '../feedback/toasts.js';
import { useServices } from '../libs/services.js';
import { useConnection } from './connection.js';

/**
 * A server action as a mutation. `run(input)` rejects with the Refusal, for forms.
 * `attempt(input, onDone)` is for buttons: it shows a refusal as a toast.
 */
export function useAction(name, options) {
  const { callServer } = useServices();
  const { mutateAsync, isPending, variables } = useMutation({
    async mutationFn(input) {
      if (!useConnection.getState().hasNetwork) throw new Refusal('refusal.unreachable');
      return callServer(name, input);
    },
    ...options,
  });
  return {
    run: (input) => mutateAsync(input),
    attempt: (input, onDone) => mutateAsync(input).then(onDone, showError),
    isPending,
    pendingInput: isPending ? variables : null,
  };
}
