import { useMutation } from '@tanstack/react-query';
import { useAction } from '@shared/data';
import { useServices } from '@shared/libs/services.js';

export const useCompleteOnboarding = () => useAction('accounts.completeOnboarding');
export const useRequestCode = () => useAction('accounts.requestCode');
export const useSignInWithCode = () => useAction('accounts.signInWithCode');
export const useResetPassword = () => useAction('accounts.resetPassword');

export const useFindCity = (options) =>
  useMutation({ mutationFn: useServices().location.findCity, ...options });
