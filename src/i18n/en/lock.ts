export const lock = {
  title: 'App lock',
  passcode: 'Passcode',
  enterPasscode: 'Enter your passcode',
  enterCurrentPasscode: 'Enter your current passcode',
  incorrect_one: 'Wrong passcode.\n{{count, digits}} more try before a short wait.',
  incorrect_other: 'Wrong passcode.\n{{count, digits}} more tries before a short wait.',
  lockedOut_one: 'Too many wrong passcodes.\nTry again in {{count, digits}} second.',
  lockedOut_other: 'Too many wrong passcodes.\nTry again in {{count, digits}} seconds.',
  storeUnavailable: 'The phone’s secure storage did not answer. Enter your passcode, or restart the phone.',
  unlockPrompt: 'Unlock Sarjam',
  usePasscode: 'Use passcode',
  changePasscode: 'Change passcode',
  disable: 'Turn off app lock',
  enabled: 'App lock is on',
  disabled: 'App lock is off',
  passcodeChanged: 'Passcode changed',
  introduction: {
    title: 'Lock your books',
    message: 'Sarjam will ask for a passcode each time you open it or come back to it.',
    warning:
      'If you forget the passcode, the only way back in is to reinstall Sarjam, and that erases your books. Keep a backup.',
    continue: 'Set a passcode',
    backUp: 'Make a backup first',
  },
  choose: {
    title: 'Choose a new passcode',
    hint: '{{length, digits}} digits that you will remember',
  },
  repeat: {
    title: 'Enter it once more',
    hint: 'The same {{length, digits}} digits, to be sure',
  },
  mismatch: 'The two passcodes were different. Start again.',
  forgot: {
    title: 'Forgot your passcode?',
    reason: 'Sarjam has no account and no server, so nobody can reset your passcode.',
    remedy:
      'The only way back in is to uninstall Sarjam and install it again. That erases the books on this phone. If you have a backup file, you can then restore it.',
    close: 'Back to the passcode',
  },
  recovery: {
    title: 'This phone lost your passcode',
    reason: 'Your books are safe. The phone’s secure storage was reset, which can happen after a system update.',
    remedy: 'If the phone has a screen lock, it will now ask you to confirm that it is yours.',
    continue: 'Continue',
    prompt: 'Confirm that this phone is yours',
  },
  biometrics: {
    decline: 'Passcode only',
    face: {
      name: 'Face ID',
      use: 'Use Face ID',
      offerTitle: 'Unlock with Face ID?',
      offerMessage: 'Anyone whose face is saved on this phone will be able to open your books.',
    },
    fingerprint: {
      name: 'Fingerprint',
      use: 'Use fingerprint',
      offerTitle: 'Unlock with a fingerprint?',
      offerMessage: 'Anyone whose fingerprint is saved on this phone will be able to open your books.',
    },
  },
};
