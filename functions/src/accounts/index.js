import { onboardingActions } from './onboardingActions.js';

export const accounts = {
  actions: { ...onboardingActions },
};
