import strings from './locales/en.json';
import { CodeSignInScreen } from './screens/CodeSignIn/CodeSignInScreen.jsx';
import { OnboardingScreen } from './screens/Onboarding/OnboardingScreen.jsx';
import { ResetPasswordScreen } from './screens/ResetPassword/ResetPasswordScreen.jsx';
import { SignInScreen } from './screens/SignIn/SignInScreen.jsx';
import { SignUpScreen } from './screens/SignUp/SignUpScreen.jsx';
import { WelcomeScreen } from './screens/Welcome/WelcomeScreen.jsx';

export { CodeSteps } from './components/CodeSteps.jsx';
export { CurrentPasswordField, NewPasswordField, SentCodeField } from './components/CredentialFields.jsx';
export { PersonFields } from './components/PersonFields.jsx';
export { useRequestCode, useResetPassword } from './services/authMutations.js';

const stages = ['signedOut'];

export const authFeature = {
  name: 'auth',
  strings,
  routes: [
    { name: 'Welcome', path: 'welcome', component: WelcomeScreen, stages },
    { name: 'SignIn', path: 'sign-in', component: SignInScreen, stages },
    { name: 'CodeSignIn', path: 'sign-in/code', component: CodeSignInScreen, stages },
    { name: 'ResetPassword', path: 'reset-password', component: ResetPasswordScreen, stages },
    { name: 'SignUp', path: 'sign-up', component: SignUpScreen, stages },
    { name: 'Onboarding', path: 'onboarding', component: OnboardingScreen, stages: ['onboarding'] },
  ],
};
