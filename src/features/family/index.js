import strings from './locales/en.json';
import { BecomeGuardianScreen } from './screens/BecomeGuardian/BecomeGuardianScreen.jsx';
import { ChildScreen } from './screens/Child/ChildScreen.jsx';
import { EditPersonScreen } from './screens/EditPerson/EditPersonScreen.jsx';
import { FamilyScreen } from './screens/Family/FamilyScreen.jsx';
import { HandOverScreen } from './screens/HandOver/HandOverScreen.jsx';
import { NewChildScreen } from './screens/NewChild/NewChildScreen.jsx';

export { HideNameSwitch } from './components/HideNameSwitch.jsx';
export { PersonHero } from './components/PersonHero.jsx';
export { PersonRadio } from './components/PersonRadio.jsx';
export { ProfileSwitcher } from './components/ProfileSwitcher.jsx';
export { usePatchUser, usePrivacyChoice } from './services/familyMutations.js';

export const familyFeature = {
  name: 'family',
  strings,
  routes: [
    { name: 'Family', path: 'family', component: FamilyScreen },
    { name: 'NewChild', path: 'new-child', component: NewChildScreen },
    { name: 'Child', path: 'family/:childId', component: ChildScreen },
    { name: 'HandOver', path: 'family/:childId/hand-over', component: HandOverScreen },
    { name: 'BecomeGuardian', path: 'guardian/:code?', component: BecomeGuardianScreen },
    { name: 'EditPerson', path: 'people/:userId/edit', component: EditPersonScreen },
  ],
};
