export const passkeys = {
  passkeys: {
    title: 'Passkeys',
    hint: 'Sign in without waiting for an e-mail.',
    about:
      'With a passkey you sign in the way you unlock your device: with your finger, face or code. Signing in by e-mail keeps working.',
    none: 'No passkey yet',
    noneHint: 'Add one only on a device of your own.',
    add: 'Add a passkey',
    ready: 'Your passkey is ready for the next time you sign in.',
    added: 'Added {{when}}',
    used: 'Last used {{when}}',
    unused: 'Not used yet',
    removeQuestion: 'Remove this passkey?',
    removeConsequence:
      'It will no longer open your account, and your other devices will be signed out. You can still sign in by e-mail.',
    notHere: 'A passkey cannot be added on this device, or at this address.',
    signIn: 'Sign in with a passkey',
  },
};
