import { PhoneSpacer } from './components/PhoneSpacer.js';
import strings from './locales/en.json';
import { AlertSettingsScreen } from './screens/AlertSettings/AlertSettingsScreen.jsx';
import { ChangePasswordScreen } from './screens/ChangePassword/ChangePasswordScreen.jsx';
import { DeleteAccountScreen } from './screens/DeleteAccount/DeleteAccountScreen.jsx';
import { PrivacyNoticeScreen, TermsScreen } from './screens/Legal/LegalScreen.jsx';
import { PhoneNumberScreen } from './screens/PhoneNumber/PhoneNumberScreen.jsx';
import { SettingsScreen } from './screens/Settings/SettingsScreen.jsx';

const stages = ['signedOut', 'onboarding', 'ready'];

export const settingsFeature = {
  name: 'settings',
  strings,
  routes: [
    { name: 'Settings', path: 'settings', component: SettingsScreen },
    { name: 'AlertSettings', path: 'settings/notifications', component: AlertSettingsScreen },
    { name: 'PhoneNumber', path: 'settings/phone', component: PhoneNumberScreen },
    { name: 'ChangePassword', path: 'settings/password', component: ChangePasswordScreen },
    { name: 'DeleteAccount', path: 'settings/delete-account', component: DeleteAccountScreen },
    { name: 'PrivacyNotice', path: 'privacy', component: PrivacyNoticeScreen, stages },
    { name: 'Terms', path: 'terms', component: TermsScreen, stages },
  ],
  Background: PhoneSpacer,
};
