import { createTexts } from '../core/index.js';

export const t = createTexts({
  codeSubject: 'Your Rinkday code',
  codeText:
    '{{code}} is your Rinkday code to {{purpose}}. It works once, for {{minutes}} minutes.\n\n' +
    "If you didn't ask for it, ignore this message and give the code to nobody.",
  purpose: {
    signIn: 'sign in',
    password: 'set a new password',
    phone: 'add this number to your account',
    handOver: 'take over your profile from your parent, who will ask you for it',
    deletion: 'delete your account',
  },
  handedOverSubject: 'Your Rinkday profile is yours now',
  handedOverBody:
    'Your teams and statistics are waiting for you.\n\n' +
    'Open Rinkday and sign in with a code sent to this address:\n{{link}}',
  handedOver: 'Your child now has an account of their own',
  guardianAdded: 'A second guardian has accepted the invite',
  guardianRemoved: 'A parent removed you as their child’s guardian, so you no longer see that child’s teams',
  readyForHandOver: 'Old enough for an account of their own: you can now hand the profile over',
  guardianshipEnded: 'Your child has turned 18, and now looks after their own profile',
});
