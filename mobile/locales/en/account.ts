export const account = {
  title: 'Account',
  alertsHint: 'Make sure this phone rings for orders',
  exitHeading: 'Leave or delete',
  version: 'Jaras version {{version}}',
  name: { title: 'Change name', hint: 'Your team sees this name.' },
  language: { title: 'Language', hint: 'Jaras restarts in the language you choose.' },
  password: {
    title: 'Change password',
    current: 'Current password',
    otherDevices:
      "Other phones that use this account are signed out, and won't ring for orders until you sign in on them again.",
    done: 'Password changed',
  },
  stores: {
    title: 'Your stores',
    empty: 'Join a store with an invite code, or add your own.',
    join: 'Join a store',
    add: 'Add a store',
  },
  signOut: {
    label: 'Sign out',
    unsentTitle_one: "{{count}} message hasn't been sent",
    unsentTitle_other: "{{count}} messages haven't been sent",
    unsentMessage: "Signing out deletes unsent messages, so your customers won't get them.",
    confirm: 'Delete and sign out',
    cancel: 'Stay signed in',
  },
  storeExit: {
    title: 'Leave or archive a store',
    ownerHint:
      'To leave a store you own, transfer it to a team member first. To close it for good, archive it.',
    empty: 'You have no stores',
  },
  leave: {
    label: 'Leave store',
    title: 'Leave {{store}}?',
    message: "You'll stop getting its orders and alerts. To come back, you'll need a new invite.",
    done: 'You left {{store}}',
  },
  archive: {
    label: 'Archive store',
    title: 'Archive {{store}}?',
    message:
      "The store closes for good, and you and your team lose access. Save any statements and invoices you need first. This can't be undone.",
    done: '{{store}} is archived',
  },
  deletion: {
    title: 'Delete account',
    irreversible: "This can't be undone.",
    consequences:
      'Your name, e-mail and password are erased, and you leave every store. The stores keep their orders and messages.',
    passwordHint: "Enter your password to confirm it's you.",
    confirmTitle: 'Delete your account?',
    confirm: 'Delete for good',
    done: 'Your account is deleted',
    blockedTitle_one: 'You still own a store',
    blockedTitle_other: 'You still own {{count}} stores',
    blockedMessage:
      'A store needs an owner. Transfer it to a team member or archive it, then delete your account here.',
  },
  accessLoss: {
    membership: 'You no longer have access to {{store}}.',
    permissions: 'You no longer have access to {{permissions}} at {{store}}.',
    ownership: "You're no longer the owner of {{store}}.",
  },
};
