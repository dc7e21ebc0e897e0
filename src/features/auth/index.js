import strings from './locales/en.json';
import { OnboardingScreen } from './screens/Onboarding/OnboardingScreen.jsx';
import { SignInScreen } from './screens/SignIn/SignInScreen.jsx';
import { SignUpScreen } from './screens/SignUp/SignUpScreen.jsx';
import { WelcomeScreen } from './screens/Welcome/WelcomeScreen.jsx';

export const authFeature = {
  name: 'auth',
  strings,
  routes: [
    { name: 'Welcome', path: 'welcome', component: WelcomeScreen, stages: ['signedOut'] },
    { name: 'SignIn', path: 'sign-in', component: SignInScreen, stages: ['signedOut'] },
    { name: 'SignUp', path: 'sign-up', component: SignUpScreen, stages: ['signedOut'] },
    { name: 'Onboarding', path: 'onboarding', component: OnboardingScreen, stages: ['onboarding'] },
  ],
};
