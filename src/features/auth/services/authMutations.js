import { useAction } from '@shared/data';

export const useCompleteOnboarding = () => useAction('accounts.completeOnboarding');
